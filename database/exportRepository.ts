import type { DatabaseConnection } from '@/device/services';
import type { ExportRecord } from '@/types/exportRecord';

type ExportRow = Omit<ExportRecord, 'slotIds'> & { slotIdsJson: string };

/** Newest first. */
export function listExportRecords(database: DatabaseConnection, siteId: string): ExportRecord[] {
  return database
    .getAllSync<ExportRow>(
      `SELECT id, site_id AS siteId, created_at AS createdAt, file_uri AS fileUri,
         slot_ids_json AS slotIdsJson
       FROM export_records WHERE site_id = ? ORDER BY created_at DESC, rowid DESC`,
      [siteId],
    )
    .map(({ slotIdsJson, ...columns }) => ({ ...columns, slotIds: JSON.parse(slotIdsJson) }));
}

/** Replaces any record with the same fileUri, which can only be that of a missing file. */
export function insertExportRecord(database: DatabaseConnection, record: ExportRecord): void {
  database.runSync(
    `REPLACE INTO export_records (id, site_id, created_at, file_uri, slot_ids_json)
     VALUES (?, ?, ?, ?, ?)`,
    [record.id, record.siteId, record.createdAt, record.fileUri, JSON.stringify(record.slotIds)],
  );
}

export function deleteExportRecord(database: DatabaseConnection, fileUri: string): void {
  database.runSync('DELETE FROM export_records WHERE file_uri = ?', [fileUri]);
}
