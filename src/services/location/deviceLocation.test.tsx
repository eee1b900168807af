import Geolocation from '@react-native-community/geolocation';
import {checkMultiple, requestMultiple} from 'react-native-permissions';

import {createDeviceLocation} from './deviceLocation';

jest.mock('@react-native-community/geolocation', () => ({
  getCurrentPosition: jest.fn(),
  setRNConfiguration: jest.fn(),
}));
jest.mock('react-native-permissions', () => ({
  checkMultiple: jest.fn(),
  requestMultiple: jest.fn(),
}));

const PERMISSION = 'ios.permission.LOCATION_WHEN_IN_USE';
const ERROR_CODES = {PERMISSION_DENIED: 1, POSITION_UNAVAILABLE: 2, TIMEOUT: 3};
const COORDINATES = {latitude: 40.4, longitude: -3.7};
const getCurrentPosition = Geolocation.getCurrentPosition as jest.Mock;

function replyWithPosition() {
  getCurrentPosition.mockImplementationOnce(onSuccess =>
    onSuccess({coords: {...COORDINATES, accuracy: 12}, timestamp: 0}),
  );
}

function replyWithError(code: number) {
  getCurrentPosition.mockImplementationOnce((_onSuccess, onError) =>
    onError({code, message: 'Failed', ...ERROR_CODES}),
  );
}

function getLocation(permissionStatus: string, canPrompt = true) {
  const statuses = {[PERMISSION]: permissionStatus};
  (requestMultiple as jest.Mock).mockResolvedValue(statuses);
  (checkMultiple as jest.Mock).mockResolvedValue(statuses);
  return createDeviceLocation().getCurrentLocation({canPrompt});
}

beforeEach(() => jest.resetAllMocks());

test('a granted permission gives the coordinates', async () => {
  replyWithPosition();

  expect(await getLocation('granted')).toEqual({
    status: 'located',
    coordinates: COORDINATES,
  });
});

test.each(['denied', 'blocked', 'unavailable'])(
  'the permission status %s gives denied',
  async status => {
    expect(await getLocation(status)).toEqual({status: 'denied'});
  },
);

test('without canPrompt, the permission is not requested', async () => {
  await getLocation('denied', false);

  expect(requestMultiple).not.toHaveBeenCalled();
});

test('a timeout at high accuracy is retried at low accuracy', async () => {
  replyWithError(ERROR_CODES.TIMEOUT);
  replyWithPosition();

  await getLocation('granted');

  expect(getCurrentPosition.mock.calls.map(call => call[2])).toEqual([
    {enableHighAccuracy: true, timeout: 20_000, maximumAge: 60_000},
    {enableHighAccuracy: false, timeout: 20_000, maximumAge: 60_000},
  ]);
});

test('no position at either accuracy gives unavailable', async () => {
  replyWithError(ERROR_CODES.TIMEOUT);
  replyWithError(ERROR_CODES.POSITION_UNAVAILABLE);

  expect(await getLocation('granted')).toEqual({status: 'unavailable'});
});
