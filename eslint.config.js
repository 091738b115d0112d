const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const typescript = require('typescript-eslint');

const appLayers = ['app', 'components', 'hooks', 'store', 'services', 'config'];
const tests = ['test/**', '**/*.test.{ts,tsx}'];
const unshipped = ['dev', 'test', 'bench'];

/** The files in `target` may import nothing from the folders in `from`. */
const directions = [
  { target: ['index.tsx', ...appLayers, 'domain'], from: ['server', ...unshipped] },
  ...appLayers.slice(1).map((layer, index) => ({ target: layer, from: appLayers.slice(0, index + 1) })),
  { target: 'domain', from: appLayers },
  { target: 'server', from: [...appLayers.filter((layer) => layer !== 'config'), ...unshipped] },
  // PDFs and mail take their colours from the app's theme.
  { target: 'server', from: 'config', except: ['theme.ts'] },
  { target: ['server/src/http', 'server/src/db'], from: ['server/src/features', 'server/src/adapters'] },
].map((zone) => ({ ...zone, message: 'It runs against the direction in docs/architecture.md.' }));

/** Of the workspaces, only domain is ever imported by its name. */
const banPackages = (...patterns) => ({
  'no-restricted-imports': [
    'error',
    {
      patterns: ['^@tierwalk/(?!domain$)', ...patterns].map((regex) => ({
        regex,
        message: 'This layer does not use that package.',
      })),
    },
  ],
});

// Its index would put every icon in the bundle.
const allIcons = '^lucide-react-native$';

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
  {
    files: ['index.tsx', `{${appLayers},domain,server}/**`],
    ignores: tests,
    rules: {
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: directions }],
      ...banPackages(allIcons),
    },
  },
  { files: ['services/**'], rules: banPackages(allIcons, '^react$') },
  { files: ['server/**'], ignores: tests, rules: banPackages('^@/') },
  { files: ['domain/**'], ignores: tests, rules: banPackages('^(?!\\.|yup$)') },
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
