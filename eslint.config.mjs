import js from '@eslint/js';
import { defineConfig } from 'eslint/config';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const LEAVES = ['constants', 'locales', 'utils'];

/** What each shipped folder may import besides itself. `dev/` and `test/` may import anything but `app/`. */
const MAY_IMPORT = {
  app: ['components', 'hooks', 'contexts', 'domain', ...LEAVES],
  components: ['hooks', 'contexts', 'domain', ...LEAVES],
  hooks: ['contexts', 'services', 'domain', 'engine', ...LEAVES],
  contexts: ['services', 'integrations', ...LEAVES],
  services: ['integrations', 'domain', ...LEAVES],
  integrations: ['domain', ...LEAVES],
  server: ['engine', 'domain', ...LEAVES],
  engine: ['domain'],
  domain: ['utils'],
  constants: [],
  locales: [],
  utils: [],
};
const PURE = ['engine', 'domain', ...LEAVES];
const TESTS = ['**/*.test.{ts,tsx}', 'test/**'];

function layerRule(layer) {
  const isLeaf = LEAVES.includes(layer);
  const closed = Object.keys(MAY_IMPORT).filter(
    (other) => other !== layer && !MAY_IMPORT[layer].includes(other),
  );
  const patterns = [
    { regex: '^@/(app|dev|test)(/|$)', message: 'Shipped code never imports app/, dev/ or test/.' },
    {
      regex: `^@/(${closed.join('|')})(/|$)`,
      allowTypeImports: isLeaf,
      message: `${layer}/ may import ${isLeaf ? 'types only' : MAY_IMPORT[layer].join(', ')}.`,
    },
    { regex: '(^|/)\\.\\.(/|$)', message: 'Reach other folders through @/.' },
    { regex: '^@/domain/[^/]+/', message: 'Enter a domain area through its index.' },
  ];
  if (layer !== 'server') {
    patterns.push({ regex: '^(node:|firebase-(admin|functions))', message: 'This code runs on phones.' });
  }
  if (PURE.includes(layer)) {
    patterns.push({
      regex: '^(react|expo|@expo|@react|firebase)',
      allowTypeImports: isLeaf,
      message: `${layer}/ is free of I/O and React.`,
    });
  }
  return {
    files: [`${layer}/**/*.{ts,tsx}`],
    ignores: TESTS,
    rules: { '@typescript-eslint/no-restricted-imports': ['error', { patterns }] },
  };
}

const HERMES = 'Hermes, the engine on phones, lacks this or gets it wrong.';
const hermesRules = {
  'no-restricted-properties': [
    'error',
    ...['toSorted', 'formatToParts', 'symmetricDifference', 'isSubsetOf'].map((property) => ({
      property,
      message: HERMES,
    })),
    ...[
      ['Object', 'groupBy'],
      ['Map', 'groupBy'],
      ['Promise', 'withResolvers'],
      ['Intl', 'RelativeTimeFormat'],
      ['Intl', 'PluralRules'],
      ['crypto', 'randomUUID'],
    ].map(([object, property]) => ({ object, property, message: HERMES })),
  ],
  'no-restricted-syntax': [
    'error',
    ...[
      'Property[key.name=/^(notation|signDisplay)$/]',
      'ImportDeclaration[source.value="dayjs/plugin/timezone"]',
      'CallExpression[callee.property.name=/^(union|intersection|difference)$/][callee.object.name!="z"]',
      'MemberExpression[property.name=/^(map|filter|find|some|every|reduce|toArray)$/] > CallExpression.object[arguments.length=0][callee.property.name=/^(keys|values|entries)$/]',
    ].map((selector) => ({ selector, message: HERMES })),
  ],
};

export default defineConfig(
  { ignores: ['**/dist/', '.cache/', '.expo/', 'test-results/', 'playwright-report/', 'expo-env.d.ts'] },
  js.configs.recommended,
  tseslint.configs.recommended,
  {
    languageOptions: { globals: globals.node },
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
      '@typescript-eslint/no-require-imports': ['error', { allow: ['^@/assets/'] }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      // A style sheet's type is the sheet itself.
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        { allowExpressions: true, allowedNames: ['makeStyles'] },
      ],
    },
  },
  {
    files: ['**/*.tsx', '{hooks,components,contexts}/**/*.ts'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  ...Object.keys(MAY_IMPORT).map(layerRule),
  {
    files: Object.keys(MAY_IMPORT).map((layer) => `${layer}/**/*.{ts,tsx}`),
    ignores: [...TESTS, 'server/**'],
    rules: hermesRules,
  },
  { files: ['**/*.{js,cjs}', 'test/native/**'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  { files: ['test/native/**'], languageOptions: { globals: globals.jest } },
);
