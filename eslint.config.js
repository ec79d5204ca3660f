import js from '@eslint/js';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import { importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const SOURCE = ['{domain,server,app}/src/**/*.{ts,tsx}', 'app/index.ts'];
const TESTS = ['**/*.test.{ts,tsx}'];

/** Folders from the top down. One may import those after it and none before it. */
const APP_LAYERS = 'routes pages components navigation theme services sync redux api device locales'.split(
  ' ',
);
const SERVER_AREAS =
  'people standards planning audits actions attachments surveyor insights history dashboard ' +
  'documents training complaints maintenance reports';
const SERVER_LAYERS = ['cli', 'http', SERVER_AREAS, 'records', 'db files'];

function downwardsOnly(root, layers) {
  const paths = (layer) => layer.split(' ').map((folder) => `${root}/${folder}`);
  return layers.slice(1).map((layer, above) => ({
    target: paths(layer),
    from: layers.slice(0, above + 1).flatMap(paths),
  }));
}

const MISSING_ON_HERMES = [
  ...['RelativeTimeFormat', 'ListFormat', 'Segmenter', 'supportedValuesOf'].map((property) => ({
    object: 'Intl',
    property,
  })),
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { property: 'toSorted' },
].map((use) => ({ ...use, message: 'Hermes lacks this.' }));

/** Prettier writes `{' '}` for a space between tags. A browser lets it pass. */
const LOOSE_TEXT = {
  selector: 'JSXElement:not([openingElement.name.name=/Text$/]) > JSXExpressionContainer > Literal',
  message: 'A device draws text only within a Text.',
};

export default defineConfig(
  { ignores: ['**/dist/', '**/.expo/', '**/.cache/', 'test-results/', 'app/{android,ios}/'] },
  js.configs.recommended,
  typescript.configs.recommended,
  { languageOptions: { globals: globals.node } },
  { files: ['**/*.cjs', 'app/*.js'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  {
    files: SOURCE,
    ignores: TESTS,
    extends: [typescript.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname } },
    plugins: { 'import-x': importX },
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/resolver-next': [createTypeScriptImportResolver({ project: 'tsconfig.base.json' })],
    },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      eqeqeq: ['error', 'always', { null: 'ignore' }],
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-restricted-paths': [
        'error',
        {
          basePath: import.meta.dirname,
          zones: [
            { target: 'domain', from: ['server', 'app'] },
            { target: 'server', from: 'app' },
            { target: 'app', from: 'server' },
            ...downwardsOnly('app/src', APP_LAYERS),
            ...downwardsOnly('server/src', SERVER_LAYERS),
          ],
        },
      ],
    },
  },
  {
    files: ['{domain,app}/src/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-properties': ['error', ...MISSING_ON_HERMES],
      'no-restricted-globals': ['error', { name: 'crypto', message: 'Hermes lacks this. Use expo-crypto.' }],
    },
  },
  {
    files: ['app/src/**'],
    plugins: { 'react-hooks': reactHooks },
    rules: {
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
      'no-restricted-syntax': ['error', LOOSE_TEXT],
    },
  },
);
