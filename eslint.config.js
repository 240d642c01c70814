const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

/** A directory may import only itself and the directories after it. */
const LAYERS = [
  'app',
  'components',
  'hooks',
  'context',
  'stores',
  'pdf',
  'database',
  'device',
  'utils',
  'geometry',
  'styles',
  'constants',
  'types',
];
const TOOLING_DIRECTORIES = ['dev', 'test', 'scripts', 'plugins'];

const DEVICE_MODULES = [
  'expo-camera',
  'expo-crypto',
  'expo-file-system',
  'expo-haptics',
  'expo-keep-awake',
  'expo-localization',
  'expo-location',
  'expo-print',
  'expo-sensors',
  'expo-sharing',
  'expo-sqlite',
  'react-native-view-shot',
];

function createLayerConfig(layer, index) {
  const patterns = [
    {
      group: [...LAYERS.slice(0, index), ...TOOLING_DIRECTORIES].map((name) => `@/${name}/*`),
      message: `${layer}/ may import only from the layers below it.`,
    },
    { group: ['../*'], message: 'Use the @/ alias, so that the layer rules apply.' },
  ];
  if (layer !== 'device') {
    patterns.push({ group: DEVICE_MODULES, message: 'Use the service that device/ provides.' });
  }
  if (layer === 'geometry') {
    patterns.push({
      group: ['react*', 'expo*', '@expo/*'],
      message: 'geometry/ is platform-free.',
    });
  }
  return { files: [`${layer}/**`], rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', 'output/', 'android/', 'ios/'] },
  expoConfig,
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: ['**/*.test.*', 'test/support/**'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    rules: {
      'import/order': [
        'error',
        { alphabetize: { order: 'asc', caseInsensitive: true }, 'newlines-between': 'always' },
      ],
    },
    settings: { 'import/internal-regex': '^@/' },
  },
  ...LAYERS.map(createLayerConfig),
  {
    files: LAYERS.filter((layer) => layer !== 'styles').map((layer) => `${layer}/**`),
    rules: {
      'no-restricted-globals': ['error', 'fetch', 'XMLHttpRequest', 'WebSocket'],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]',
          message: 'Colors belong in styles/.',
        },
      ],
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
]);
