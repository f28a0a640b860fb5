const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

const iconRootImport = {
  name: 'lucide-react-native',
  allowTypeImports: true,
  message: "Import 'lucide-react-native/icons/<name>': the root import bundles every icon.",
};

const zodRootImport = {
  name: 'zod',
  message: "Import 'zod/v3': Metro bundles all of Zod 4, with its compiler and every locale.",
};

module.exports = defineConfig([
  globalIgnores(['backend/', 'packages/', '**/dist/', '**/.expo/', '**/expo-env.d.ts']),
  expoConfig,
  {
    settings: {
      'import/ignore': ['node_modules'],
      'import/resolver': { typescript: { project: `${__dirname}/frontend/tsconfig.json` } },
    },
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      // TypeScript checks these, much faster.
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    files: ['**/*.js', '**/*.mjs'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: {
      '@typescript-eslint/ban-ts-comment': 'error',
      '@typescript-eslint/consistent-type-imports': ['error', { disallowTypeAnnotations: false }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-restricted-imports': [
        'error',
        { paths: [iconRootImport, zodRootImport] },
      ],
    },
  },
  {
    files: ['frontend/index.ts', 'frontend/src/**/*.{ts,tsx}'],
    ignores: ['**/__tests__/**'],
    rules: {
      'no-console': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      'import/no-restricted-paths': [
        'error',
        {
          basePath: `${__dirname}/frontend`,
          zones: [
            {
              target: ['./index.ts', './src'],
              from: ['./dev', './test'],
              message: 'Production code must not import from dev/ or test/.',
            },
          ],
        },
      ],
    },
  },
  {
    // Query options take their types from the generated API types.
    files: ['frontend/src/api/*.ts'],
    rules: { '@typescript-eslint/explicit-function-return-type': 'off' },
  },
  {
    files: ['frontend/src/lib/logger.ts'],
    rules: { 'no-console': 'off' },
  },
]);
