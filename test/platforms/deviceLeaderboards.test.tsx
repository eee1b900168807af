import {Platform, TurboModuleRegistry} from 'react-native';

import type {Leaderboards} from 'services/leaderboards';

const nativeModule = {
  authenticatePlayer: jest.fn(),
  showLeaderboard: jest.fn(),
};
let leaderboards: Leaderboards;

beforeAll(() => {
  // The specification looks the module up when it is first loaded.
  jest
    .spyOn(TurboModuleRegistry, 'getEnforcing')
    .mockReturnValueOnce(nativeModule);
  leaderboards =
    require('services/leaderboards/deviceLeaderboards').createDeviceLeaderboards();
});

test('the network is that of the platform', () => {
  expect(leaderboards.network).toBe(
    Platform.select({ios: 'gameCenter', android: 'playGames'}),
  );
});

test('isInteractive reaches the native module as a boolean', async () => {
  await leaderboards.authenticatePlayer({isInteractive: false});

  expect(nativeModule.authenticatePlayer).toHaveBeenCalledWith(false);
});

test.each([
  ['friends', true],
  ['global', false],
] as const)(
  'the %s scope sets isFriendsOnly to %s',
  async (scope, expected) => {
    await leaderboards.showLeaderboard('padelWins', scope);

    expect(nativeModule.showLeaderboard).toHaveBeenLastCalledWith(
      'padelWins',
      expected,
    );
  },
);
