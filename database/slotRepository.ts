import type { DatabaseConnection } from '@/device/services';
import type { Slot, SlotDetails } from '@/types/slot';

interface SlotRow extends SlotDetails {
  id: string;
  servicesJson: string;
  builtIn: number;
  hidden: number;
}

/** West to east. */
export function listSlots(database: DatabaseConnection): Slot[] {
  return database
    .getAllSync<SlotRow>(
      `SELECT id, label, orbital_lon_deg AS orbitalLonDeg, services_json AS servicesJson,
         built_in AS builtIn, hidden
       FROM slots ORDER BY orbital_lon_deg, label, id`,
      [],
    )
    .map((row) => ({
      id: row.id,
      label: row.label,
      orbitalLonDeg: row.orbitalLonDeg,
      services: JSON.parse(row.servicesJson),
      builtIn: row.builtIn === 1,
      hidden: row.hidden === 1,
    }));
}

export function insertUserSlot(
  database: DatabaseConnection,
  slotId: string,
  details: SlotDetails,
): void {
  database.runSync('INSERT INTO slots (id, label, orbital_lon_deg, built_in) VALUES (?, ?, ?, 0)', [
    slotId,
    details.label,
    details.orbitalLonDeg,
  ]);
}

export function updateUserSlot(
  database: DatabaseConnection,
  slotId: string,
  details: SlotDetails,
): void {
  database.runSync(
    'UPDATE slots SET label = ?, orbital_lon_deg = ? WHERE id = ? AND built_in = 0',
    [details.label, details.orbitalLonDeg, slotId],
  );
}

/** Cascades to the slot's pins. */
export function deleteUserSlot(database: DatabaseConnection, slotId: string): void {
  database.runSync('DELETE FROM slots WHERE id = ? AND built_in = 0', [slotId]);
}

export function updateSlotHidden(
  database: DatabaseConnection,
  slotId: string,
  hidden: boolean,
): void {
  database.runSync('UPDATE slots SET hidden = ? WHERE id = ?', [hidden ? 1 : 0, slotId]);
}
