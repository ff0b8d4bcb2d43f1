const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

/** For each group of files, the modules under src/ that it may import. */
const ALLOWED_IMPORTS = {
  'index.tsx': ['platform', 'AppRoot'],
  'src/AppRoot.tsx': ['state'],
  'app/**': ['screens', 'state', 'ui', 'hooks'],
  'src/screens/**': ['components', 'ui', 'state', 'hooks', 'theme', 'data', 'lib'],
  'src/components/**': ['components', 'ui', 'state', 'hooks', 'theme', 'lib'],
  'src/ui/**': ['ui', 'hooks', 'theme', 'lib'],
  'src/state/**': ['storage', 'data', 'lib'],
  'src/hooks/**': ['theme', 'lib'],
  'src/theme.ts': ['lib'],
  'src/storage/**': ['lib'],
  'src/platform/**': [],
  'src/data/**': ['lib'],
  'src/lib/**': ['lib'],
};

/** Code that works in the browser preview and in Node, but fails or misbehaves on a phone. */
const PHONE_SYNTAX_RESTRICTIONS = [
  {
    selector:
      "MemberExpression[object.name='Intl'][property.name!=/^(NumberFormat|DateTimeFormat|Collator)$/]",
    message: 'Hermes implements only Intl.NumberFormat, Intl.DateTimeFormat and Intl.Collator.',
  },
  {
    selector:
      'MemberExpression[property.name=/^(formatToParts|formatRange|toSorted|groupBy|fromAsync)$/]',
    message: 'This method is not available in Hermes on both platforms.',
  },
  {
    selector: 'Property[key.name=/^(signDisplay|notation|roundingMode)$/]',
    message: 'Hermes on iOS does not support this Intl.NumberFormat option.',
  },
  { selector: "Literal[value='web']", message: 'Pass a stand-in from dev/index.tsx instead.' },
  {
    selector:
      "JSXOpeningElement[name.name='Pressable']:not(:has(JSXAttribute[name.name=/^(role|aria-hidden)$/]))",
    message: 'A Pressable needs a role for screen readers.',
  },
];

function createImportRule([files, allowedModules]) {
  const patterns = [
    {
      regex: `^@/(?!(${allowedModules.join('|')})(/|$))`,
      allowTypeImports: files === 'src/platform/**',
      message: `${files} may import only: ${allowedModules.join(', ') || 'interface types'}.`,
    },
    { regex: '^\\.\\./', message: 'Use the @/ alias outside the current directory.' },
    {
      regex: '^(lucide-react-native|@expo-google-fonts/[^/]+)$',
      allowTypeImports: true,
      message: 'The package root bundles every icon or font weight. Import one by its subpath.',
    },
  ];
  if (/^src\/(lib|storage|data)\//.test(files)) {
    patterns.push({ regex: '^(react|expo)', message: `${files} must not use React or Expo.` });
  }
  if (files !== 'src/platform/**') {
    patterns.push({
      regex: '^(expo-(sqlite|haptics|keep-awake|crypto|file-system|sharing)|react-native-pager)',
      message: 'Native modules are reached through Services. Add an adapter in src/platform.',
    });
  }
  return {
    files: [files],
    ignores: ['**/*.test.*'],
    rules: { '@typescript-eslint/no-restricted-imports': ['error', { patterns }] },
  };
}

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', 'coverage/', 'test-results/']),
  expoConfig,
  {
    rules: {
      curly: ['error', 'multi-line'],
      'no-empty': 'error',
      'no-nested-ternary': 'error',
      'import/order': [
        'error',
        {
          groups: [['builtin', 'external'], 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '@/**', group: 'internal' }],
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'always',
        },
      ],
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: ['**/*.test.*', 'test/**', 'e2e/**'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  { files: ['**/*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['src/**', 'app/**'],
    ignores: ['**/*.test.*'],
    rules: {
      'no-restricted-globals': [
        'error',
        'window',
        'document',
        'navigator',
        'localStorage',
        'fetch',
      ],
      'no-restricted-syntax': ['error', ...PHONE_SYNTAX_RESTRICTIONS],
    },
  },
  ...Object.entries(ALLOWED_IMPORTS).map(createImportRule),
  {
    files: ['dev/**'],
    rules: {
      'no-restricted-imports': ['error', { patterns: ['@/platform/*'] }],
      'react/no-unknown-property': ['error', { ignore: ['onScrollEnd'] }],
    },
  },
]);
