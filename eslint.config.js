const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const colorLiteral = {
  selector: 'Literal[value=/^(#[0-9a-fA-F]{3,8}$|rgba?\\()/]',
  message: 'Color values belong in src/theme/.',
};
const timezoneCall = {
  selector: 'CallExpression[callee.property.name="tz"]',
  message: 'The dayjs timezone plugin is wrong on Hermes; use utils/dates.',
};

module.exports = defineConfig(
  {
    ignores: [
      'server',
      '**/dist',
      '**/.expo',
      'src/services/api/generated',
      'screenshots',
      'test-results',
    ],
  },
  expoConfig,
  {
    files: ['**/*.{js,mjs}'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['index.tsx', '{src,dev}/**/*.{ts,tsx}'],
    ignores: ['**/*.test.*'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        { allowExpressions: true },
      ],
    },
  },
  {
    files: ['index.tsx', 'src/**/*.{ts,tsx}'],
    ignores: ['**/*.test.*'],
    rules: {
      'no-restricted-syntax': ['error', colorLiteral, timezoneCall],
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          paths: [
            {
              name: 'lucide-react-native',
              allowTypeImports: true,
              message:
                'Import each icon from lucide-react-native/icons/<name>.',
            },
          ],
          patterns: [
            {
              group: ['**/dev/**', '**/server/**', '**/test/**'],
              message:
                'Production code must not import from dev/, server/ or test/.',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['src/theme/**'],
    rules: { 'no-restricted-syntax': ['error', timezoneCall] },
  },
  // Playwright names a fixture's callback `use`, which is not React's hook.
  { files: ['e2e/**'], rules: { 'react-hooks/rules-of-hooks': 'off' } },
);
