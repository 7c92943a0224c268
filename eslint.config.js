const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescriptEslint = require('typescript-eslint');

// Each layer imports only from the layers after it. Names in one entry never import each other.
const LAYERS = [
  ['app'],
  ['components'],
  ['hooks'],
  ['stores', 'services'],
  ['adapters'],
  ['domain'],
];

const DEVICE_LIBRARIES = [
  '@react-native-async-storage/*',
  '@react-native-community/netinfo',
  'expo-brightness',
  'expo-camera',
  'expo-crypto',
  'expo-file-system',
  'expo-haptics',
  'expo-image-*',
  'expo-keep-awake',
  'expo-localization',
  'expo-location',
  'expo-notifications',
  'expo-secure-store',
  'expo-video',
  'expo-web-browser',
  'react-native-maps',
];

const LUCIDE_BARREL = {
  name: 'lucide-react-native',
  message: 'Import lucide-react-native/icons/<name>: the barrel adds 2.7 MB.',
  allowTypeImports: true,
};

const ZOD_V4 = { name: 'zod', message: 'Import zod/v3: version 4 adds 0.6 MB of bytecode.' };

// A browser draws such text, so no test in the preview fails on it.
const TEXT_OUTSIDE_TEXT_COMPONENT = {
  selector:
    'JSXElement[openingElement.name.name!=/Text$/] > :matches(JSXText[value=/\\S|^ +$/], ' +
    'JSXExpressionContainer[expression.type=/Literal$/][expression.raw!="null"])',
  message: 'React Native draws text, even one space, only inside a Text component.',
};

function restrictImports(layerName, forbiddenLayers) {
  const patterns = [
    { group: ['**/dev/**', '**/test/**'], message: 'Production code cannot use dev/ or test/.' },
    ...forbiddenLayers.map((name) => ({
      regex: `^(@/|(\\.\\./)+)${name}/`,
      message: `${layerName} cannot import from ${name}.`,
    })),
  ];
  if (layerName !== 'adapters') {
    patterns.push({ group: DEVICE_LIBRARIES, message: 'Only an adapter imports this library.' });
  }
  return { 'no-restricted-imports': ['error', { paths: [LUCIDE_BARREL, ZOD_V4], patterns }] };
}

const layerConfigs = LAYERS.flatMap((names, index) =>
  names.map((name) => ({
    files: [`src/${name}/**`],
    ignores: ['**/__tests__/**'],
    rules: restrictImports(
      name,
      LAYERS.slice(0, index + 1)
        .flat()
        .filter((other) => other !== name),
    ),
  })),
);

module.exports = defineConfig([
  globalIgnores(['server', 'output', '**/.expo', '**/*.generated.ts']),
  expoConfig,
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: {
      ...typescriptEslint.configs.strict.at(-1).rules,
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      // TypeScript checks these, and much faster.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  { files: ['src/**'], ignores: ['**/__tests__/**'], rules: restrictImports('src', []) },
  ...layerConfigs,
  {
    files: ['src/**/*.tsx', 'dev/**/*.tsx'],
    rules: { 'no-restricted-syntax': ['error', TEXT_OUTSIDE_TEXT_COMPONENT] },
  },
  {
    files: ['src/**', 'dev/**'],
    rules: { 'import/no-cycle': ['error', { ignoreExternal: true }] },
  },
  {
    files: ['test/**', 'e2e/**', '**/__tests__/**'],
    rules: { '@typescript-eslint/explicit-function-return-type': 'off' },
  },
  // Playwright names a fixture's callback `use`, and requires a destructured first parameter.
  { files: ['e2e/**'], rules: { 'react-hooks/rules-of-hooks': 'off', 'no-empty-pattern': 'off' } },
]);
