const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier');
const i18next = require('eslint-plugin-i18next');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**', 'bench/**'];
const TOOLING_LAYERS = ['dev', 'test', 'bench', 'scripts'];
const FORBIDDEN_IMPORTS_BY_LAYER = {
  'index.ts': ['functions', ...TOOLING_LAYERS],
  app: ['functions', ...TOOLING_LAYERS],
  src: ['app', 'functions', ...TOOLING_LAYERS],
  domain: ['app', 'src', 'functions', ...TOOLING_LAYERS],
  functions: ['app', 'src', ...TOOLING_LAYERS],
  scripts: ['dev', 'test', 'bench'],
};
const TEXT_PROPS = [
  'label',
  'title',
  'detail',
  'eyebrow',
  'message',
  'hint',
  'placeholder',
  'aria-label',
  '.*Label',
];

const DATE_FNS_BARREL = { regex: '^date-fns$', message: 'Import one function, as date-fns/name.' };
const FIREBASE_SDK = { regex: '^firebase', message: 'Only src/api and functions import Firebase.' };
const UI_PACKAGES = { regex: '^(react|expo)', message: 'domain has no React and no device code.' };

function restrictImports(...patterns) {
  return { 'no-restricted-imports': ['error', { patterns: [DATE_FNS_BARREL, ...patterns] }] };
}

module.exports = defineConfig(
  globalIgnores(['build', 'test-results', '**/.*/']),
  expoConfig,
  prettierConfig,
  {
    rules: {
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      'prefer-const': 'error',
      // TypeScript checks these, and they make ESLint parse every dependency.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      ...restrictImports(),
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      'import/no-restricted-paths': [
        'error',
        {
          zones: Object.entries(FORBIDDEN_IMPORTS_BY_LAYER).map(([target, from]) => ({
            target,
            from,
          })),
        },
      ],
    },
  },
  {
    files: ['app/**', 'src/**'],
    ignores: ['src/api/**', ...TEST_FILES],
    rules: restrictImports(FIREBASE_SDK),
  },
  {
    files: ['domain/**'],
    ignores: TEST_FILES,
    rules: {
      ...restrictImports(FIREBASE_SDK, UI_PACKAGES),
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'MemberExpression[object.name="Date"][property.name="now"], NewExpression[callee.name="Date"][arguments.length=0]',
          message: 'domain has no clock: take the time as a parameter.',
        },
      ],
    },
  },
  {
    files: ['app/**', 'src/**', 'functions/**', 'scripts/**'],
    ignores: ['functions/core/database.ts', ...TEST_FILES],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'CallExpression[callee.property.name=/^(where|orderBy|collectionGroup)$/], ObjectExpression > Property[key.name=/^(where|orderBy)$/]',
          message: 'Declare the query in domain/<subject>/queries.ts, so that it gets its index.',
        },
      ],
    },
  },
  {
    files: ['app/**/*.tsx', 'src/**/*.tsx'],
    plugins: { i18next },
    rules: {
      'i18next/no-literal-string': [
        'error',
        {
          mode: 'jsx-only',
          'jsx-attributes': { include: TEXT_PROPS },
          callees: { include: ['showToast'] },
          'object-properties': { include: TEXT_PROPS },
          words: { exclude: ['[^A-Za-z]*'] },
        },
      ],
    },
  },
);
