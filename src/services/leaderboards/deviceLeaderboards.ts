import type {Leaderboards} from '.';

export function createDeviceLeaderboards(): Leaderboards {
  return {};
}
