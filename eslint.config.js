const { defineConfig, globalIgnores } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const globals = require('globals');

const LEAVES = ['constants', 'i18n', 'types', 'utils'];

/** What each folder of frontend/src may import, beside itself, the leaves and the domain. */
const FRONTEND_IMPORTS = {
  navigation: ['screens', 'components', 'hooks', 'context'],
  screens: ['components', 'hooks', 'context'],
  components: [],
  'components/ui': [],
  hooks: ['context', 'store', 'services'],
  context: ['store', 'services'],
  store: [],
  services: ['config'],
  config: [],
  ...Object.fromEntries(LEAVES.map((leaf) => [leaf, []])),
};

/** What each workspace must not import. */
const FORBIDDEN_WORKSPACES = {
  domain: ['frontend', 'backend', 'dev', 'test'],
  frontend: ['backend', 'dev', 'test'],
  backend: ['frontend', 'dev', 'test'],
};

const zones = [
  ...Object.entries(FRONTEND_IMPORTS).map(([folder, allowed]) => ({
    target: `frontend/src/${folder}`,
    from: 'frontend/src',
    except: [...new Set([folder, ...allowed, ...LEAVES])],
  })),
  ...Object.entries(FORBIDDEN_WORKSPACES).map(([target, from]) => ({ target, from })),
];

const FRONTEND_BANS = [
  { name: 'react-native', importNames: ['Alert'], message: 'It does nothing on web. Use useFeedback.' },
  { name: 'react-native-gifted-charts', message: 'Its root needs a gradient package. Import dist/LineChart.' },
  { name: '@expo/vector-icons', message: 'Use the Icon component.' },
  { name: 'date-fns', message: 'Import each function by path, to keep the bundle small.' },
];

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', '**/.cache', 'dev/.data']),
  expo,
  {
    settings: {
      // Or the search for cycles parses every library.
      'import/ignore': ['node_modules', '\\.(json|png|wav)$'],
      'import/resolver': { node: { preserveSymlinks: false, extensions: ['.ts', '.tsx', '.js', '.json'] } },
    },
    rules: {
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones }],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', 'parent', ['sibling', 'index']],
          pathGroups: [{ pattern: '@fifthset/**', group: 'internal' }],
          pathGroupsExcludedImportTypes: [],
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      // TypeScript checks these, without parsing every library again.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/export': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  { files: ['**/*.{ts,tsx}'], rules: { '@typescript-eslint/no-explicit-any': 'error' } },
  {
    files: ['{domain,frontend,backend,dev}/**/*.{ts,tsx}'],
    rules: { '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }] },
  },
  {
    files: ['domain/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ regex: '^(?!\\.|zod$|date-fns/|papaparse$|nanoid/)', message: 'The domain is pure.' }] },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: "MemberExpression[object.name='Date'][property.name='now']",
          message: 'Take the time as an argument.',
        },
        { selector: "NewExpression[callee.name='Date'][arguments.length=0]", message: 'Take the time as an argument.' },
      ],
    },
  },
  {
    files: ['frontend/**'],
    ignores: ['frontend/src/constants/theme.ts'],
    rules: {
      'react/jsx-no-literals': 'error',
      'no-restricted-syntax': [
        'error',
        { selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]', message: 'Use the theme.' },
      ],
      'no-restricted-imports': [
        'error',
        {
          paths: FRONTEND_BANS,
          patterns: [
            { regex: '^(firebase/|@react-native-async-storage/)', message: 'Only services talk to the outside.' },
          ],
        },
      ],
    },
  },
  {
    files: ['frontend/src/services/**', 'frontend/src/types/*.d.ts'],
    rules: { 'no-restricted-imports': ['error', { paths: FRONTEND_BANS }] },
  },
]);
