const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

// A directory may import from its own layer and from the layers below it.
const LAYERS = [
  ['navigation'],
  ['components'],
  ['hooks'],
  ['sync'],
  ['stores', 'api', 'services'],
  ['theme', 'utils', 'types'],
];

const layerZones = LAYERS.slice(1).map((directories, index) => ({
  target: directories.map((directory) => `./src/${directory}`),
  from: LAYERS.slice(0, index + 1).flatMap((layer) => layer.map((name) => `./src/${name}`)),
}));

const HERMES_MESSAGE = 'Hermes does not implement this.';
const MISSING_INTL_CONSTRUCTORS = [
  'DisplayNames',
  'DurationFormat',
  'ListFormat',
  'Locale',
  'PluralRules',
  'RelativeTimeFormat',
  'Segmenter',
];

module.exports = defineConfig([
  globalIgnores(['server', '**/dist', '**/.expo', 'test-results', 'src/types/api.generated.ts']),
  expoConfig,
  {
    files: ['*.js', 'dev/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
    },
  },
  {
    files: ['index.ts', 'src/**/*.{ts,tsx}', 'dev/**/*.{ts,tsx}'],
    ignores: ['**/*.test.*'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['index.ts', 'src/**/*.{ts,tsx}'],
    ignores: ['**/*.test.*'],
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones,
            { target: ['./src', './index.ts'], from: ['./dev', './test', './e2e', './server'] },
          ],
        },
      ],
      'no-restricted-globals': [
        'error',
        { name: 'crypto', message: `${HERMES_MESSAGE} Use expo-crypto.` },
        ...['window', 'document', 'navigator', 'localStorage', 'location', '__DEV__'].map(
          (name) => ({ name, message: 'Browser and development code belongs in dev/.' }),
        ),
      ],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: HERMES_MESSAGE },
        { object: 'Object', property: 'groupBy', message: HERMES_MESSAGE },
        { object: 'Map', property: 'groupBy', message: HERMES_MESSAGE },
        ...MISSING_INTL_CONSTRUCTORS.map((property) => ({
          object: 'Intl',
          property,
          message: HERMES_MESSAGE,
        })),
      ],
      'no-restricted-imports': [
        'error',
        {
          name: 'date-fns',
          message: 'Import date-fns/<function>: Metro bundles the whole index otherwise.',
        },
      ],
      'no-restricted-syntax': [
        'error',
        { selector: "Literal[value='web']", message: 'Browser code belongs in dev/.' },
        {
          selector: "Property[key.name='fontWeight']",
          message: 'Android ignores a custom font that has a fontWeight. Set fontFamily.',
        },
      ],
    },
  },
]);
