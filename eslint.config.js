import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const zone = (target, from, message) => ({ target, from, message });
const inApp = (...folders) => folders.map((folder) => `app/src/${folder}`);

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', 'app/android', 'app/ios']),
  expo,
  {
    settings: {
      react: { version: '19.2' },
      'import/resolver': {
        typescript: { project: ['*/tsconfig.json'], noWarnOnMultipleProjects: true },
      },
    },
    rules: {
      // The compiler checks these, and far faster. So does oxlint for import cycles.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-restricted-paths': [
        'error',
        {
          basePath: import.meta.dirname,
          zones: [
            zone('core', ['app', 'server'], 'Imports run app → core ← server.'),
            zone('app', 'server', 'Imports run app → core ← server.'),
            zone('server', 'app', 'Imports run app → core ← server.'),
            zone(
              inApp('api', 'data', 'platform', 'redux', 'styles'),
              inApp('screens', 'components', 'navigation', 'hooks'),
              'Data runs screen → query hook → Api or cache.'
            ),
            zone(inApp('components', 'hooks'), inApp('screens'), 'Screens come last.'),
          ],
        },
      ],
    },
  },
  {
    files: ['{core,server,app}/src/**/*.{ts,tsx}'],
    extends: [typescript.configs.strictTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/no-confusing-void-expression': 'off',
      '@typescript-eslint/no-misused-spread': 'off',
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
    },
  },
  {
    files: ['core/src/**'],
    rules: { 'import/no-nodejs-modules': 'error' },
  },
  {
    files: ['app/src/{screens,components,navigation}/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'JSXElement[openingElement.name.name=/(View|Box|Row|Highlight|Tappable|Pressable|Card|Screen|Sheet|Dialog)$/] > :matches(JSXText[value=/\\S/], JSXExpressionContainer[expression.type=/^(Template)?Literal$/])',
          message: 'A phone refuses text that stands outside a <Text>, though a browser draws it.',
        },
      ],
      'no-restricted-imports': [
        'error',
        { name: 'axios', message: 'A screen reads through a query hook.' },
        { name: 'expo-sqlite', message: 'A screen reads through a query hook.' },
        {
          name: 'react-native',
          importNames: ['Platform', 'Alert'],
          message: 'What differs by platform lives in platform/, and a question is a <Dialog>.',
        },
      ],
    },
  },
  {
    files: ['**/*.{js,mjs,cjs}'],
    languageOptions: { globals: { __dirname: 'readonly', Buffer: 'readonly' } },
  }
);
