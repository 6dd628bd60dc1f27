import eslint from '@eslint/js';
import perfectionist from 'eslint-plugin-perfectionist';
import reactHooks from 'eslint-plugin-react-hooks';
import unicorn from 'eslint-plugin-unicorn';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const HERMES_MESSAGE = 'Hermes does not implement this on every platform.';

const NATIVE_LIBRARIES = [
  '@dr.pogodin/react-native-fs',
  '@react-native-async-storage/*',
  '@react-native-clipboard/*',
  '@react-native-community/*',
  '@react-native-documents/*',
  'react-native-keychain',
  'react-native-localize',
  'react-native-maps',
  'react-native-permissions',
  'react-native-share',
  'react-native-sse',
];

const SOURCE_IMPORT_BANS = [
  {
    message: 'src/ must not depend on development or test code.',
    regex: String.raw`^(\.\./)+(dev|e2e|test)/|^react-(dom|native-web)`,
  },
  {
    allowTypeImports: true,
    message: 'Import lucide-react-native/icons/NAME: the barrel adds 2.3 MB.',
    regex: '^lucide-react-native$',
  },
];

const NATIVE_IMPORT_BAN = {
  group: [...NATIVE_LIBRARIES, '@/platform/native', '@/platform/native/*'],
  message: 'Reach native libraries through usePlatformServices.',
};

function restrictImports(...patterns) {
  return {
    '@typescript-eslint/no-restricted-imports': [
      'error',
      { patterns: [...SOURCE_IMPORT_BANS, ...patterns] },
    ],
  };
}

function restrictLayers(directory, forbiddenLayers) {
  return {
    files: [`src/${directory}/**`],
    ignores: ['**/*.test.*'],
    rules: restrictImports(NATIVE_IMPORT_BAN, {
      allowTypeImports: true,
      message: 'Imports point one way: screens, then hooks, then data.',
      regex: `^@/(${forbiddenLayers.join('|')})(/|$)`,
    }),
  };
}

export default defineConfig(
  globalIgnores([
    'android',
    'build',
    'ios',
    'server',
    'src/data/schema.d.ts',
    'vendor',
  ]),
  eslint.configs.recommended,
  unicorn.configs.unopinionated,
  {
    plugins: { perfectionist },
    rules: {
      curly: 'error',
      eqeqeq: ['error', 'smart'],
      'object-shorthand': 'error',
      'perfectionist/sort-exports': 'error',
      'perfectionist/sort-interfaces': 'error',
      'perfectionist/sort-jsx-props': 'error',
      'perfectionist/sort-named-exports': 'error',
      'perfectionist/sort-object-types': 'error',
      // These rules ask for APIs that Hermes lacks.
      'unicorn/no-array-reverse': 'off',
      'unicorn/no-array-sort': 'off',
      'unicorn/prefer-structured-clone': 'off',
      'unicorn/prefer-top-level-await': 'off',
      // Its fix turns a comparison of date strings into NaN.
      'unicorn/prefer-math-min-max': 'off',
      // Prettier owns the case of number literals.
      'unicorn/number-literal-case': 'off',
      // TypeScript requires an explicit undefined in arguments and returns.
      'unicorn/no-useless-undefined': 'off',
    },
    settings: {
      perfectionist: { partitionByComment: true, type: 'natural' },
    },
  },
  {
    files: ['**/*.{js,mjs}'],
    languageOptions: {
      globals: {
        __dirname: 'readonly',
        module: 'writable',
        process: 'readonly',
        require: 'readonly',
      },
    },
    rules: { 'unicorn/prefer-module': 'off' },
  },
  {
    extends: [typescript.configs.strictTypeChecked],
    files: ['**/*.{mts,ts,tsx}'],
    languageOptions: {
      parserOptions: {
        projectService: true,
        tsconfigRootDir: import.meta.dirname,
      },
    },
    rules: {
      '@typescript-eslint/consistent-type-imports': [
        'error',
        { fixStyle: 'inline-type-imports' },
      ],
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        { allowExpressions: true },
      ],
      '@typescript-eslint/no-confusing-void-expression': [
        'error',
        { ignoreArrowShorthand: true },
      ],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
      '@typescript-eslint/restrict-template-expressions': [
        'error',
        { allowNumber: true },
      ],
      // The package is CommonJS, so scripts and tests use __dirname.
      'unicorn/prefer-module': 'off',
    },
  },
  {
    files: ['{dev,src}/**'],
    plugins: { 'react-hooks': reactHooks },
    rules: {
      'react-hooks/exhaustive-deps': 'error',
      'react-hooks/rules-of-hooks': 'error',
    },
  },
  {
    files: ['src/**'],
    ignores: ['**/*.test.*'],
    rules: {
      ...restrictImports(NATIVE_IMPORT_BAN),
      'no-console': 'error',
      'no-restricted-globals': [
        'error',
        { message: HERMES_MESSAGE, name: 'structuredClone' },
        ...['Buffer', 'document', 'localStorage', 'location', 'window'].map(
          (name) => ({ message: 'A phone has no such global.', name }),
        ),
      ],
      'no-restricted-properties': [
        'error',
        ...[
          { object: 'Intl', property: 'DisplayNames' },
          { object: 'Intl', property: 'ListFormat' },
          { object: 'Intl', property: 'PluralRules' },
          { object: 'Intl', property: 'RelativeTimeFormat' },
          { object: 'Intl', property: 'supportedValuesOf' },
          { object: 'Map', property: 'groupBy' },
          { object: 'Object', property: 'groupBy' },
          { property: 'formatToParts' },
          { property: 'toHuman' },
          { property: 'toRelative' },
          { property: 'toRelativeCalendar' },
          { property: 'toSorted' },
        ].map((ban) => ({ ...ban, message: HERMES_MESSAGE })),
      ],
      'no-restricted-syntax': [
        'error',
        {
          message: HERMES_MESSAGE,
          selector: 'Property[key.name=/^(notation|signDisplay)$/]',
        },
        {
          message: 'A phone renders text only inside AppText.',
          selector: String.raw`:matches(JSXFragment, JSXElement[openingElement.name.name!=/Text$/]) > :matches(JSXText[value=/\S|^ +$/], JSXExpressionContainer[expression.type=/Literal$/][expression.raw!="null"])`,
        },
        {
          message: 'src/ has no code for the browser preview.',
          selector:
            'BinaryExpression[left.property.name="OS"][right.value="web"]',
        },
      ],
    },
  },
  restrictLayers('components', ['data', 'hooks', 'screens', 'store']),
  restrictLayers('data', ['components', 'hooks', 'navigation', 'screens']),
  restrictLayers('hooks', ['screens']),
  restrictLayers('store', ['components', 'hooks', 'navigation', 'screens']),
  restrictLayers('utils', ['hooks', 'navigation', 'screens', 'store']),
  {
    files: ['src/platform/native/**'],
    ignores: ['**/*.test.*'],
    rules: restrictImports(),
  },
  {
    files: ['**/*.test.*', '{e2e,test}/**'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': 'off',
      '@typescript-eslint/unbound-method': 'off',
    },
  },
);
