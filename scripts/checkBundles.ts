/** Builds each release bundle, compiles it to Hermes bytecode, and checks its contents. */
import assert from 'node:assert/strict';
import {execFileSync} from 'node:child_process';
import {mkdirSync, readFileSync, statSync} from 'node:fs';
import path from 'node:path';

import {
  listClassNames,
  listSupportedClassNames,
} from './bundleChecks/classNames';

const OUTPUT_DIRECTORY = path.resolve('.output/bundles');
const HERMESC_DIRECTORY =
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin';
const HERMESC_PATH = `node_modules/hermes-compiler/hermesc/${HERMESC_DIRECTORY}/hermesc`;

type Target = {
  name: string;
  platform: string;
  entryFile: string;
  configFile: string;
  hasNativeWind: boolean;
};

const PHONE = {
  entryFile: 'index.js',
  configFile: 'metro.config.js',
  hasNativeWind: true,
};

// In sequence: parallel builds share NativeWind's cache and can lose their styles.
const TARGETS: Target[] = [
  {name: 'ios', platform: 'ios', ...PHONE},
  {name: 'android', platform: 'android', ...PHONE},
  {
    name: 'wear',
    platform: 'android',
    entryFile: 'wear/index.js',
    configFile: 'wear/metro.config.js',
    hasNativeWind: false,
  },
];

function buildBundle(target: Target, bundlePath: string): void {
  const options = {
    platform: target.platform,
    dev: 'false',
    minify: 'false',
    config: path.resolve(target.configFile),
    'entry-file': path.resolve(target.entryFile),
    'bundle-output': bundlePath,
    'sourcemap-output': `${bundlePath}.map`,
  };
  const flags = Object.entries(options).flatMap(([name, value]) => [
    `--${name}`,
    value,
  ]);
  execFileSync('npx', ['react-native', 'bundle', ...flags], {
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

function listSourcePaths(bundlePath: string): string[] {
  const {sources}: {sources: string[]} = JSON.parse(
    readFileSync(`${bundlePath}.map`, 'utf8'),
  );
  return sources.map(source => path.relative('.', source));
}

/** The preview applies any class that a browser knows, so only this check finds one that a phone ignores. */
function checkClassNames(bundlePath: string, sourcePaths: string[]): void {
  const supportedNames = new Set(
    listSupportedClassNames(readFileSync(bundlePath, 'utf8')),
  );
  assert.ok(supportedNames.size > 0, `${bundlePath} holds no styles`);
  const unsupportedUses = sourcePaths
    .filter(sourcePath => /^src\/.*\.tsx?$/.test(sourcePath))
    .flatMap(sourcePath =>
      listClassNames(readFileSync(sourcePath, 'utf8'))
        .filter(className => !supportedNames.has(className))
        .map(className => `${sourcePath}: ${className}`),
    );
  assert.ok(
    unsupportedUses.length === 0,
    `${bundlePath} has no complete rule for:\n${unsupportedUses.join('\n')}`,
  );
}

function checkBundle(target: Target): void {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${target.name}.js`);
  buildBundle(target, bundlePath);

  const sourcePaths = listSourcePaths(bundlePath);
  assert.ok(
    sourcePaths.includes(target.entryFile),
    `The ${target.name} source map lacks ${target.entryFile}`,
  );
  assert.deepEqual(
    sourcePaths.filter(sourcePath =>
      /^(dev|test)\/|^node_modules\/react-native-web\//.test(sourcePath),
    ),
    [],
    `The ${target.name} bundle holds preview or test code`,
  );
  if (target.hasNativeWind) {
    checkClassNames(bundlePath, sourcePaths);
  }

  const bytecodePath = `${bundlePath}.hbc`;
  execFileSync(
    HERMESC_PATH,
    ['-O', '-w', '-emit-binary', '-out', bytecodePath, bundlePath],
    {stdio: 'inherit'},
  );
  const megabytes = (statSync(bytecodePath).size / 1e6).toFixed(2);
  console.log(
    `${target.name}: ${sourcePaths.length} modules, ${megabytes} MB of bytecode`,
  );
}

const names = process.argv.slice(2);
mkdirSync(OUTPUT_DIRECTORY, {recursive: true});
TARGETS.filter(({name}) => names.length === 0 || names.includes(name)).forEach(
  checkBundle,
);
