module.exports = {
  // Types that name the parts of an exported signature are exported with it.
  ignoreExportsUsedInFile: {interface: true, type: true},
  workspaces: {
    '.': {
      entry: [
        '{.,wear}/index.js',
        '{dev,wear}/{babel,metro}.config.js',
        'dev/index.tsx',
        'scripts/benchmarks/{*.bench.{ts,tsx},jest.config.js}',
        'scripts/screenshots/scenarios/*.ts',
        'test/browser/global{Setup,Teardown}.js',
        '{src,wear,dev,test,scripts}/**/*.test.{ts,tsx}',
        // Loaded lazily by the route tables, as default exports.
        'src/scenes/*/index.tsx',
        // Imports resolve to the iOS adapter here; Metro picks this one on Android.
        'src/**/*.android.{ts,tsx}',
        // Read by React Native's codegen.
        '{src,wear}/**/Native*.ts',
      ],
      // Listed so that it is autolinked.
      ignoreDependencies: ['@react-native-healthkit/core'],
      project: ['{src,wear,dev,test,scripts}/**/*.{js,ts,tsx}'],
    },
    backend: {
      entry: ['public/join.js', '**/*.test.ts'],
      project: ['**/*.{js,ts}'],
      paths: {'test/*': ['../test/*'], '*': ['../src/*']},
      // The protocol in src/features/crewProtocol imports it.
      ignoreDependencies: ['@scure/base'],
    },
  },
};
