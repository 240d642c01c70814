import { syncCatalog } from './catalogRepository';
import { MIGRATIONS } from './migrations';

import type { DatabaseConnection } from '@/device/services';
import type { Catalog } from '@/types/slot';

export class NewerSchemaError extends Error {}

/** Configures the connection, then brings the schema and the bundled slots up to date. */
export function prepareDatabase(database: DatabaseConnection, catalog: Catalog): void {
  const [{ user_version: schemaVersion }] = database.getAllSync<{ user_version: number }>(
    'PRAGMA user_version',
    [],
  );
  // Checked first, because changing the journal mode writes to the file.
  if (schemaVersion > MIGRATIONS.length) {
    throw new NewerSchemaError(
      `Schema version ${schemaVersion} is newer than the supported version ${MIGRATIONS.length}`,
    );
  }

  // Both are off by default, and foreign keys are a setting of the connection.
  database.execSync('PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON');
  database.withTransactionSync(() => {
    for (let version = schemaVersion; version < MIGRATIONS.length; version++) {
      database.execSync(MIGRATIONS[version]);
      database.execSync(`PRAGMA user_version = ${version + 1}`);
    }
    syncCatalog(database, catalog);
  });
}
