const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');

const LUCIDE_BARREL = {
  name: 'lucide-react-native',
  message: "Import 'lucide-react-native/icons/<name>': the barrel adds 2 MB.",
};
const DEV_IMPORTS = { group: ['**/dev/**'], message: 'Production code does not import dev/.' };

const NO_COLOR_LITERAL = {
  selector: 'Literal[value=/^(#[0-9a-fA-F]{3,8}$|rgba?\\()/]',
  message: 'Colours belong in src/theme.',
};
const NO_WEB_BRANCH = {
  selector: "BinaryExpression > Literal[value='web']",
  message: 'dev/index.js hands in what a browser needs.',
};
const REQUIRE_LABEL = {
  selector:
    "JSXOpeningElement[name.name=/^(Touchable|Button|IconButton|Chip|Input)$/]:not(:has(> JSXAttribute[name.name='label'])):not(:has(> JSXSpreadAttribute))",
  message: 'A control needs a label.',
};

function restrictImports(...patterns) {
  return {
    'no-restricted-imports': ['error', { paths: [LUCIDE_BARREL], patterns: [DEV_IMPORTS, ...patterns] }],
  };
}

module.exports = defineConfig([
  globalIgnores([
    '**/dist/',
    '**/.expo/',
    'dev/.state/',
    'server/',
    'test-results/',
    'playwright-report/',
    'src/api/schema.d.ts',
  ]),
  expoConfig,
  {
    rules: {
      eqeqeq: 'error',
      'prefer-const': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      // Both parse every imported package, which takes minutes, and Metro reports the same faults.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['src/**'],
    rules: {
      ...restrictImports(),
      'no-restricted-syntax': ['error', NO_COLOR_LITERAL, NO_WEB_BRANCH, REQUIRE_LABEL],
    },
  },
  { files: ['src/theme/**'], rules: { 'no-restricted-syntax': ['error', NO_WEB_BRANCH] } },
  {
    files: ['src/{store,realtime,api,services,utils}/**'],
    rules: restrictImports({
      group: ['**/screens/**', '**/components/**'],
      message: 'Imports go from screens to the store, not back.',
    }),
  },
  { files: ['**/*.test.js', 'src/testing/**', 'benchmarks/**'], languageOptions: { globals: globals.jest } },
  {
    files: ['**/*.mjs', '**/*.config.js', 'plugins/**', 'benchmarks/**'],
    languageOptions: { globals: globals.node },
  },
  // Playwright names a fixture's callback `use`.
  { files: ['e2e/**'], rules: { 'react-hooks/rules-of-hooks': 'off' } },
]);
