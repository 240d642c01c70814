import { DEFAULT_SETTINGS } from '@/constants/defaultSettings';
import type { DatabaseConnection } from '@/device/services';
import type { Settings } from '@/types/settings';

const COLUMN_NAMES: Record<keyof Settings, string> = {
  minElevationDeg: 'min_elevation_deg',
  marginalMarginDeg: 'marginal_margin_deg',
  arcWindowDeg: 'arc_window_deg',
  declinationMode: 'declination_mode',
  manualDeclinationDeg: 'manual_declination_deg',
  skewConvention: 'skew_convention',
  colorScheme: 'color_scheme',
  lengthUnit: 'length_unit',
};
const KEYS = Object.keys(COLUMN_NAMES) as (keyof Settings)[];

/** The defaults apply until the first write. */
export function getSettings(database: DatabaseConnection): Settings {
  const columns = KEYS.map((key) => `${COLUMN_NAMES[key]} AS ${key}`).join(', ');
  const [settings] = database.getAllSync<Settings>(`SELECT ${columns} FROM settings`, []);
  return settings ?? DEFAULT_SETTINGS;
}

export function replaceSettings(database: DatabaseConnection, settings: Settings): void {
  const columns = KEYS.map((key) => COLUMN_NAMES[key]).join(', ');
  const placeholders = KEYS.map(() => '?').join(', ');
  database.runSync(
    `REPLACE INTO settings (id, ${columns}) VALUES (1, ${placeholders})`,
    KEYS.map((key) => settings[key]),
  );
}
