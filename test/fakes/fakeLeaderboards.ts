import type {Leaderboards} from 'services/leaderboards';

export function createFakeLeaderboards(): Leaderboards {
  return {};
}
