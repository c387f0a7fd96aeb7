import js from '@eslint/js';
import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const message = 'Hermes on phones lacks this. Work it out on the server, or by hand.';
const MISSING_INTL = [
  'PluralRules',
  'RelativeTimeFormat',
  'ListFormat',
  'DisplayNames',
  'Segmenter',
  'supportedValuesOf',
];

export default defineConfig(
  globalIgnores(['dist', 'data', '**/.expo', 'mobile/{dist,android,ios}', '**/expo-env.d.ts']),
  {
    ignores: ['mobile/**'],
    extends: [js.configs.recommended, typescript.configs.recommended],
    // Playwright reads a fixture's needs from its first parameter, even when it has none.
    rules: { 'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }] },
  },
  {
    files: ['scripts/*.js'],
    languageOptions: { globals: { console: 'readonly', process: 'readonly' } },
  },
  {
    files: ['mobile/**/*.{js,ts,tsx}'],
    extends: [expo],
    // tsc checks imports already, and these rules parse every library again.
    rules: {
      'import/default': 'off',
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-duplicates': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
      'max-lines': ['error', 250],
    },
  },
  {
    files: ['{core,mobile}/**/*.{ts,tsx}'],
    ignores: ['**/*.test.*'],
    rules: {
      'no-restricted-properties': [
        'error',
        ...MISSING_INTL.map((property) => ({ object: 'Intl', property, message })),
        { property: 'formatToParts', message },
      ],
      'no-restricted-syntax': [
        'error',
        { selector: 'Property[key.name=/^(notation|compactDisplay|signDisplay)$/]', message },
      ],
    },
  },
);
