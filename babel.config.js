const path = require('path');

module.exports = {
  presets: ['module:@react-native/babel-preset', 'nativewind/babel'],
  plugins: [
    // zod 4 uses `export * as`.
    '@babel/plugin-transform-export-namespace-from',
  ],
  overrides: [
    {
      // Rooted imports apply to this project only, never to a dependency's imports.
      exclude: /node_modules/,
      plugins: [
        [
          'module-resolver',
          {
            root: [path.join(__dirname, 'src')],
            alias: {'^test/(.+)': path.join(__dirname, 'test', '\\1')},
            extensions: ['.ts', '.tsx', '.ios.ts', '.ios.tsx', '.json'],
            stripExtensions: ['.ios.ts', '.ios.tsx', '.ts', '.tsx'],
          },
        ],
      ],
    },
    {
      // A phone has no environment, so build settings are inlined.
      test: path.join(__dirname, 'src', 'configuration'),
      plugins: [
        [
          'transform-inline-environment-variables',
          {include: ['RALLYCALL_SERVER_URL']},
        ],
      ],
    },
  ],
};
