import {get, set} from 'idb-keyval';
import initSqlJs from 'sql.js';

import type {DatabaseFiles} from 'services/database';
import {executeSqlJs} from 'test/fakes/executeSqlJs';

import type {Controls} from '../controls';

const WRITE_STATEMENT = /^\s*(INSERT|UPDATE|DELETE)/;

/** SQLite in WebAssembly. A commit resolves once the whole file is in IndexedDB. */
export function createBrowserDatabaseFiles(controls: Controls): DatabaseFiles {
  const loadingSqlJs = initSqlJs({locateFile: () => '/sql-wasm.wasm'});
  let diskState = 'working';
  controls.addChoice(
    'disk',
    'Disk',
    ['working', 'full', 'unreadable'],
    state => {
      diskState = state;
    },
  );

  return {
    async openConnection(name) {
      const storageKey = `${name}.sqlite`;
      const {Database} = await loadingSqlJs;
      const database = new Database(await get<Uint8Array>(storageKey));
      let isInTransaction = false;
      return {
        async execute(sql, parameters) {
          const isWrite = WRITE_STATEMENT.test(sql);
          if (diskState === 'unreadable' || (isWrite && diskState === 'full')) {
            throw new Error(`The simulated disk is ${diskState}`);
          }
          const rows = executeSqlJs(database, sql, parameters);
          if (/^(BEGIN|COMMIT|ROLLBACK)/.test(sql)) {
            isInTransaction = sql.startsWith('BEGIN');
          }
          if (sql === 'COMMIT' || (isWrite && !isInTransaction)) {
            await set(storageKey, database.export());
          }
          return rows;
        },
        close: async () => database.close(),
      };
    },
  };
}
