import { OUTLINES_JSON_SQL } from './outlineRepository';

import type { DatabaseConnection, SqlValue } from '@/device/services';
import type { Dish, Site, SiteDetails } from '@/types/site';

type SiteRow = Omit<Site, 'pinnedSlotIds' | 'outlines' | 'dish'> & {
  pinsJson: string;
  outlinesJson: string;
  dishOffsetDeg: number | null;
  dishInverted: number;
};

const SELECT_SITE_SQL = `
  SELECT id, name, lat, lon, location_accuracy_m AS locationAccuracyM, note,
    created_at AS createdAt, updated_at AS updatedAt,
    dish_offset_deg AS dishOffsetDeg, dish_inverted AS dishInverted,
    (SELECT json_group_array(slot_id ORDER BY pin_order) FROM pins WHERE site_id = sites.id)
      AS pinsJson,
    (${OUTLINES_JSON_SQL}) AS outlinesJson
  FROM sites`;

function convertSiteRow(row: SiteRow): Site {
  const { pinsJson, outlinesJson, dishOffsetDeg, dishInverted, ...columns } = row;
  return {
    ...columns,
    pinnedSlotIds: JSON.parse(pinsJson),
    outlines: JSON.parse(outlinesJson),
    dish:
      dishOffsetDeg === null ? null : { offsetDeg: dishOffsetDeg, isInverted: dishInverted === 1 },
  };
}

function getDetailValues({ name, lat, lon, locationAccuracyM, note }: SiteDetails): SqlValue[] {
  return [name, lat, lon, locationAccuracyM, note];
}

/** Most recently updated first. */
export function listSites(database: DatabaseConnection): Site[] {
  return database
    .getAllSync<SiteRow>(`${SELECT_SITE_SQL} ORDER BY updated_at DESC, rowid DESC`, [])
    .map(convertSiteRow);
}

export function getSite(database: DatabaseConnection, siteId: string): Site {
  const [row] = database.getAllSync<SiteRow>(`${SELECT_SITE_SQL} WHERE id = ?`, [siteId]);
  if (!row) throw new Error(`No site has the id ${siteId}`);
  return convertSiteRow(row);
}

export function insertSite(
  database: DatabaseConnection,
  siteId: string,
  details: SiteDetails,
  createdAt: string,
): void {
  database.runSync(
    `INSERT INTO sites (id, name, lat, lon, location_accuracy_m, note, created_at, updated_at)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?)`,
    [siteId, ...getDetailValues(details), createdAt, createdAt],
  );
}

export function updateSiteDetails(
  database: DatabaseConnection,
  siteId: string,
  details: SiteDetails,
): void {
  database.runSync(
    'UPDATE sites SET name = ?, lat = ?, lon = ?, location_accuracy_m = ?, note = ? WHERE id = ?',
    [...getDetailValues(details), siteId],
  );
}

export function updateSiteDish(
  database: DatabaseConnection,
  siteId: string,
  dish: Dish | null,
): void {
  database.runSync('UPDATE sites SET dish_offset_deg = ?, dish_inverted = ? WHERE id = ?', [
    dish?.offsetDeg ?? null,
    dish?.isInverted ? 1 : 0,
    siteId,
  ]);
}

export function updateSiteTimestamp(
  database: DatabaseConnection,
  siteId: string,
  updatedAt: string,
): void {
  database.runSync('UPDATE sites SET updated_at = ? WHERE id = ?', [updatedAt, siteId]);
}

/** Cascades to the site's pins, outlines and export records. */
export function deleteSite(database: DatabaseConnection, siteId: string): void {
  database.runSync('DELETE FROM sites WHERE id = ?', [siteId]);
}
