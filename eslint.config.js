import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TESTS = ['**/*.test.{ts,tsx}', '**/test/**', 'e2e/*.ts', 'app/jest/**'];
const ON_THE_PHONE = ['app/src/**', 'packages/{core,stand-in}/src/**'];
const IN_A_BROWSER = ['**/*.web.{ts,tsx}', 'app/src/platform/code-editor/page/**'];
const ON_NODE = ['packages/stand-in/src/node/**', ...TESTS];

const NOT_IN_HERMES = 'Hermes, the engine on a phone, does not have this.';

const hermesProperties = [
  { property: 'toSorted' },
  { property: 'toBase64' },
  { property: 'toHex' },
  { object: 'Uint8Array', property: 'fromBase64' },
  { object: 'Uint8Array', property: 'fromHex' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'JSON', property: 'rawJSON' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
  { object: 'Intl', property: 'Segmenter' },
  { object: 'Intl', property: 'PluralRules' },
  { object: 'Intl', property: 'ListFormat' },
].map((entry) => ({ ...entry, message: NOT_IN_HERMES }));

const hermesGlobals = ['crypto', 'Buffer', 'WebAssembly', 'document', 'localStorage'].map(
  (name) => ({
    name,
    message: NOT_IN_HERMES,
  }),
);

const brokenOnThePhone = [
  {
    name: 'lucide-react-native',
    message: 'Bundles every icon. Import lucide-react-native/icons/<name>.',
    allowTypeImports: true,
  },
];

const rawText = {
  name: 'react-native',
  importNames: ['Text', 'TextInput'],
  message: 'Use the kit in src/ui, which sets type, colour and keyboard behaviour.',
  allowTypeImports: true,
};

export default defineConfig(
  globalIgnores(['**/dist/', '.cache/', '**/.expo/', 'app/{ios,android}/', 'test-results/']),
  expo,
  {
    languageOptions: { globals: globals.node },
    rules: {
      // These parse every imported package; the type checker and the import rules cover them.
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    extends: [typescript.configs.recommendedTypeChecked],
    languageOptions: {
      parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname },
    },
    rules: {
      // The code is closures throughout, so no method has a `this` to lose.
      '@typescript-eslint/unbound-method': 'off',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { ignoreRestSiblings: true, argsIgnorePattern: '^_', varsIgnorePattern: '^_' },
      ],
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
    },
  },
  {
    files: ON_THE_PHONE,
    ignores: [...ON_NODE, ...IN_A_BROWSER],
    rules: {
      'no-console': 'error',
      'no-restricted-globals': ['error', ...hermesGlobals],
      'no-restricted-properties': ['error', ...hermesProperties],
      '@typescript-eslint/no-restricted-imports': ['error', { paths: brokenOnThePhone }],
    },
  },
  {
    files: ['app/src/**'],
    ignores: ['app/src/ui/**', ...TESTS],
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        { paths: [...brokenOnThePhone, rawText] },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-f]{3,8}|(rgb|hsl)a?\\(.*)$/i]',
          message: 'Take colours from the theme in src/ui.',
        },
        {
          selector:
            'JSXElement[openingElement.name.name=/^(View|Stack|Inline)$/] > JSXExpressionContainer > Literal',
          message: 'Text outside a Text crashes on a phone, although a browser draws it.',
        },
      ],
    },
  },
  {
    // Playwright's fixtures take an object pattern and a callback named `use`.
    files: ['e2e/**'],
    rules: { 'no-empty-pattern': 'off', 'react-hooks/rules-of-hooks': 'off' },
  },
  {
    files: ['app/jest/**', 'app/test/bridge/**', 'app/**/*.test.tsx'],
    languageOptions: { globals: globals.jest },
  },
);
