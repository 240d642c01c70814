/**
 * MIGRATIONS[n] upgrades schema version n to n + 1. A released migration never changes, so the
 * limits are literals here and not the constants that the forms use.
 */
export const MIGRATIONS: readonly string[] = [
  `
  CREATE TABLE sites (
    id TEXT PRIMARY KEY NOT NULL,
    name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 60),
    lat REAL NOT NULL CHECK (lat BETWEEN -90 AND 90),
    lon REAL NOT NULL CHECK (lon BETWEEN -180 AND 180),
    location_accuracy_m REAL CHECK (location_accuracy_m >= 0),
    note TEXT NOT NULL CHECK (length(note) <= 2000),
    created_at TEXT NOT NULL,
    updated_at TEXT NOT NULL
  );

  CREATE TABLE slots (
    id TEXT PRIMARY KEY NOT NULL,
    label TEXT NOT NULL CHECK (length(label) BETWEEN 1 AND 40),
    orbital_lon_deg REAL NOT NULL CHECK (orbital_lon_deg BETWEEN -180 AND 180),
    services_json TEXT NOT NULL DEFAULT '[]',
    built_in INTEGER NOT NULL CHECK (built_in IN (0, 1)),
    hidden INTEGER NOT NULL DEFAULT 0 CHECK (hidden IN (0, 1))
  );

  CREATE TABLE catalog_revision (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    date TEXT NOT NULL
  );

  CREATE TABLE pins (
    site_id TEXT NOT NULL REFERENCES sites (id) ON DELETE CASCADE,
    pin_order INTEGER NOT NULL CHECK (pin_order BETWEEN 0 AND 2),
    slot_id TEXT NOT NULL REFERENCES slots (id) ON DELETE CASCADE,
    PRIMARY KEY (site_id, pin_order),
    UNIQUE (slot_id, site_id)
  );

  CREATE TABLE obstruction_vertices (
    id TEXT PRIMARY KEY NOT NULL,
    site_id TEXT NOT NULL REFERENCES sites (id) ON DELETE CASCADE,
    vertex_order INTEGER NOT NULL CHECK (vertex_order BETWEEN 0 AND 23),
    az_deg REAL NOT NULL CHECK (az_deg BETWEEN 0 AND 360),
    el_deg REAL NOT NULL CHECK (el_deg BETWEEN 0 AND 90),
    UNIQUE (site_id, vertex_order)
  );

  CREATE TABLE settings (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    min_elevation_deg REAL NOT NULL CHECK (min_elevation_deg BETWEEN 0 AND 45),
    marginal_margin_deg REAL NOT NULL CHECK (marginal_margin_deg BETWEEN 0 AND 15),
    arc_window_deg REAL NOT NULL CHECK (arc_window_deg BETWEEN 5 AND 90),
    declination_mode TEXT NOT NULL CHECK (declination_mode IN ('auto', 'manual')),
    manual_declination_deg REAL NOT NULL CHECK (manual_declination_deg BETWEEN -180 AND 180),
    skew_convention TEXT NOT NULL CHECK (skew_convention = 'behindDish'),
    color_scheme TEXT NOT NULL CHECK (color_scheme IN ('system', 'light', 'dark'))
  );

  CREATE TABLE export_records (
    id TEXT PRIMARY KEY NOT NULL,
    site_id TEXT NOT NULL REFERENCES sites (id) ON DELETE CASCADE,
    created_at TEXT NOT NULL,
    file_uri TEXT NOT NULL UNIQUE,
    slot_ids_json TEXT NOT NULL
  );
  CREATE INDEX export_records_by_site ON export_records (site_id);
  `,

  // Several outlines per site, the dish's offset angle and the length unit.
  `
  CREATE TABLE outlines (
    site_id TEXT NOT NULL REFERENCES sites (id) ON DELETE CASCADE,
    outline_order INTEGER NOT NULL CHECK (outline_order BETWEEN 0 AND 7),
    kind TEXT NOT NULL CHECK (kind IN ('skyline', 'overhang')),
    PRIMARY KEY (site_id, outline_order)
  );
  INSERT INTO outlines SELECT DISTINCT site_id, 0, 'skyline' FROM obstruction_vertices;

  CREATE TABLE new_obstruction_vertices (
    id TEXT PRIMARY KEY NOT NULL,
    site_id TEXT NOT NULL,
    outline_order INTEGER NOT NULL,
    vertex_order INTEGER NOT NULL CHECK (vertex_order BETWEEN 0 AND 23),
    az_deg REAL NOT NULL CHECK (az_deg BETWEEN 0 AND 360),
    el_deg REAL NOT NULL CHECK (el_deg BETWEEN 0 AND 90),
    UNIQUE (site_id, outline_order, vertex_order),
    FOREIGN KEY (site_id, outline_order) REFERENCES outlines ON DELETE CASCADE
  );
  INSERT INTO new_obstruction_vertices
    SELECT id, site_id, 0, vertex_order, az_deg, el_deg FROM obstruction_vertices;
  DROP TABLE obstruction_vertices;
  ALTER TABLE new_obstruction_vertices RENAME TO obstruction_vertices;

  ALTER TABLE sites ADD COLUMN dish_offset_deg REAL CHECK (dish_offset_deg BETWEEN 0 AND 60);
  ALTER TABLE sites ADD COLUMN dish_inverted INTEGER NOT NULL DEFAULT 0
    CHECK (dish_inverted IN (0, 1));
  ALTER TABLE settings ADD COLUMN length_unit TEXT NOT NULL DEFAULT 'm'
    CHECK (length_unit IN ('m', 'ft'));
  `,
];
