import type {SqlExecutor} from 'data/sqlite/database';
import type {LeaderboardScores} from 'features/leaderboards';
import type {KeyValueStorage} from 'services/keyValueStorage';

const OPT_IN_KEY = 'leaderboards.hasOptedIn';

/** Counts finished matches that were scored live. An entered result does not count. */
export async function getLeaderboardScores(
  database: SqlExecutor,
): Promise<LeaderboardScores> {
  const [scores] = await database.executeSql<LeaderboardScores>(
    `SELECT count(*) FILTER (WHERE winner = 'A' AND sport = 'padel') AS padelWins,
       count(*) FILTER (WHERE winner = 'A' AND sport = 'pickleball') AS pickleballWins,
       count(*) AS matchesPlayed
     FROM matches WHERE status = 'finished' AND source != 'manual'`,
  );
  return scores;
}

export async function loadLeaderboardOptIn(
  storage: KeyValueStorage,
): Promise<boolean> {
  return (await storage.getItem(OPT_IN_KEY)) === 'true';
}

export async function saveLeaderboardOptIn(
  storage: KeyValueStorage,
  hasOptedIn: boolean,
): Promise<void> {
  await storage.setItem(OPT_IN_KEY, String(hasOptedIn));
}
