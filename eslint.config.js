import eslint from '@eslint/js';
import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescriptEslint from 'typescript-eslint';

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
