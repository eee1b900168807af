import {readConfiguration} from './configuration';

const REQUIRED_VARIABLES = {
  DATABASE_URL: 'postgresql://db.example/rallycall',
  MEDIA_DIRECTORY: '/srv/media',
};

test('blank variables take their defaults: loopback, and no trusted proxy', () => {
  expect(
    readConfiguration({...REQUIRED_VARIABLES, PORT: '', HOST: ' '}),
  ).toMatchObject({
    host: '127.0.0.1',
    port: 8080,
    trustedProxyCount: 0,
  });
});

test('fingerprints are split and normalized', () => {
  const [first, second] = ['ab', 'cd'].map(byte =>
    Array(32).fill(byte).join(':'),
  );
  const {appListing} = readConfiguration({
    ...REQUIRED_VARIABLES,
    ANDROID_CERTIFICATE_FINGERPRINTS: `${first}, ${second}`,
  });
  expect(appListing.androidCertificateFingerprints).toEqual([
    first.toUpperCase(),
    second.toUpperCase(),
  ]);
});

test.each([
  [
    'DATABASE_URL',
    'mysql://db.example/rallycall',
    'must be set to a URL such as',
  ],
  ['MEDIA_DIRECTORY', 'media', 'must be an absolute path'],
  ['PORT', '70000', 'must be an integer from 0 to 65535'],
  ['MAX_TOTAL_STORAGE_BYTES', '20GB', 'must be a positive integer'],
  ['APP_STORE_URL', 'http://store.example', 'must be an https:// URL'],
  ['ANDROID_CERTIFICATE_FINGERPRINTS', 'AB:CD', 'must be comma-separated'],
])('%s=%s is refused by name', (name, value, expectedMessage) => {
  expect(() =>
    readConfiguration({...REQUIRED_VARIABLES, [name]: value}),
  ).toThrow(`${name} ${expectedMessage}`);
});
