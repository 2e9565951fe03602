import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescriptEslint from 'typescript-eslint';

// A directory imports only those listed before it.
const APP_LAYERS = ['lib', 'components', 'screens', 'app', 'bootstrap'];
const APP_FEATURES = [
  'feedback',
  'database',
  'session',
  'api',
  'runtime',
  'outbox',
  'settings',
  'auth',
  'profile',
  'location',
  'map-data',
  'products',
  'words',
  'trips',
  'photos',
  'waypoints',
  'recording',
  'tracks',
  'pois',
  'reviews',
  'search',
  'conditions',
  'trip-places',
  'offline',
  'map',
  'layers',
  'routing',
  'following',
  'trip-files',
  'sync',
  'sharing',
  'moderation',
  'account',
  'device-check',
];
const SERVER_FEATURES = [
  'osm',
  'auth',
  'map-data',
  'road-network',
  'raster',
  'terrain',
  'tiles',
  'products',
  'billing',
  'words',
  'sync-storage',
  'submissions',
  'photos',
  'tracks',
  'conditions',
  'pois',
  'reviews',
  'search',
  'routing',
  'offline',
  'sync',
  'sharing',
  'moderation',
  'account',
  'map-import',
];
const TEST_FILES = ['**/*.test.{ts,tsx}', '**/testing/**', 'test/**'];

function createOrderZones(roots, names) {
  const toPaths = (name) => roots.map((root) => `${root}/${name}`);
  return names.slice(0, -1).map((name, index) => ({
    target: toPaths(name),
    from: names.slice(index + 1).flatMap(toPaths),
    message: `"${name}" may import only what precedes it in eslint.config.js.`,
  }));
}

const importZones = [
  ...createOrderZones(['mobile'], APP_LAYERS),
  ...createOrderZones(['mobile/lib', 'mobile/components'], APP_FEATURES),
  ...createOrderZones(['server/src'], SERVER_FEATURES),
  { target: APP_LAYERS.map((layer) => `mobile/${layer}`), from: 'mobile/platform' },
  {
    target: 'mobile/platform',
    from: 'mobile',
    except: ['platform', 'lib/services', 'lib/theme', 'node_modules'],
  },
];

function forbidImports(files, group) {
  return {
    files,
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: [{ group }] }] },
  };
}

export default defineConfig(
  globalIgnores([
    '**/dist',
    '**/.expo',
    '.data',
    'test-results',
    'screenshots',
    '{mobile,dev}/{ios,android}',
  ]),
  expoConfig,
  {
    settings: { react: { version: '19.2' } },
    // TypeScript checks these, and they parse every imported package.
    rules: Object.fromEntries(
      [
        'namespace',
        'named',
        'default',
        'export',
        'no-unresolved',
        'no-named-as-default',
        'no-named-as-default-member',
      ].map((rule) => [`import/${rule}`, 'off']),
    ),
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      ...Object.assign({}, ...typescriptEslint.configs.recommended.map((config) => config.rules)),
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      'no-empty': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      'import/no-restricted-paths': ['error', { zones: importZones }],
    },
  },
  { files: ['**/*.config.{js,cjs}'], languageOptions: { globals: { __dirname: 'readonly' } } },
  // Playwright fixtures call a function named `use`, which is not React's.
  { files: ['test/**'], rules: { 'react-hooks/rules-of-hooks': 'off' } },
  {
    files: ['mobile/**'],
    ignores: ['mobile/lib/forms/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'ImportSpecifier[imported.name="useForm"]',
          message: 'Use useValidatedForm, which guards submission.',
        },
        {
          selector: [
            'JSXElement[openingElement.name.name!=/Text$/] > JSXText[value=/\\S/]',
            'JSXElement[openingElement.name.name!=/Text$/] > JSXExpressionContainer > Literal',
          ].join(),
          message: 'React Native rejects a string outside <Text>, although the browser renders it.',
        },
      ],
    },
  },
  forbidImports(['core/**'], ['node:*', 'react', 'react-native', 'expo*', '@saltbush/*']),
  forbidImports(['server/**'], ['@saltbush/mobile', '@saltbush/dev', '**/dev/**']),
  forbidImports(['mobile/**'], ['node:*', '@saltbush/server', '@saltbush/dev', '**/dev/**']),
);
