import type {Transaction} from 'data/sqlite/database';
import type {Match} from 'features/matches';

export async function writeMatchStatistics(
  _transaction: Transaction,
  _match: Match,
): Promise<void> {}

export async function deleteMatchStatistics(
  _transaction: Transaction,
  _matchId: string,
): Promise<void> {}
