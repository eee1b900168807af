import {Platform} from 'react-native';
import notifications from 'react-native-notify-kit';

import {createDevicePushGateway} from './devicePushGateway';

jest.mock('react-native-notify-kit', () => ({
  __esModule: true,
  AuthorizationStatus: {NOT_DETERMINED: -1, DENIED: 0, AUTHORIZED: 1},
  EventType: {DISMISSED: 0, PRESS: 1},
  default: {
    createChannel: jest.fn(async ({id}) => id),
    displayNotification: jest.fn(),
    getInitialNotification: jest.fn(async () => null),
    onBackgroundEvent: jest.fn(),
    onForegroundEvent: jest.fn(),
    requestPermission: jest.fn(),
  },
}));

const library = jest.mocked(notifications);
const notification = {id: 'crew', title: 'Regulars', body: 'Leo: hi'};

afterEach(() => jest.clearAllMocks());

test.each([
  [-1, 'undetermined'],
  [0, 'denied'],
  [1, 'granted'],
  [2, 'granted'],
])('maps authorization status %d to %s', async (status, expected) => {
  library.requestPermission.mockResolvedValue({authorizationStatus: status});
  expect(await createDevicePushGateway().register()).toBe(expected);
});

test('reports a pressed notification and not a dismissed one', () => {
  const handler = jest.fn();
  createDevicePushGateway().onMessage(handler);
  const [[emitEvent]] = library.onForegroundEvent.mock.calls;
  emitEvent({type: 0, detail: {notification}});
  emitEvent({type: 1, detail: {notification}});
  expect(handler.mock.calls).toEqual([
    [{crewId: 'crew', title: 'Regulars', body: 'Leo: hi'}],
  ]);
});

test('reports the notification that launched the app', async () => {
  library.getInitialNotification.mockResolvedValueOnce({notification});
  const message = await new Promise(createDevicePushGateway().onMessage);
  expect(message.crewId).toBe('crew');
});

test('escapes markup on Android', async () => {
  const platform = jest.replaceProperty(Platform, 'OS', 'android');
  await createDevicePushGateway().showMessage({
    crewId: 'crew',
    title: 'A&B',
    body: '<b>hi',
  });
  platform.restore();
  expect(library.displayNotification).toHaveBeenCalledWith({
    id: 'crew',
    title: 'A&#38;B',
    body: '&#60;b&#62;hi',
    android: {
      channelId: 'crews',
      smallIcon: 'ic_notification',
      pressAction: {id: 'default'},
    },
  });
});
