import {execFileSync} from 'node:child_process';

import {resolvePath} from './files';
import {compareLists} from './lists';

type Platform = 'ios' | 'android';
type CliConfiguration = {
  dependencies: Record<string, {platforms: Record<Platform, object | null>}>;
};

/** A new native library needs an entry here, after its set-up is added to both projects. */
const COMMON_LIBRARIES = [
  '@dr.pogodin/react-native-fs',
  '@mhpdev/react-native-speech',
  '@op-engineering/op-sqlite',
  '@react-native-async-storage/async-storage',
  '@react-native-camera-roll/camera-roll',
  '@react-native-community/geolocation',
  '@react-native-community/netinfo',
  '@react-native-documents/picker',
  '@sayem314/react-native-keep-awake',
  'react-native-cloud-storage',
  'react-native-gesture-handler',
  'react-native-get-random-values',
  'react-native-haptic-feedback',
  'react-native-iap',
  'react-native-image-picker',
  'react-native-keychain',
  'react-native-linear-gradient',
  'react-native-localize',
  'react-native-nitro-modules',
  'react-native-notify-kit',
  'react-native-permissions',
  'react-native-reanimated',
  'react-native-safe-area-context',
  'react-native-screens',
  'react-native-share',
  'react-native-svg',
  'react-native-tcp-socket',
  'react-native-view-shot',
  'react-native-worklets',
];

const IOS_LIBRARIES = [
  '@kingstinct/react-native-healthkit',
  '@react-native-healthkit/core',
  'react-native-maps',
  'react-native-watch-connectivity',
];

const ANDROID_LIBRARIES = [
  '@maplibre/maplibre-react-native',
  '@react-native-google-signin/google-signin',
  'react-native-health-connect',
];

function readConfiguration(directory: string): CliConfiguration {
  const cliPath = resolvePath('node_modules/react-native/cli.js');
  return JSON.parse(
    execFileSync(process.execPath, [cliPath, 'config'], {
      cwd: resolvePath(directory),
      encoding: 'utf8',
    }),
  );
}

function listLinkedLibraries(
  {dependencies}: CliConfiguration,
  platform: Platform,
): string[] {
  return Object.keys(dependencies).filter(
    name => dependencies[name].platforms[platform],
  );
}

export function checkAutolinking(): string[] {
  const phone = readConfiguration('.');
  const wear = readConfiguration('wear');
  return [
    ...compareLists('iOS', listLinkedLibraries(phone, 'ios'), [
      ...COMMON_LIBRARIES,
      ...IOS_LIBRARIES,
    ]),
    ...compareLists('Android', listLinkedLibraries(phone, 'android'), [
      ...COMMON_LIBRARIES,
      ...ANDROID_LIBRARIES,
    ]),
    ...compareLists('Wear OS', listLinkedLibraries(wear, 'android'), []),
  ];
}
