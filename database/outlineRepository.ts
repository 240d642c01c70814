import type { DatabaseConnection } from '@/device/services';
import type { Outline } from '@/types/sky';

/** A subquery on sites that yields the site's Outline[] as JSON. */
export const OUTLINES_JSON_SQL = `
  SELECT json_group_array(json_object('kind', kind, 'vertices', json((
    SELECT json_group_array(json_object('azDeg', az_deg, 'elDeg', el_deg) ORDER BY vertex_order)
    FROM obstruction_vertices AS vertex
    WHERE vertex.site_id = outlines.site_id AND vertex.outline_order = outlines.outline_order
  ))) ORDER BY outline_order)
  FROM outlines WHERE outlines.site_id = sites.id`;

/** Must run inside a transaction. */
export function replaceOutlines(
  database: DatabaseConnection,
  siteId: string,
  outlines: readonly Outline[],
  generateId: () => string,
): void {
  database.runSync('DELETE FROM outlines WHERE site_id = ?', [siteId]);
  outlines.forEach(({ kind, vertices }, outlineOrder) => {
    database.runSync('INSERT INTO outlines (site_id, outline_order, kind) VALUES (?, ?, ?)', [
      siteId,
      outlineOrder,
      kind,
    ]);
    database.runSync(
      `INSERT INTO obstruction_vertices (id, site_id, outline_order, vertex_order, az_deg, el_deg)
       SELECT value ->> 'id', ?, ?, key, value ->> 'azDeg', value ->> 'elDeg' FROM json_each(?)`,
      [
        siteId,
        outlineOrder,
        JSON.stringify(vertices.map((vertex) => ({ ...vertex, id: generateId() }))),
      ],
    );
  });
}
