import { afterAll, expect } from 'vitest';
import { undeclaredIndexes } from '../emulator/indexes';
import { projectIds } from './testServer';

afterAll(async () => {
  const missing = await Promise.all(projectIds.splice(0).map(undeclaredIndexes));
  expect([...new Set(missing.flat())], 'missing from backend/firestore.indexes.json').toEqual([]);
});
