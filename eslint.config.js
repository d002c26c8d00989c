import eslint from '@eslint/js';
import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescriptEslint from 'typescript-eslint';

const REMOVED_EXPORT_MESSAGE = 'mobile/babel.config.js removes what it needs from the app bundles.';
const NUMBER_NAME_PATTERN = '/^(length|size|total)$|(Count|Length|Size|Amount)$/';
const TEXT_CHILD_SELECTORS = [
  // JSX drops white space only when it contains a line break.
  'JSXText[value=/\\S|^ +$/]',
  'JSXExpressionContainer > :matches(Literal, TemplateLiteral)',
  ...['name', 'property.name', 'expression.property.name'].map(
    (path) => `JSXExpressionContainer > LogicalExpression[operator='&&'][left.${path}=${NUMBER_NAME_PATTERN}]`,
  ),
];

export default defineConfig(
  globalIgnores([
    '**/dist/',
    '**/.expo/',
    '.test-output/',
    '.dev-state/',
    'mobile/expo-env.d.ts',
    'mobile/{ios,android}/',
  ]),
  {
    files: ['mobile/**'],
    extends: [expoConfig],
    // TypeScript checks imports, and these rules would parse every imported package again.
    rules: Object.fromEntries(
      [
        'namespace',
        'default',
        'export',
        'no-named-as-default',
        'no-named-as-default-member',
        'no-unresolved',
        'no-duplicates',
      ].map((rule) => [`import/${rule}`, 'off']),
    ),
  },
  {
    files: ['mobile/**/*.{ts,tsx}'],
    rules: {
      'no-restricted-syntax': [
        'error',
        ...TEXT_CHILD_SELECTORS.map((selector) => ({
          selector: `:matches(JSXElement, JSXFragment):not([openingElement.name.name=/Text$/]) > ${selector}`,
          message: 'React Native renders a string or a number, including the 0 of `items.length &&`, only inside Text.',
        })),
        { selector: 'Property[key.name="refetchInterval"]', message: 'lib/api/change-check.ts refetches every query.' },
      ],
    },
  },
  {
    files: ['mobile/**', 'contracts/**'],
    ignores: ['mobile/lib/platform/native-interaction.tsx'],
    rules: {
      'no-restricted-imports': [
        'error',
        ...['expo-symbols', 'expo-router/unstable-native-tabs'].map((name) => ({
          name,
          message: REMOVED_EXPORT_MESSAGE,
        })),
        ...['gesture-handler', 'keyboard-controller', 'reanimated'].map((name) => ({
          name: `react-native-${name}`,
          allowTypeImports: true,
          message: 'Use @/lib/platform/interaction, which keeps this package out of the web bundle.',
        })),
        { name: '@hirebell/contracts/dates', importNames: ['formatDateTime'], message: 'Use @/lib/time-text.' },
      ],
      'no-restricted-properties': ['error', { object: 'z', property: 'locales', message: REMOVED_EXPORT_MESSAGE }],
    },
  },
  {
    ignores: ['mobile/**'],
    extends: [eslint.configs.recommended, typescriptEslint.configs.recommended],
  },
  { files: ['server/assets/**/*.js'], languageOptions: { globals: globals.browser } },
  {
    files: ['**/*.cjs', 'mobile/*.config.js'],
    languageOptions: { globals: globals.node },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      eqeqeq: 'error',
      'no-duplicate-imports': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
    },
  },
);
