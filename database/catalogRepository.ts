import type { DatabaseConnection } from '@/device/services';
import type { Catalog } from '@/types/slot';

/**
 * Makes the built-in slots match a catalog, keeping hidden flags and pins. A slot that left the
 * catalog is deleted, unless a site pins it: then it becomes one of the user's own slots.
 */
export function syncCatalog(database: DatabaseConnection, catalog: Catalog): void {
  const revisions = database.getAllSync('SELECT 1 FROM catalog_revision WHERE date = ?', [
    catalog.date,
  ]);
  if (revisions.length > 0) return;

  // "WHERE true" resolves the parser's ambiguity between a join's ON and ON CONFLICT.
  database.runSync(
    `INSERT INTO slots (id, label, orbital_lon_deg, services_json, built_in)
     SELECT value ->> 'id', value ->> 'label', value ->> 'orbitalLonDeg', value -> 'services', 1
     FROM json_each(?) WHERE true
     ON CONFLICT (id) DO UPDATE SET label = excluded.label, built_in = 1,
       orbital_lon_deg = excluded.orbital_lon_deg, services_json = excluded.services_json`,
    [JSON.stringify(catalog.slots)],
  );

  const isRetired = 'built_in = 1 AND id NOT IN (SELECT value FROM json_each(?))';
  const slotIdsJson = JSON.stringify(catalog.slots.map((slot) => slot.id));
  database.runSync(
    `UPDATE slots SET built_in = 0 WHERE ${isRetired} AND id IN (SELECT slot_id FROM pins)`,
    [slotIdsJson],
  );
  database.runSync(`DELETE FROM slots WHERE ${isRetired}`, [slotIdsJson]);
  database.runSync('REPLACE INTO catalog_revision (id, date) VALUES (1, ?)', [catalog.date]);
}
