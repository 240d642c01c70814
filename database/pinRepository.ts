import type { DatabaseConnection } from '@/device/services';

/** Must run inside a transaction. */
export function replacePins(
  database: DatabaseConnection,
  siteId: string,
  slotIds: readonly string[],
): void {
  database.runSync('DELETE FROM pins WHERE site_id = ?', [siteId]);
  slotIds.forEach((slotId, pinOrder) => {
    database.runSync('INSERT INTO pins (site_id, pin_order, slot_id) VALUES (?, ?, ?)', [
      siteId,
      pinOrder,
      slotId,
    ]);
  });
}

export function deleteSlotPins(database: DatabaseConnection, slotId: string): void {
  database.runSync('DELETE FROM pins WHERE slot_id = ?', [slotId]);
}
