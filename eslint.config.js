const expo = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');

/** The folders from top to bottom. Each imports only from those below it. */
const LAYERS = [
  'app',
  'components/*',
  'components/tree',
  'components/ui',
  'hooks',
  'store',
  'services',
  'learning',
  'types',
  'grammar',
  'constants',
];
const TOOLING = ['scripts', 'e2e', 'tests', 'bin', 'plugins'];
const PLAIN_TYPESCRIPT = ['learning', 'types', 'grammar'];

/**
 * @param {string} layer
 * @param {number} depth
 * @returns {import('eslint').Linter.Config}
 */
function boundary(layer, depth) {
  const above = LAYERS.slice(0, depth);
  const patterns = [
    { group: ['../*'], message: 'Import from another folder through "@/".' },
    { regex: `^@/(${TOOLING.join('|')})/`, message: 'The app does not import its tooling.' },
    ...above.map((folder) => ({
      regex: folder === 'components/*' ? '^@/components/(?!tree/|ui/)' : `^@/${folder}/`,
      allowTypeImports: layer === 'constants' && folder === 'grammar',
      message: `${layer} imports only from the folders below it.`,
    })),
  ];
  if (PLAIN_TYPESCRIPT.includes(layer)) {
    patterns.push({ regex: '^@?(react|expo)\\b', message: `${layer} is plain TypeScript, which also runs in Node.` });
  }
  return {
    files: [`${layer}/**/*.{ts,tsx}`],
    ignores: ['**/*.test.{ts,tsx}'],
    rules: { '@typescript-eslint/no-restricted-imports': ['error', { patterns }] },
  };
}

module.exports = defineConfig([
  globalIgnores(['dist', '.expo', 'ios', 'android', 'assets/generated', 'test-results', 'playwright-report']),
  expo,
  { files: ['**/*.{ts,tsx}'], rules: { '@typescript-eslint/consistent-type-definitions': ['error', 'type'] } },
  { files: ['**/*.js'], ignores: ['public/**'], languageOptions: { globals: globals.node } },
  // Playwright's fixtures call a function named `use`, which is not React's.
  { files: ['e2e/**'], rules: { 'react-hooks/rules-of-hooks': 'off' } },
  LAYERS.map(boundary),
]);
