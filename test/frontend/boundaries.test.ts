import { ESLint } from 'eslint';
import { expect, test } from 'vitest';

const eslint = new ESLint({ overrideConfig: { rules: { 'import/no-cycle': 'off' } } });

async function brokenRules(filePath: string, imported: string) {
  const [result] = await eslint.lintText(`import '${imported}';\n`, { filePath });
  return result.messages.map(({ ruleId }) => ruleId);
}

test.each([
  ['frontend/src/hooks/useExample.ts', '../services/storage', []],
  ['frontend/src/components/load/Example.tsx', '../../services/storage', ['import/no-restricted-paths']],
  ['frontend/src/hooks/useExample.ts', '@fifthset/dev/site', ['import/no-restricted-paths']],
  ['frontend/src/hooks/useExample.ts', 'firebase/firestore', ['no-restricted-imports']],
  ['domain/src/example.ts', 'react', ['no-restricted-imports']],
])('%s importing %s breaks %j', async (file, imported, rules) => {
  expect(await brokenRules(file, imported)).toEqual(rules);
});
