import {GoogleSignin} from '@react-native-google-signin/google-signin';
import {Platform} from 'react-native';

import {createDeviceSyncStore} from './deviceSyncStore.android';

jest.mock('@dr.pogodin/react-native-fs', () => ({}));
jest.mock('@react-native-google-signin/google-signin', () => ({
  GoogleSignin: {
    configure: jest.fn(),
    hasPreviousSignIn: jest.fn(),
    signInSilently: jest.fn(),
    getTokens: jest.fn(),
    clearCachedAccessToken: jest.fn(),
  },
}));

// The storage library's own Drive client runs, against these replies of the Drive API.
const FILE_LIST = {files: [{id: 'id-1', name: 'a.json'}]};
const EXPIRED = {error: {code: 401, status: 'UNAUTHENTICATED'}};
const QUOTA = {error: {code: 403, errors: [{reason: 'storageQuotaExceeded'}]}};

let store, fetchMock;

function queueReplies(...bodies) {
  for (const body of bodies) {
    fetchMock.mockResolvedValueOnce(
      new Response(typeof body === 'string' ? body : JSON.stringify(body), {
        status: body.error?.code ?? 200,
      }),
    );
  }
}

async function startSync() {
  queueReplies(FILE_LIST);
  await store.listFiles();
}

beforeEach(() => {
  jest.replaceProperty(Platform, 'OS', 'android');
  // The client never clears the timeout of its last request.
  jest.useFakeTimers({doNotFake: ['nextTick', 'queueMicrotask']});
  fetchMock = jest
    .spyOn(globalThis, 'fetch')
    .mockRejectedValue(new TypeError('Network request failed'));
  GoogleSignin.hasPreviousSignIn.mockReturnValue(true);
  GoogleSignin.signInSilently.mockResolvedValue({type: 'success', data: {}});
  GoogleSignin.getTokens.mockResolvedValue({accessToken: 'token-1'});
  store = createDeviceSyncStore();
});

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

test('lists the app data folder with the access token', async () => {
  queueReplies(FILE_LIST);
  expect(await store.listFiles()).toEqual(['a.json']);
  expect(fetchMock).toHaveBeenCalledWith(
    expect.stringContaining('spaces=appDataFolder'),
    expect.objectContaining({headers: {Authorization: 'Bearer token-1'}}),
  );
});

test('reading a file takes two requests', async () => {
  await startSync();
  queueReplies(FILE_LIST, 'content');
  expect(await store.readFile('a.json')).toBe('content');
  expect(fetchMock).toHaveBeenCalledTimes(3);
});

test('a missing file reads as null', async () => {
  await startSync();
  queueReplies({files: []});
  expect(await store.readFile('a.json')).toBeNull();
});

test('an expired token is replaced', async () => {
  queueReplies(EXPIRED, FILE_LIST);
  expect(await store.listFiles()).toEqual(['a.json']);
  expect(GoogleSignin.clearCachedAccessToken).toHaveBeenCalledWith('token-1');
});

test('a second refusal of the token means signed out', async () => {
  await startSync();
  queueReplies(EXPIRED, EXPIRED);
  await expect(store.readFile('a.json')).rejects.toMatchObject({
    failure: 'signedOut',
  });
});

test('without a saved account, it is signed out and sends nothing', async () => {
  GoogleSignin.signInSilently.mockResolvedValue({
    type: 'noSavedCredentialFound',
    data: null,
  });
  await expect(store.listFiles()).rejects.toMatchObject({failure: 'signedOut'});
  expect(fetchMock).not.toHaveBeenCalled();
});

test('an exceeded quota means full', async () => {
  await startSync();
  queueReplies({files: []}, QUOTA);
  await expect(store.writeFile('b.json', '{}')).rejects.toMatchObject({
    failure: 'full',
  });
});

test.each(['listFiles', 'readFile', 'deleteFile'])(
  'a network failure in %s means offline',
  async functionName => {
    await startSync();
    await expect(store[functionName]('a.json')).rejects.toMatchObject({
      failure: 'offline',
    });
  },
);
