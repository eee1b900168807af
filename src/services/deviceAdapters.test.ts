import {CameraRoll} from '@react-native-camera-roll/camera-roll';
import NetInfo from '@react-native-community/netinfo';
import {copyFile, mkdir} from '@dr.pogodin/react-native-fs';
import {open} from '@op-engineering/op-sqlite';
import {deactivateKeepAwake} from '@sayem314/react-native-keep-awake';
import {Platform} from 'react-native';
import {launchImageLibrary} from 'react-native-image-picker';
import {request} from 'react-native-permissions';
import Share from 'react-native-share';
import {captureRef} from 'react-native-view-shot';

import {createDeviceDatabaseFiles} from './database/deviceDatabaseFiles';
import {createDeviceImageCapture} from './imageCapture/deviceImageCapture';
import {createDeviceNetworkState} from './networkState/deviceNetworkState';
import {createDevicePhotoPicker} from './photoPicker/devicePhotoPicker';
import {createDeviceScreenWakeLock} from './screenWakeLock/deviceScreenWakeLock';
import {createDeviceSharing} from './sharing/deviceSharing';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  copyFile: jest.fn(),
  mkdir: jest.fn(),
}));
jest.mock('@op-engineering/op-sqlite', () => ({
  IOS_LIBRARY_PATH: '/Library',
  open: jest.fn(),
}));
jest.mock('@react-native-camera-roll/camera-roll', () => ({
  CameraRoll: {saveAsset: jest.fn()},
}));
jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));
jest.mock('@sayem314/react-native-keep-awake', () => ({
  activateKeepAwake: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));
jest.mock('react-native', () => ({Platform: {}}));
jest.mock('react-native-image-picker', () => ({launchImageLibrary: jest.fn()}));
jest.mock('react-native-permissions', () => ({
  PERMISSIONS: {IOS: {PHOTO_LIBRARY_ADD_ONLY: 'add-only'}, ANDROID: {}},
  RESULTS: {GRANTED: 'granted', LIMITED: 'limited'},
  request: jest.fn(),
}));
jest.mock('react-native-share', () => ({open: jest.fn()}));
jest.mock('react-native-view-shot', () => ({captureRef: jest.fn()}));

const STORY_SIZE = {width: 1080, height: 1920};

beforeEach(() => {
  jest.resetAllMocks();
  Platform.OS = 'ios';
  open.mockReturnValue({execute: jest.fn()});
});

describe('image capture', () => {
  test('asks for the size in pixels, whatever the screen scale', async () => {
    captureRef.mockResolvedValue('/tmp/story.png');
    await createDeviceImageCapture().captureView({}, STORY_SIZE);
    expect(captureRef.mock.lastCall[1]).toMatchObject({
      width: 1080,
      height: 1920,
      sizeUnit: 'px',
    });
  });

  test.each(['/tmp/story.png', 'file:///tmp/story.png'])(
    'returns a file URI for %s',
    async reply => {
      captureRef.mockResolvedValue(reply);
      expect(await createDeviceImageCapture().captureView({}, STORY_SIZE)).toBe(
        'file:///tmp/story.png',
      );
    },
  );
});

describe('sharing', () => {
  test('does not treat a dismissed share sheet as a failure', async () => {
    await createDeviceSharing().shareText('6-4');
    expect(Share.open).toHaveBeenCalledWith({
      message: '6-4',
      failOnCancel: false,
    });
  });

  test('shares a copy of an image outside the internal cache on Android', async () => {
    Platform.OS = 'android';
    await createDeviceSharing().shareImage('file:///sdcard/cache/story.png');
    expect(copyFile).toHaveBeenCalledWith(
      'file:///sdcard/cache/story.png',
      'file:///cache/story.png',
    );
    expect(Share.open.mock.lastCall[0].url).toBe('file:///cache/story.png');
  });

  test('does not copy an image onto itself on Android', async () => {
    Platform.OS = 'android';
    await createDeviceSharing().shareImage('file:///cache/story.png');
    expect(copyFile).not.toHaveBeenCalled();
  });

  test('saves nothing when the permission is blocked', async () => {
    request.mockResolvedValue('blocked');
    expect(await createDeviceSharing().saveImage('file:///story.png')).toBe(
      'denied',
    );
    expect(CameraRoll.saveAsset).not.toHaveBeenCalled();
  });

  test('saves without a permission from Android 10 on', async () => {
    Object.assign(Platform, {OS: 'android', Version: 29});
    expect(await createDeviceSharing().saveImage('file:///story.png')).toBe(
      'saved',
    );
    expect(request).not.toHaveBeenCalled();
  });
});

describe('the photo picker', () => {
  test('resolves with null when cancelled', async () => {
    launchImageLibrary.mockResolvedValue({didCancel: true});
    expect(
      await createDevicePhotoPicker().pickPhoto({maxSize: 100}),
    ).toBeNull();
  });

  test('rejects with the error code', async () => {
    launchImageLibrary.mockResolvedValue({errorCode: 'permission'});
    await expect(
      createDevicePhotoPicker().pickPhoto({maxSize: 100}),
    ).rejects.toThrow('permission');
  });
});

test.each([
  ['health', true],
  ['records', false],
])('the %s database has backup exclusion %s', async (name, isExcluded) => {
  await createDeviceDatabaseFiles().openConnection(name);
  expect(mkdir).toHaveBeenCalledWith(`/Library/${name}`, {
    NSURLIsExcludedFromBackupKey: isExcluded,
  });
  expect(open).toHaveBeenCalledWith({
    name: `${name}.sqlite`,
    location: `/Library/${name}`,
  });
});

test('a database connection needs no temporary directory', async () => {
  await createDeviceDatabaseFiles().openConnection('records');
  expect(open.mock.results[0].value.execute).toHaveBeenCalledWith(
    'PRAGMA temp_store = MEMORY',
  );
});

test('the screen stays on until the last holder releases it', () => {
  const {acquireLock} = createDeviceScreenWakeLock();
  const [releaseFirst, releaseSecond] = [acquireLock(), acquireLock()];
  releaseFirst();
  expect(deactivateKeepAwake).not.toHaveBeenCalled();
  releaseSecond();
  expect(deactivateKeepAwake).toHaveBeenCalledTimes(1);
});

test('the network state probes no third-party address', () => {
  createDeviceNetworkState();
  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(
    false,
  );
});
