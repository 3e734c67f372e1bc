const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const i18next = require('eslint-plugin-i18next');

const SOURCE_DIRECTORIES = [
  'app',
  'backend',
  'bootstrap',
  'components',
  'data',
  'dev',
  'e2e',
  'hooks',
  'locales',
  'logic',
  'screens',
  'scripts',
  'services',
  'store',
  'testing',
];
const TEST_FILES = ['**/*.test.{ts,tsx}', '**/*.spec.ts'];

/** What each layer may import besides itself, constants/ and assets/. */
const LAYER_DEPENDENCIES = {
  logic: [],
  locales: ['logic'],
  data: ['logic'],
  services: ['logic'],
  backend: ['logic'],
  store: ['logic', 'locales', 'services'],
  hooks: ['store', 'logic'],
  components: ['logic'],
  screens: ['components', 'hooks', 'logic'],
  bootstrap: ['screens', 'components', 'hooks', 'store', 'locales', 'logic'],
  app: ['bootstrap', 'screens', 'logic'],
};

const importZones = [
  ...Object.entries(LAYER_DEPENDENCIES).map(([layer, dependencies]) => ({
    target: layer,
    from: SOURCE_DIRECTORIES.filter((name) => name !== layer && !dependencies.includes(name)),
  })),
  { target: 'store', from: 'services/native' },
  { target: 'index.ts', from: ['dev', 'testing', 'e2e'] },
];

const HERMES_MESSAGE = 'Hermes does not implement this.';
const MISSING_METHODS = [
  'toSorted',
  'isWellFormed',
  'toWellFormed',
  'union',
  'intersection',
  'difference',
  'symmetricDifference',
  'isSubsetOf',
  'isSupersetOf',
  'isDisjointFrom',
];
const MISSING_STATIC_MEMBERS = {
  Object: ['groupBy'],
  Map: ['groupBy'],
  Array: ['fromAsync'],
  Intl: ['ListFormat', 'RelativeTimeFormat', 'Locale', 'DisplayNames', 'Segmenter'],
};

const phoneRuntimeRules = {
  'no-restricted-globals': [
    'error',
    ...['crypto', 'Iterator'].map((name) => ({ name, message: HERMES_MESSAGE })),
  ],
  'no-restricted-properties': [
    'error',
    ...MISSING_METHODS.map((property) => ({ property, message: HERMES_MESSAGE })),
    ...Object.entries(MISSING_STATIC_MEMBERS).flatMap(([object, properties]) =>
      properties.map((property) => ({ object, property, message: HERMES_MESSAGE })),
    ),
  ],
  'no-restricted-syntax': [
    'error',
    {
      selector:
        'MemberExpression[object.callee.property.name=/^(keys|values|entries|matchAll)$/]' +
        '[object.callee.object.name!="Object"][property.name!="next"]',
      message: 'Hermes has no iterator helpers: spread the iterator into an array first.',
    },
    {
      selector:
        'JSXElement[openingElement.name.name!=/Text$/] > JSXExpressionContainer > Literal[value=" "]',
      message: 'On a phone, a string outside a Text component is an error.',
    },
  ],
};

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', '.output/', 'expo-env.d.ts'] },
  expoConfig,
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: importZones }],
    },
  },
  {
    files: [
      '{app,assets,bootstrap,components,constants,data,hooks,locales,logic,screens,services,store}/**/*.{ts,tsx}',
    ],
    ignores: TEST_FILES,
    rules: phoneRuntimeRules,
  },
  {
    files: ['logic/**/*.ts'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: ['react', 'react-*', '@react-native*', 'expo', 'expo-*', '@expo/*'] },
      ],
    },
  },
  {
    files: ['{app,bootstrap,components,screens}/**/*.tsx'],
    ignores: TEST_FILES,
    plugins: { i18next },
    rules: {
      'i18next/no-literal-string': [
        'error',
        {
          mode: 'jsx-only',
          'jsx-attributes': {
            include: [
              'label',
              'title',
              'message',
              'description',
              'detail',
              'placeholder',
              'aria-label',
              'accessibilityHint',
              '.*Label',
            ],
          },
          'object-properties': { include: ['label', 'title', 'message'] },
          callees: { include: ['String'] },
        },
      ],
    },
  },
]);
