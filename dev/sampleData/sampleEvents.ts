import type {Transaction} from 'data/sqlite/database';

export async function saveSampleEvents(
  _transaction: Transaction,
  _nowMs: number,
): Promise<void> {}
