import { getApps } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { collections } from '@fifthset/domain';

/** Every stored document of a project as text, tombstones and fields outside the schemas included. */
export async function everythingIn({ projectId }: { projectId: string }) {
  const firestore = getFirestore(getApps().find(({ options }) => options.projectId === projectId)!);
  const found = await Promise.all(Object.keys(collections).map((name) => firestore.collectionGroup(name).get()));

  return found.flatMap(({ docs }) =>
    docs.map((doc) => ({ collection: doc.ref.parent.id, text: `${doc.ref.path} ${JSON.stringify(doc.data())}` })),
  );
}
