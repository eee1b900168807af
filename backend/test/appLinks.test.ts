import {startMemoryCrewServer} from 'test/crewServer';

import {setUpServer} from './support/contract';

const server = setUpServer(startMemoryCrewServer, {
  appListing: {
    appleTeamId: 'ABCDE12345',
    androidCertificateFingerprints: ['AB:CD'],
  },
});
const getFile = async name =>
  (await fetch(`${server.url}/.well-known/${name}`)).json();

test('the Apple file gives /join to the app', async () => {
  expect(
    (await getFile('apple-app-site-association')).applinks.details,
  ).toEqual([
    {appIDs: ['ABCDE12345.app.rallycall'], components: [{'/': '/join'}]},
  ]);
});

test('the Android file names the package and its certificates', async () => {
  expect(await getFile('assetlinks.json')).toMatchObject([
    {
      target: {
        package_name: 'app.rallycall',
        sha256_cert_fingerprints: ['AB:CD'],
      },
    },
  ]);
});
