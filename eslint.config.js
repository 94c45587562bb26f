import js from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import expoConfig from 'eslint-config-expo/flat.js';
import { createNodeResolver, importX } from 'eslint-plugin-import-x';
import globals from 'globals';

const TEST_FILES = ['**/*.test.js', '**/test/**', '**/jest.config.js'];

const banWorkspaceImports = (workspaces) => ({
  'no-restricted-imports': [
    'error',
    {
      patterns: [
        {
          regex: `^(@guzhi/|(\\.\\./)+)(${workspaces.join('|')})(/|$)`,
          message: 'See docs/architecture.md for the allowed imports between workspaces.',
        },
      ],
    },
  ],
});

const MISSING_IN_HERMES = [
  { property: 'toSorted' },
  { property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'crypto', property: 'randomUUID' },
  { object: 'Intl', property: 'Segmenter' },
  { object: 'Intl', property: 'PluralRules' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
].map((restriction) => ({ ...restriction, message: 'Hermes does not implement it.' }));

const SYNTAX_MISSING_IN_HERMES = [
  { selector: 'Literal[regex.flags=/v/]', message: 'Hermes does not implement the v flag.' },
  {
    selector:
      "MemberExpression > CallExpression.object[arguments.length=0][callee.property.name=/^(keys|values|entries)$/]:not([parent.property.name='next'])",
    message: 'Hermes does not implement iterator helpers. Spread the iterator into an array.',
  },
  {
    selector: "Property[key.name='notation'][value.value='compact']",
    message: 'Hermes on iOS does not implement compact notation.',
  },
];

// Testing Library and the browser accept these, so no test can catch them.
const PROPS_IGNORED_ON_PHONES = [
  {
    selector:
      "JSXOpeningElement[name.name=/^(ActivityIndicator|Image|Switch)$/] > JSXAttribute[name.name='aria-label']",
    message: 'This component ignores aria-label on iOS and Android. Use accessibilityLabel.',
  },
  {
    selector: "JSXOpeningElement[name.name=/Text$/] > JSXAttribute[name.name='aria-live']",
    message: 'Text ignores aria-live on Android. Use accessibilityLiveRegion.',
  },
];

export default defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', '**/.data/', '**/test-results/']),
  js.configs.recommended,
  expoConfig,
  {
    languageOptions: { ecmaVersion: 'latest', globals: globals.node },
    plugins: { 'import-x': importX },
    settings: {
      'import-x/ignore': ['node_modules'],
      'import-x/resolver-next': [createNodeResolver()],
    },
    rules: {
      eqeqeq: 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
      // Expo's own import plugin takes minutes for this rule.
      'import-x/no-cycle': 'error',
      'import-x/named': 'error',
      'import-x/order': [
        'error',
        {
          groups: ['builtin', ['external', 'internal', 'unknown'], ['parent', 'sibling', 'index']],
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'always',
        },
      ],
      // These parse every imported package, which takes minutes. The tests catch the same faults.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['contract/**', 'mobile/**'],
    rules: {
      'no-restricted-properties': ['error', ...MISSING_IN_HERMES],
      'no-restricted-syntax': ['error', ...SYNTAX_MISSING_IN_HERMES, ...PROPS_IGNORED_ON_PHONES],
    },
  },
  { files: ['contract/**'], rules: banWorkspaceImports(['server', 'mobile', 'dev']) },
  { files: ['server/**'], rules: banWorkspaceImports(['mobile']) },
  { files: ['mobile/**'], rules: banWorkspaceImports(['server']) },
  { files: ['server/**'], ignores: TEST_FILES, rules: banWorkspaceImports(['mobile', 'dev']) },
  { files: ['mobile/**'], ignores: TEST_FILES, rules: banWorkspaceImports(['server', 'dev']) },
  {
    files: ['mobile/**/*.test.js', 'mobile/test/**', 'e2e/acceptance/**', 'dev/jest/**'],
    languageOptions: { globals: globals.jest },
  },
]);
