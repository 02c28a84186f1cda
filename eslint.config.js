const { readdirSync } = require('node:fs');

const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');

const LAYERS = ['app', 'pages', 'features', 'entities', 'shared'];
const TESTS = ['**/*.test.{ts,tsx}'];

const downwardOnly = LAYERS.slice(1).map((layer, index) => ({
  target: `./src/${layer}`,
  from: LAYERS.slice(0, index + 1).map((above) => `./src/${above}`),
  message: `Imports point down: ${LAYERS.join(' > ')}.`,
}));

const noSiblings = ['pages', 'features', 'entities'].flatMap((layer) =>
  readdirSync(`${__dirname}/src/${layer}`, { withFileTypes: true })
    .filter((entry) => entry.isDirectory())
    // The footprint updates all that derives from points in one transaction.
    .filter(({ name }) => `${layer}/${name}` !== 'entities/footprint')
    .map(({ name }) => ({
      target: `./src/${layer}/${name}`,
      from: `./src/${layer}`,
      except: [`./${name}`],
      message: 'Sibling slices do not import each other.',
    }))
);

module.exports = defineConfig([
  { ignores: ['dist', 'ios', 'android', '.expo', '.cache', 'test-results'] },
  expoConfig,
  {
    settings: {
      'import/resolver': { typescript: { project: './tsconfig.json' } },
    },
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'Identifier[name=/^((openDatabase|exec|run|getAll|getFirst|prepare)Sync|with(Exclusive)?Transaction(Sync|Async))$/]:not(ImportSpecifier > *)',
          message:
            "Use the database's queue: these calls break in the browser or roll back other work.",
        },
        {
          selector:
            'MemberExpression[property.name=/^to(Sorted|Reversed|Spliced)$/]',
          message: 'Hermes lacks this method.',
        },
        {
          selector:
            'ObjectExpression:has(> Property[key.name="title"][value.value=/^(Stop|Leave|Discard|Cancel|Quit|Finish)\\b.*\\?$/]):not(:has(> Property[key.name="dismissLabel"]))',
          message:
            'Give it a dismissLabel, such as "Keep going": here "Cancel" reads like yes.',
        },
        {
          selector:
            'JSXElement[openingElement.name.name!=/^(Text|[a-z]+)$/] > :matches(JSXText[value=/\\S/], JSXExpressionContainer[expression.type="Literal"])',
          message:
            'A phone cannot draw text outside Text, though a browser can.',
        },
      ],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...downwardOnly,
            ...noSiblings,
            { target: './src', from: './tools' },
          ],
        },
      ],
      '@typescript-eslint/explicit-module-boundary-types': 'error',
    },
  },
  {
    files: ['src/**/lib/**/*.ts'],
    ignores: TESTS,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^(react|expo|@expo|@react|@tanstack|zustand)',
              message: 'lib/ runs in plain Node.',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['*.js', 'tools/**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  { files: TESTS, rules: { 'import/no-named-as-default-member': 'off' } },
]);
