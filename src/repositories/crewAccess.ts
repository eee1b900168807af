/**
 * Moves crew access between devices, for sync and backup. No function here
 * writes a revision or contacts the server. After an import or an erase,
 * dispatch `invalidateRecords(['crews', 'posts'])`: the crew saga then
 * reconnects and downloads names, roles and history. To apply the deletion of
 * one `crew` record, call `deleteCrewRows` from `repositories/crews`.
 */
import type {Database, SqlExecutor, Transaction} from 'data/sqlite/database';
import {isCrewOwner, type CrewAccess} from 'features/crews';
import type {AppServices} from 'services';
import type {SecureStorage} from 'services/secureStorage';

import {
  addIdentities,
  deleteIdentities,
  listIdentities,
} from './crewIdentities';
import {updateOutbox} from './crewOutbox';
import {deleteCrewRows, insertCrew, listCrews} from './crews';

/**
 * Exports every crew, or only `crewId` as the payload of its `crew` record.
 * Rejects when the keychain is inaccessible.
 */
export async function exportCrewAccess(
  database: SqlExecutor,
  secureStorage: SecureStorage,
  crewId?: string,
): Promise<CrewAccess> {
  const crews = await listCrews(database);
  return {
    identities: await listIdentities(secureStorage),
    crews: crews
      .filter(({id}) => crewId === undefined || id === crewId)
      .map(({id, key}) => ({id, key})),
  };
}

/**
 * Adds to what this device has and replaces nothing, so it is safe to repeat. A
 * device with a different identity keeps both, and uses for each crew the one
 * that the server lists as its owner or member. Resolves with the new crews' ids.
 */
export async function importCrewAccess(
  transaction: Transaction,
  secureStorage: SecureStorage,
  {identities, crews}: CrewAccess,
): Promise<string[]> {
  const knownIds = (await listCrews(transaction)).map(crew => crew.id);
  await addIdentities(secureStorage, identities);
  for (const crew of crews) {
    await insertCrew(transaction, crew);
  }
  return crews.map(crew => crew.id).filter(id => !knownIds.includes(id));
}

/** Erases crews, posts, photos, blocks, the outbox and the identities. The server still lists the user as a member. */
export async function eraseCrewData(
  database: Database,
  services: Pick<AppServices, 'keyValueStorage' | 'secureStorage'>,
): Promise<void> {
  await database.runTransaction(async transaction => {
    for (const crew of await listCrews(transaction)) {
      await deleteCrewRows(transaction, crew.id);
    }
    await transaction.executeSql('DELETE FROM crew_blocks');
  });
  await updateOutbox(services.keyValueStorage, () => []);
  await deleteIdentities(services.secureStorage);
}

/** Erasing the only copy of an owner's access leaves that crew without moderation. */
export async function hasOwnedCrew(database: SqlExecutor): Promise<boolean> {
  return (await listCrews(database)).some(isCrewOwner);
}
