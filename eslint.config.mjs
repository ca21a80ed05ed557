import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const TESTS = ['**/*.test.*', 'test/**', 'e2e/**'];
const WEB_ONLY = ['src/**/*.web.*', 'src/**/web/**'];
const HERMES = 'Hermes, the engine on the tablet, does not have this.';

const imports = (...paths) => [
  'error',
  {
    paths: [
      {
        name: 'lucide-react-native',
        allowTypeImports: true,
        message: 'Import lucide-react-native/icons/NAME: the barrel doubles the bundle.',
      },
      ...paths,
    ],
  },
];

export default tseslint.config(
  { ignores: ['android', 'ios', 'dist', '.cache', 'test-results', 'coverage', 'vendor'] },
  js.configs.recommended,
  tseslint.configs.strict,
  {
    languageOptions: { globals: { ...globals.node, ...globals.browser } },
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      '@typescript-eslint/no-invalid-void-type': 'off',
    },
  },
  { files: ['**/*.js', '**/*.cjs', ...TESTS], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  { files: TESTS, languageOptions: { globals: globals.jest } },
  {
    files: ['src/**'],
    ignores: TESTS,
    plugins: { 'react-hooks': reactHooks },
    rules: {
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      'no-restricted-imports': imports(),
    },
  },
  {
    files: ['src/app/**', 'src/features/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-imports': imports({
        name: 'react-native',
        importNames: ['Text', 'TextInput', 'Pressable', 'Switch', 'Modal', 'Alert'],
        message: 'Use the themed control in src/ui.',
      }),
    },
  },
  {
    files: ['src/**'],
    ignores: [...TESTS, ...WEB_ONLY],
    rules: {
      'no-restricted-globals': [
        'error',
        ...['structuredClone', 'TextDecoder', 'Temporal', 'crypto'].map((name) => ({ name, message: HERMES })),
        ...['fetch', 'XMLHttpRequest', 'WebSocket'].map((name) => ({
          name,
          message: 'The app makes no network request.',
        })),
      ],
      'no-restricted-properties': [
        'error',
        ...['toSorted', 'groupBy', 'formatRange'].map((property) => ({ property, message: HERMES })),
        ...['Segmenter', 'PluralRules', 'RelativeTimeFormat', 'ListFormat', 'Locale'].map((property) => ({
          object: 'Intl',
          property,
          message: HERMES,
        })),
      ],
    },
  },
);
