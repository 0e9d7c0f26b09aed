const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');

function forbidImportsFrom(directories, forbiddenDirectories) {
  const regex = `^(\\.\\.?/)+(${forbiddenDirectories.join('|')})/`;
  return {
    files: directories.map((directory) => `frontend/${directory}/**/*.js`),
    ignores: ['**/*.test.js'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ regex, caseSensitive: true, message: 'Import only from lower layers.' }] },
      ],
    },
  };
}

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', '**/.venv', '**/*.d.ts', '**/*.bundle.js', 'e2e/test-results']),
  expoConfig,
  {
    rules: {
      'no-console': 'error',
      // Node and the bundlers resolve package `exports` maps, which this plugin's resolver does not read.
      'import/no-unresolved': ['error', { ignore: ['^[^.]'] }],
      'import/no-named-as-default-member': 'off',
    },
  },
  forbidImportsFrom(['screens', 'navigation'], ['dev', 'tests']),
  forbidImportsFrom(['components', 'api', 'stores'], ['screens', 'navigation', 'dev', 'tests']),
  forbidImportsFrom(['services', 'theme', 'utils'], ['screens', 'components', 'api', 'stores', 'dev']),
  {
    files: ['**/*.test.js', 'frontend/tests/**'],
    languageOptions: { globals: { ...globals.jest, ...globals.node } },
  },
  {
    files: ['scripts/**', 'e2e/**', 'backend/typesetter/**', '**/*.config.js'],
    languageOptions: { globals: globals.node },
    rules: { 'no-console': 'off' },
  },
  // Playwright fixtures call a parameter named `use`, which is not the React hook.
  { files: ['e2e/**'], rules: { 'react-hooks/rules-of-hooks': 'off' } },
]);
