import {startWatchApp} from '@kingstinct/react-native-healthkit';
import * as connectivity from 'react-native-watch-connectivity';

import {createDeviceWatchLink} from './deviceWatchLink.ios';

jest.mock('@kingstinct/react-native-healthkit', () => ({
  startWatchApp: jest.fn(),
  WorkoutActivityType: {tennis: 48},
}));
jest.mock('react-native-watch-connectivity', () => ({
  getIsPaired: jest.fn(),
  getIsWatchAppInstalled: jest.fn(),
  getReachability: jest.fn(),
  sendMessage: jest.fn(),
  transferUserInfo: jest.fn(),
  updateApplicationContext: jest.fn(),
  watchEvents: {addListener: jest.fn()},
}));

const library = jest.mocked(connectivity);
const link = createDeviceWatchLink();

function emitEvent(name: string, ...values: unknown[]) {
  const {calls} = library.watchEvents.addListener.mock;
  calls.find(([event]) => event === name)[1](...values);
}

beforeEach(() => jest.resetAllMocks());

test.each([
  ['queued', [[{frame: 'text'}]]],
  ['immediate', []],
] as const)(
  'a %s frame for an unreachable watch gives the user info transfers %j',
  (delivery, expectedCalls) => {
    library.sendMessage.mockImplementation((_payload, _onReply, onError) =>
      onError(Object.assign(new Error('Not reachable'), {code: '7007'})),
    );

    link.sendFrame({key: 'key', delivery, text: 'text'});

    expect(library.transferUserInfo.mock.calls).toEqual(expectedCalls);
  },
);

test('a latest frame replaces the application context', () => {
  link.sendFrame({key: 'key', delivery: 'latest', text: 'text'});

  expect(library.updateApplicationContext).toHaveBeenCalledWith({
    frame: 'text',
  });
});

test('a launch that HealthKit refuses does not fail', async () => {
  jest
    .mocked(startWatchApp)
    .mockRejectedValue(new Error('Unable to launch watch app'));

  link.launchWatchApp();
  await new Promise(setImmediate);

  expect(startWatchApp).toHaveBeenCalledWith({activityType: 48});
});

test('frames arrive from messages and from arrays of user info', () => {
  const frames: string[] = [];
  link.subscribeToFrames(text => frames.push(text));

  emitEvent('message', {frame: 'first'}, null);
  emitEvent('user-info', [{frame: 'second'}, {other: 1}, {frame: 'third'}]);

  expect(frames).toEqual(['first', 'second', 'third']);
});

test('a message that expects a reply gets an empty one', () => {
  const sendReply = jest.fn();
  link.subscribeToFrames(() => undefined);

  emitEvent('message', {frame: 'text', id: 'F3A1'}, sendReply);

  expect(sendReply).toHaveBeenCalledWith({});
});

test.each([
  [false, false, false, 'unpaired'],
  [true, false, false, 'notInstalled'],
  [true, true, false, 'unreachable'],
  [true, true, true, 'reachable'],
])(
  'paired %s, installed %s and reachable %s give the status %s',
  async (isPaired, isInstalled, isReachable, status) => {
    library.getIsPaired.mockResolvedValue(isPaired);
    library.getIsWatchAppInstalled.mockResolvedValue(isInstalled);
    library.getReachability.mockResolvedValue(isReachable);

    expect(await new Promise(link.subscribeToStatus)).toBe(status);
  },
);
