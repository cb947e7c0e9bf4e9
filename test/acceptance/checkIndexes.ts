import { expect } from '@playwright/test';
import { undeclaredIndexes } from '../emulator/indexes';
import { PROJECT } from '../emulator/site';

export default async function checkIndexes() {
  expect(await undeclaredIndexes(PROJECT.projectId), 'missing from backend/firestore.indexes.json').toEqual([]);
}
