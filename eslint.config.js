const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const globals = require('globals');
const typescript = require('typescript-eslint');

const TESTS = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**'];
const LAYERS = [
  ['app'],
  ['src/components'],
  ['src/hooks'],
  ['src/store', 'src/lib'],
  ['src/domain', 'src/theme'],
];

// Imports point down only, and the app never imports its tools or tests.
const zones = LAYERS.flatMap((layer, depth) =>
  layer.map((target) => ({
    target,
    from: [...LAYERS.slice(0, depth).flat(), 'tools', 'test', 'e2e'],
  })),
);

const restrictImports = (files, regex, message) => ({
  files,
  ignores: TESTS,
  rules: { 'no-restricted-imports': ['error', { patterns: [{ regex, message }] }] },
});

module.exports = defineConfig([
  { ignores: ['.build', '.expo', 'dist', 'ios', 'android', 'test-results', 'expo-env.d.ts'] },
  expo,
  { settings: { 'import/resolver': { typescript: true } } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    extends: [typescript.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-misused-promises': ['error', { checksVoidReturn: false }],
      '@typescript-eslint/no-require-imports': ['error', { allow: ['\\.png$'] }],
      // Twin files share an asynchronous interface, whether or not each awaits.
      '@typescript-eslint/require-await': 'off',
    },
  },
  {
    files: ['app/**', 'src/**'],
    ignores: TESTS,
    rules: {
      'import/no-restricted-paths': ['error', { zones }],
      // A browser lets a stray space stand in a View; a phone does not.
      'no-restricted-syntax': ['error', "JSXExpressionContainer > Literal[value=' ']"],
      'no-console': ['error', { allow: ['error'] }],
      // Node and Chromium have these, so only this rule notices that Hermes does not.
      'no-restricted-properties': [
        'error',
        ...[
          'toSorted',
          'toReversed',
          'toSpliced',
          'groupBy',
          'fromAsync',
          'withResolvers',
          'throwIfAborted',
          'formatToParts',
          'Segmenter',
        ].map((property) => ({ property, message: 'Hermes lacks this.' })),
      ],
    },
  },
  restrictImports(
    ['src/domain/**', 'src/theme/**'],
    '^(@?react|@?expo|zustand|@tanstack)',
    'Rules are plain TypeScript.',
  ),
  restrictImports(
    ['src/components/**'],
    '^@/lib/(journal|area-cache|sqlite|overpass)',
    'Screens reach stored data through hooks.',
  ),
  { files: ['*.js', 'tools/*.cjs', ...TESTS], languageOptions: { globals: globals.node } },
  {
    files: TESTS,
    languageOptions: { globals: globals.jest },
    rules: {
      'import/no-unresolved': ['error', { ignore: ['^@(test|tools)/'] }],
      '@typescript-eslint/no-require-imports': 'off',
    },
  },
]);
