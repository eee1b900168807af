const TOOLING_IMPORTS = {
  group: ['dev/', 'test/'],
  message: 'Product code must not import from dev/ or test/.',
};
const UI_LIBRARIES = ['react', 'react-native*', '@react-nav*/*', 'nativewind'];
const REDUX_LIBRARIES = ['@reduxjs/*', '*redux*'];
const UI_LAYERS = ['scenes', 'components', 'hooks'];
const DEVICE_ADAPTERS = ['services/deviceServices', 'services/*/device*'];
const TEST_FILES = ['*.test.ts', '*.test.tsx'];

/** Forbids `group` imports in `files`. A leading slash anchors a pattern to the import root. */
const restrictImports = (files, group) => ({
  files,
  excludedFiles: TEST_FILES,
  rules: {
    '@typescript-eslint/no-restricted-imports': [
      'error',
      {
        paths: [
          {
            name: 'lucide-react-native',
            allowTypeImports: true,
            message: 'Import each icon from lucide-react-native/icons/<name>.',
          },
          {name: 'date-fns', message: 'Import from date-fns/<function>.'},
        ],
        patterns: [
          TOOLING_IMPORTS,
          {
            group: ['../../*', ...group.map(pattern => `/${pattern}`)],
            message:
              'Dependencies point from scenes to data/redux to repositories and services to features, through rooted imports.',
          },
        ],
      },
    ],
  },
});

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['jest'],
  rules: {
    'react/react-in-jsx-scope': 'off',
    // Measured sizes and native-only properties have no class name.
    'react-native/no-inline-styles': 'off',
  },
  overrides: [
    {
      files: ['*.ts', '*.tsx'],
      rules: {'@typescript-eslint/no-explicit-any': 'error'},
    },
    {
      files: ['src/**/*.ts?(x)', 'wear/**/*.ts?(x)', 'backend/src/**/*.ts'],
      excludedFiles: [...TEST_FILES, 'src/theme/**'],
      rules: {
        'no-restricted-syntax': [
          'error',
          {
            selector: 'Literal[value=/^(#[0-9a-f]{3,8}|rgba?\\(.*)$/i]',
            message: 'Define colours in src/theme/tokens.ts.',
          },
        ],
      },
    },
    restrictImports(['src/**', 'wear/**/*.ts?(x)'], []),
    restrictImports(
      ['src/scenes/**'],
      ['repositories', 'data/sqlite', ...DEVICE_ADAPTERS],
    ),
    restrictImports(
      ['src/components/**', 'src/hooks/**'],
      ['scenes', 'repositories', 'data/sqlite', ...DEVICE_ADAPTERS],
    ),
    restrictImports(['src/data/**'], [...UI_LAYERS, ...DEVICE_ADAPTERS]),
    restrictImports(
      ['src/repositories/**'],
      [...UI_LAYERS, ...UI_LIBRARIES, ...DEVICE_ADAPTERS, 'data/redux'],
    ),
    restrictImports(
      ['src/services/**'],
      [...UI_LAYERS, 'data/redux', 'repositories'],
    ),
    restrictImports(
      ['src/features/**'],
      [
        ...UI_LAYERS,
        ...UI_LIBRARIES,
        ...REDUX_LIBRARIES,
        'data',
        'repositories',
        'services',
        'i18n',
        'theme',
        'axios',
        'node:*',
      ],
    ),
    {
      files: ['backend/src/**'],
      excludedFiles: TEST_FILES,
      rules: {
        'no-restricted-imports': ['error', {patterns: [TOOLING_IMPORTS]}],
      },
    },
    {
      files: [...TEST_FILES, 'test/**', '*.bench.tsx'],
      env: {jest: true, node: true},
      rules: {'jest/no-focused-tests': 'error'},
    },
  ],
};
