const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

/** A layer may import only from the layers after it. */
const LAYERS = ['app', 'components', 'hooks', 'stores', 'lib', 'constants'];

const RESTRICTED_PATHS = [
  { name: 'date-fns', message: 'The root import bundles every function. Import date-fns/<function>.' },
  { name: '@expo/vector-icons', message: 'The root import bundles every icon font. Use @/components/ui/icon.' },
  { name: 'react-native', importNames: ['Alert'], message: 'Alert is a no-op on the web. Use confirmAction.' },
];

const REACT_PATHS = ['react', 'react-i18next'].map((name) => ({ name, message: 'lib/ must not depend on React.' }));

function createLayerConfig(layer, layerIndex) {
  const forbiddenDirectories = [...LAYERS.slice(0, layerIndex), 'dev', 'tests', 'e2e'];
  return {
    files: [`${layer}/**/*.{ts,tsx}`],
    ignores: ['**/__tests__/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: layer === 'lib' ? [...RESTRICTED_PATHS, ...REACT_PATHS] : RESTRICTED_PATHS,
          patterns: [
            {
              regex: `^(@/|(\\.\\./)+)(${forbiddenDirectories.join('|')})/`,
              message: `Imports point one way (${LAYERS.join(' → ')}) and never into dev/ or test code.`,
            },
          ],
        },
      ],
    },
  };
}

module.exports = defineConfig([
  globalIgnores([
    'server',
    'dist',
    '.expo',
    'coverage',
    'dev/.state',
    'lib/api/generated',
    'playwright-report',
    'test-results',
  ]),
  expoConfig,
  {
    rules: {
      // These rules parse every imported package, and tsc reports the same errors.
      'import/default': 'off',
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  { files: ['*.config.js', 'plugins/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  // A Playwright fixture without dependencies must still destructure its first parameter.
  { files: ['e2e/**'], rules: { 'no-empty-pattern': ['warn', { allowObjectPatternsAsParameters: true }] } },
  ...LAYERS.map(createLayerConfig),
]);
