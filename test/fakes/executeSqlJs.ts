import type {Database} from 'sql.js';

import type {SqlValue} from 'services/database';

export function executeSqlJs(
  database: Database,
  sql: string,
  parameters: SqlValue[],
): object[] {
  const statement = database.prepare(sql, parameters);
  try {
    const rows = [];
    while (statement.step()) {
      rows.push(statement.getAsObject());
    }
    return rows;
  } finally {
    statement.free();
  }
}
