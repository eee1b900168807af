import {findByName} from 'features/players';
import {
  buildPlayer,
  openTestDatabases,
  saveRecords,
} from 'test/builders/database';

import {listPlayers} from './players';

test('a search by name finds the kept player before a removed one of the same name', async () => {
  const {database} = await openTestDatabases();
  const players = [
    {...buildPlayer('duplicate', 'Ana'), isRemoved: true},
    buildPlayer('kept', 'Ana'),
  ];
  await database.runTransaction(transaction =>
    saveRecords(transaction, {players}),
  );
  expect(findByName(await listPlayers(database), 'ana').id).toBe('kept');
});
