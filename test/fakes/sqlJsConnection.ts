import type { Database } from 'sql.js';
import initSqlJs from 'sql.js/dist/sql-wasm-inline.js';

import type { DatabaseConnection, SqlValue } from '@/device/services';

/** Real SQLite, compiled to WebAssembly, in memory. */
export async function createSqlJsDatabase(fileContent?: Uint8Array): Promise<Database> {
  const { Database: SqlJsDatabase } = await initSqlJs();
  return new SqlJsDatabase(fileContent);
}

/** onStatement runs before each statement except ROLLBACK, and may throw to inject a failure. */
export function createSqlJsConnection(
  database: Database,
  onStatement: (sql: string) => void = () => {},
): DatabaseConnection {
  function execSync(sql: string): void {
    onStatement(sql);
    database.exec(sql);
  }

  return {
    execSync,

    runSync(sql, params) {
      onStatement(sql);
      database.run(sql, params);
    },

    getAllSync<Row>(sql: string, params: SqlValue[]): Row[] {
      onStatement(sql);
      const statement = database.prepare(sql, params);
      const rows: Row[] = [];
      while (statement.step()) rows.push(statement.getAsObject() as Row);
      statement.free();
      return rows;
    },

    withTransactionSync(task) {
      execSync('BEGIN');
      try {
        task();
        execSync('COMMIT');
      } catch (error) {
        database.exec('ROLLBACK');
        throw error;
      }
    },

    // The database stands for the file, so it outlives a connection. The PRAGMA does not.
    closeSync: () => void database.exec('PRAGMA foreign_keys = OFF'),
  };
}

export function isWriteStatement(sql: string): boolean {
  return /^\s*(INSERT|UPDATE|DELETE|REPLACE|CREATE)/.test(sql);
}
