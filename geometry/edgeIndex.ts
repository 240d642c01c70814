import type { OutlineEdge } from './outlineEdges';

/** For each sector of azimuth, the edges that touch it. */
export type EdgeIndex = OutlineEdge[][];

const SECTOR_COUNT = 72;
const SECTOR_WIDTH_DEG = 360 / SECTOR_COUNT;

export function createEdgeIndex(edges: readonly OutlineEdge[]): EdgeIndex {
  const sectors: EdgeIndex = [];
  for (let index = 0; index < SECTOR_COUNT; index++) sectors.push([]);
  for (const edge of edges) {
    const lastIndex = Math.floor((edge.leftAzDeg + edge.widthDeg) / SECTOR_WIDTH_DEG);
    for (let index = Math.floor(edge.leftAzDeg / SECTOR_WIDTH_DEG); index <= lastIndex; index++) {
      sectors[index % SECTOR_COUNT].push(edge);
    }
  }
  return sectors;
}

/** Every edge within azRadiusDeg of azDeg in azimuth, and possibly some more. */
export function findNearbyEdges(
  sectors: EdgeIndex,
  azDeg: number,
  azRadiusDeg: number,
): OutlineEdge[] {
  const radiusDeg = Math.min(azRadiusDeg, 180);
  const firstIndex = Math.floor((azDeg - radiusDeg + 360) / SECTOR_WIDTH_DEG);
  const lastIndex = Math.floor((azDeg + radiusDeg + 360) / SECTOR_WIDTH_DEG);
  if (firstIndex === lastIndex) return sectors[firstIndex % SECTOR_COUNT];

  let edges: OutlineEdge[] = [];
  for (let index = firstIndex; index <= lastIndex; index++)
    edges = edges.concat(sectors[index % SECTOR_COUNT]);
  return edges.length > 1 ? [...new Set(edges)] : edges;
}
