const js = require('@eslint/js');
const expoConfig = require('eslint-config-expo/flat');
const importPlugin = require('eslint-plugin-import');
const jsdocPlugin = require('eslint-plugin-jsdoc').default;
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');

const NODE_FILES = ['server/**/*.js', 'scripts/**/*.js', 'e2e/**/*.js', '**/*.config.js'];
const JEST_FILES = ['**/*.test.js', 'jest.setup.js', 'src/testing/**'];
const EXPORTED_FUNCTION =
  ':matches(ExportNamedDeclaration, ExportDefaultDeclaration) > FunctionDeclaration';
const COLOR_PATTERN = String.raw`/^(#[0-9a-f]{3,8}$|(rgb|hsl)a?\()/i`;

// Ordered from top to bottom. A directory may not import from a row above its own.
const APP_LAYERS = [['screens'], ['components', 'hooks'], ['api', 'stores']];
const SERVER_LAYERS = [['routes'], ['controllers'], ['services'], ['models'], ['domain']];

function createLayerZones(rootDirectory, layers) {
  const directories = layers.map((names) => names.map((name) => `${rootDirectory}/${name}`));
  return directories
    .slice(1)
    .map((target, index) => ({ target, from: directories.slice(0, index + 1).flat() }));
}

const APP_TO_SERVER_ZONE = { target: ['index.js', 'App.js', 'src', 'dev'], from: 'server' };
const PRODUCTION_ZONES = [
  APP_TO_SERVER_ZONE,
  { target: ['index.js', 'App.js', 'src'], from: 'dev' },
  { target: ['server/src', 'server/scripts'], from: ['server/dev', 'server/tests'] },
  ...createLayerZones('src', APP_LAYERS),
  ...createLayerZones('server/src', SERVER_LAYERS),
];

module.exports = defineConfig([
  globalIgnores([
    '**/.expo/',
    '**/dist/',
    '**/coverage/',
    'android/',
    'dev/public/',
    'ios/',
    'playwright-report/',
    'test-results/',
    'src/api/schema.d.ts',
  ]),
  js.configs.recommended,
  { ignores: NODE_FILES, extends: [expoConfig] },
  { files: NODE_FILES, languageOptions: { globals: globals.node } },
  {
    // Playwright runs evaluate() callbacks in the browser, and requires fixtures to destructure.
    files: ['e2e/**/*.js'],
    languageOptions: { globals: globals.browser },
    rules: { 'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }] },
  },
  { files: JEST_FILES, ignores: ['server/**'], languageOptions: { globals: globals.jest } },
  {
    plugins: { import: importPlugin.flatConfigs.recommended.plugins.import, jsdoc: jsdocPlugin },
    rules: {
      eqeqeq: ['error', 'smart'],
      'no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      'prefer-const': 'error',
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: PRODUCTION_ZONES }],
      'jsdoc/require-jsdoc': ['error', { publicOnly: true, enableFixer: false }],
      'jsdoc/require-param': ['error', { contexts: [EXPORTED_FUNCTION], checkDestructured: false }],
      // Components, whose names are capitalized, need no @returns.
      'jsdoc/require-returns': ['error', { contexts: [`${EXPORTED_FUNCTION}[id.name=/^[a-z]/]`] }],
      'jsdoc/check-param-names': ['error', { checkDestructured: false }],
      'jsdoc/require-param-type': 'error',
      'jsdoc/require-returns-type': 'error',
      'jsdoc/valid-types': 'error',
    },
  },
  {
    files: JEST_FILES,
    rules: {
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: [APP_TO_SERVER_ZONE] }],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "ExpressionStatement > CallExpression[callee.object.name='fc'][callee.property.name='assert']",
          message: 'Await fc.assert: it returns a promise, so a failing property would pass.',
        },
      ],
    },
  },
  {
    files: ['App.js', 'src/**/*.js'],
    ignores: ['src/theme/**', 'src/components/artwork/**', ...JEST_FILES],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: `Literal[value=${COLOR_PATTERN}], TemplateElement[value.raw=${COLOR_PATTERN}]`,
          message: 'Use a color token from src/theme instead of a color literal.',
        },
      ],
    },
  },
]);
