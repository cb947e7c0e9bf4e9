import declared from '@fifthset/backend/firestore.indexes.json';
import { urlOf } from './site';
import { TEST_SITE } from './testSite';

interface IndexField {
  fieldPath: string;
  order?: string;
  arrayConfig?: string;
}

interface Index {
  collectionGroup: string;
  queryScope: string;
  fields: IndexField[];
}

const describeField = (field: IndexField) => `${field.fieldPath}:${field.order ?? field.arrayConfig}`;
const describeIndex = ({ collectionGroup, queryScope, fields }: Index) =>
  [collectionGroup, queryScope, ...fields.map(describeField)].join(' ');

const DECLARED: Index[] = [
  ...declared.indexes,
  ...declared.fieldOverrides.flatMap(({ collectionGroup, fieldPath, indexes }) =>
    indexes.map(({ queryScope, ...mode }) => ({ collectionGroup, queryScope, fields: [{ fieldPath, ...mode }] })),
  ),
];

/** Firestore merges smaller indexes that end on the same sort field. A query that ends on an array has none. */
function isDeclared({ collectionGroup, queryScope, fields }: Index) {
  const wanted = fields.map(describeField);
  const parts = DECLARED.filter((index) => index.collectionGroup === collectionGroup && index.queryScope === queryScope)
    .map((index) => index.fields.map(describeField))
    .filter((part) => part.every((field) => wanted.includes(field)))
    .filter((part) => fields.at(-1)?.arrayConfig || part.at(-1) === wanted.at(-1));
  return wanted.every((field) => parts.flat().includes(field));
}

/** Firestore indexes each field of a collection by itself, unless the index file overrides that field. */
function isAutomatic({ collectionGroup, queryScope, fields }: Index) {
  const overridden = declared.fieldOverrides.some(
    (override) => override.collectionGroup === collectionGroup && override.fieldPath === fields[0]?.fieldPath,
  );
  return fields.length === 0 || (fields.length === 1 && queryScope === 'COLLECTION' && !overridden);
}

/** The emulator enforces no index, but it reports which ones the queries so far would have needed. */
export async function undeclaredIndexes(projectId: string): Promise<string[]> {
  const database = `projects/${projectId}/databases/(default)`;
  const response = await fetch(
    `${urlOf(TEST_SITE, 'firestore')}/emulator/v1/projects/${projectId}:indexUsage?database=${database}`,
  );
  if (!response.ok) throw new Error(await response.text());
  const { reports = [] }: { reports?: { index: Index & { name: string } }[] } = await response.json();

  return reports
    .map(({ index }) => ({
      collectionGroup: index.name.split('/')[5],
      queryScope: index.queryScope,
      fields: index.fields.filter(({ fieldPath }) => fieldPath !== '__name__'),
    }))
    .filter((index) => !isAutomatic(index) && !isDeclared(index))
    .map(describeIndex);
}
