const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const typescript = require('typescript-eslint');

const appLayers = ['app', 'components', 'hooks', 'store', 'services', 'config'];
const tests = ['test/**', '**/*.test.{ts,tsx}'];

/** Bans imports of root folders, whether by the alias, a relative path or a workspace name. */
const ban = (folders, packages = []) => ({
  'no-restricted-imports': [
    'error',
    {
      patterns: [
        {
          regex: `^(@/|@tierwalk/|(\\.\\./)+)(${[...folders, 'dev', 'test', 'bench'].join('|')})(/|$)`,
          message: 'This import runs against the direction in docs/architecture.md.',
        },
        ...packages.map((regex) => ({ regex, message: 'This layer does not use that package.' })),
      ],
    },
  ],
});

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', 'dev/.data/', 'test-results/', 'playwright-report/'] },
  expo,
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      ...Object.assign({}, ...typescript.configs.strict.map((config) => config.rules)),
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      // RTK Query names "no argument" as void.
      '@typescript-eslint/no-invalid-void-type': 'off',
      // tsc checks these, and faster.
      'import/namespace': 'off',
      'import/no-unresolved': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'no-restricted-syntax': [
        'error',
        {
          selector: 'CallExpression[callee.property.name="pluck"] > Literal[value=/[A-Z]/]',
          message: 'Knex plucks before it renames columns, so name this one in snake_case.',
        },
      ],
      'no-restricted-globals': ['error', { name: '__DEV__', message: 'Hand stand-ins in from a dev entry.' }],
    },
  },
  { files: ['index.tsx'], rules: ban(['server'], ['^\\./(dev|test)/']) },
  ...appLayers.map((layer, index) => ({
    files: [`${layer}/**`],
    rules: ban(
      [...appLayers.slice(0, index), 'server'],
      ['^lucide-react-native$', ...(layer === 'services' ? ['^react$'] : [])],
    ),
  })),
  { files: ['server/**'], ignores: tests, rules: ban(['components', 'hooks'], ['^@/']) },
  { files: ['server/src/{http,db}/**'], ignores: tests, rules: ban(['features', 'adapters'], ['^@/']) },
  { files: ['domain/**'], ignores: tests, rules: ban([...appLayers, 'server'], ['^(?!\\.|yup$)']) },
  {
    files: tests,
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'off',
      '@typescript-eslint/no-explicit-any': 'off',
      '@typescript-eslint/no-non-null-assertion': 'off',
      '@typescript-eslint/no-require-imports': 'off',
    },
  },
]);
