import type { Eraser } from '../server/area';
import { revoked, saveLink } from './links';

export const erase: Eraser = async (userId, { db, now }) => {
  for (const { id } of await db.list('guardianLinks', { where: [['guardianId', '==', userId]] })) {
    await db.transaction(async (tx) => {
      const link = await tx.get('guardianLinks', id);
      if (link?.status === 'active') await saveLink(tx, revoked(link), now);
    });
  }
  await db.deleteAll('guardianLinks', { where: [['guardianId', '==', userId]] });
  await db.deleteAll('guardianLinks', { where: [['minorId', '==', userId]] });
};
