import { defineConfig, globalIgnores } from 'eslint/config';
import expoConfig from 'eslint-config-expo/flat.js';
import i18next from 'eslint-plugin-i18next';
import typescriptEslint from 'typescript-eslint';

const SOURCE_FILES = ['{common,backend,frontend,dev}/**/*.{ts,tsx}'];
const SHIPPED_FILES = ['{common,backend,frontend}/**/*.{ts,tsx}'];

const NO_DEV_IMPORTS = {
  group: ['@carrel/dev', '@carrel/tests', '**/dev/**', '**/tests/**'],
  message: 'Shipped code must not import from dev/ or tests/.',
};
const NO_IO_IMPORTS = {
  regex: '^(firebase(/|$)|axios$|@react-native-async-storage/|expo-secure-store$)',
  message: 'Only src/services may access Firebase, axios or storage.',
};
const NO_RAW_CONTROLS = {
  name: 'react-native',
  importNames: ['Alert', 'Button', 'Pressable', 'Text', 'TouchableHighlight', 'TouchableOpacity'],
  message: 'Use AppPressable, AppText or Dialog, which enforce roles, labels and the theme.',
};

function restrictImports(patterns, paths = []) {
  return { 'no-restricted-imports': ['error', { patterns: [NO_DEV_IMPORTS, ...patterns], paths }] };
}

function forbidLayers(...directories) {
  return {
    regex: `^\\.\\./(\\.\\./)*(${directories.join('|')})/`,
    allowTypeImports: true,
    message: `This layer must not import from ${directories.join(', ')}.`,
  };
}

export default defineConfig(
  globalIgnores(['**/{dist,generated,.expo,.local,test-results}/', 'backend/build/']),
  expoConfig,
  {
    settings: { react: { version: '19.2' } },
    rules: {
      eqeqeq: 'error',
      // The TypeScript compiler and the bundlers already resolve every import.
      'import/default': 'off',
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    files: ['tests/**/*.{ts,tsx}'],
    extends: [typescriptEslint.configs.recommended],
  },
  {
    files: SOURCE_FILES,
    extends: [typescriptEslint.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
    rules: { '@typescript-eslint/no-non-null-assertion': 'error' },
  },
  {
    files: ['{backend,tests}/**', 'dev/**'],
    ignores: ['dev/app/**', 'dev/index.ts'],
    // These rules describe how Metro inlines variables; Node reads process.env at run time.
    rules: { 'expo/no-dynamic-env-var': 'off', 'expo/no-env-var-destructuring': 'off' },
  },
  {
    files: SHIPPED_FILES,
    rules: {
      ...restrictImports([]),
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Identifier[name=/^(__DEV__|NODE_ENV|FUNCTIONS_EMULATOR)$/]',
          message: 'Shipped code must not branch on its environment; inject an adapter instead.',
        },
      ],
    },
  },
  {
    files: ['common/src/**'],
    rules: restrictImports([
      { regex: '^(node:|firebase|react|expo|@carrel/)', message: 'common/ must not perform I/O.' },
    ]),
  },
  // logError is the backend's only log call, because it omits personal data.
  { files: ['backend/src/**'], rules: { 'no-console': 'error' } },
  { files: ['backend/src/models/**'], rules: restrictImports([forbidLayers('routes', 'tasks')]) },
  {
    files: ['frontend/src/**'],
    ignores: ['frontend/src/types/*.d.ts'],
    rules: restrictImports([NO_IO_IMPORTS], [NO_RAW_CONTROLS]),
  },
  {
    files: ['frontend/src/{components,contexts,hooks,utils}/**'],
    rules: restrictImports([NO_IO_IMPORTS, forbidLayers('screens')], [NO_RAW_CONTROLS]),
  },
  {
    files: ['frontend/src/components/{AppPressable,AppText}.tsx'],
    rules: restrictImports([NO_IO_IMPORTS]),
  },
  {
    files: ['frontend/src/services/**'],
    rules: restrictImports([forbidLayers('screens', 'components', 'contexts', 'navigation')]),
  },
  {
    files: ['frontend/src/**/*.tsx', 'dev/app/**/*.tsx'],
    plugins: { i18next },
    rules: {
      'i18next/no-literal-string': [
        'error',
        {
          mode: 'jsx-only',
          'jsx-attributes': {
            include: ['.*[lL]abel', '.*[hH]int', 'title', 'message', 'caption', 'placeholder'],
          },
          callees: { exclude: ['.*'] },
        },
      ],
    },
  },
);
