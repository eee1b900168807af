import {get, set} from 'idb-keyval';

import type {AppServices} from 'services';
import type {Files} from 'services/files';
import {createFakeSyncStore, type FakeCloud} from 'test/fakes/fakeSyncStore';

import {chooseFile, downloadFile} from './browserMedia';
import type {StandInContext} from './context';

const SLOW_REQUEST_MS = 2500;

/** A `stalled` cloud lists its files, and delivers none until the state changes. */
const CLOUD_STATES = [
  'signedIn',
  'signedOut',
  'full',
  'slow',
  'stalled',
] as const;

function delayRequest(): Promise<void> {
  return new Promise(resolve => setTimeout(resolve, SLOW_REQUEST_MS));
}

const browserFiles: Files = {
  async saveFile({name, mimeType, text}) {
    downloadFile(URL.createObjectURL(new Blob([text], {type: mimeType})), name);
    return true;
  },
  async pickFile(maxByteCount) {
    const file = await chooseFile('');
    if (!file) {
      return {type: 'cancelled'};
    }
    return file.size > maxByteCount
      ? {type: 'tooLarge'}
      : {type: 'text', text: await file.text()};
  },
};

/** Each account's files stay in this browser profile. Exporting and importing them connects two profiles. */
export function createSyncStandIns({
  controls,
  device,
}: StandInContext): Pick<AppServices, 'syncStore' | 'files'> {
  const syncStore = createFakeSyncStore();
  let cloudState: (typeof CLOUD_STATES)[number] = 'signedIn';
  let storageKey = '';
  const loadCloud = async (): Promise<FakeCloud> =>
    (await get<FakeCloud>(storageKey)) ?? new Map();

  function getFailure(): typeof syncStore.failure {
    if (cloudState !== 'signedOut' && !device.networkState.isOnline()) {
      return 'offline';
    }
    return cloudState === 'signedOut' || cloudState === 'full'
      ? cloudState
      : null;
  }

  syncStore.beforeRequest = async ({operation}) => {
    if (cloudState === 'slow') {
      await delayRequest();
    }
    while (cloudState === 'stalled' && operation === 'read') {
      await delayRequest();
    }
    syncStore.failure = getFailure();
    syncStore.cloud = await loadCloud();
  };
  syncStore.afterRequest = async ({operation}) => {
    if (operation === 'write' || operation === 'delete') {
      await set(storageKey, syncStore.cloud);
    }
  };
  syncStore.signIn = async () => controls.setChoice('cloud', 'signedIn');

  controls.addChoice('cloud', 'Cloud', CLOUD_STATES, state => {
    cloudState = state;
  });
  controls.addChoice(
    'cloudProvider',
    'Cloud provider',
    ['icloud', 'googleDrive'],
    provider => {
      syncStore.provider = provider;
    },
  );
  controls.addChoice(
    'cloudAccount',
    'Cloud account',
    ['first', 'second'],
    account => {
      storageKey = `cloud.${account}`;
    },
  );
  controls.addAction('exportCloud', 'Cloud: export its files', async () =>
    browserFiles.saveFile({
      name: 'cloud.json',
      mimeType: 'application/json',
      text: JSON.stringify(Object.fromEntries(await loadCloud())),
    }),
  );
  controls.addAction('importCloud', 'Cloud: replace its files', async () => {
    const file = await chooseFile('application/json');
    if (file) {
      const files: Record<string, string> = JSON.parse(await file.text());
      await set(storageKey, new Map(Object.entries(files)));
    }
  });

  return {syncStore, files: browserFiles};
}
