import type { Services } from '@/device/services';
import {
  createEavesOutline,
  createStructureOutline,
  createWallOutline,
} from '@/geometry/surroundings';
import { createAppStores } from '@/stores/appStores';
import type { SiteDetails } from '@/types/site';
import type { Outline } from '@/types/sky';

interface SampleSite extends Pick<SiteDetails, 'name' | 'lat' | 'lon'> {
  note?: string;
  pins?: string[];
  outlines?: Outline[];
}

function createSkyline(...corners: [azDeg: number, elDeg: number][]): Outline {
  return { kind: 'skyline', vertices: corners.map(([azDeg, elDeg]) => ({ azDeg, elDeg })) };
}

/** In list order. */
const SAMPLE_SITES: SampleSite[] = [
  {
    name: 'Test Roof',
    lat: 51.5,
    lon: -0.1,
    note: 'South wall, above the kitchen window.\nNeighbour’s gable to the south-west.',
    pins: ['e028.2', 'e019.2', 'e013.0'],
    outlines: [createSkyline([190, 14], [197, 26], [208, 35], [219, 28], [231, 28])],
  },
  {
    name: 'Sydney terrace',
    lat: -33.8688,
    lon: 151.2093,
    pins: ['e156.0', 'e140.2'],
    outlines: [createSkyline([328, 30], [340, 52], [2, 40], [20, 24])],
  },
  {
    name: 'Berlin balcony',
    lat: 52.52,
    lon: 13.405,
    pins: ['e019.2', 'e013.0', 'e042.0'],
    outlines: [
      createStructureOutline({ bearingDeg: 150, distance: 14, width: 5, height: 8 }),
      createEavesOutline({ facingDeg: 170, projection: 0.5, height: 0.4 }),
      createWallOutline(170),
    ],
  },
  { name: 'Nairobi office', lat: -1.2921, lon: 36.8219, pins: ['e036.0', 'e068.5'] },
  { name: 'Quito hillside', lat: -0.1807, lon: -78.4678, pins: ['w061.0'] },
  { name: 'Singapore rooftop', lat: 1.3521, lon: 103.8198, pins: ['e091.5'] },
  {
    name: 'Los Angeles garage',
    lat: 34.0522,
    lon: -118.2437,
    pins: ['w101.0', 'w075.2', 'e028.2'],
  },
  { name: 'Suva harbour', lat: -18.1416, lon: 178.4419, pins: ['e180.0'] },
  { name: 'Longyearbyen station', lat: 78.2232, lon: 15.6267, pins: ['w000.8'] },
  { name: 'Ice camp', lat: 85, lon: 30 },
];

const AGE_STEP_MS = 5 * 60_000;

export function insertSampleSites(services: Services): void {
  let ageMs = 0;
  const getCurrentTime = (): Date => new Date(services.getCurrentTime().getTime() - ageMs);
  const siteState = createAppStores({ ...services, getCurrentTime }).siteStore.getState();

  SAMPLE_SITES.forEach(({ name, lat, lon, note = '', pins = [], outlines = [] }, index) => {
    ageMs = AGE_STEP_MS * (index + 1) ** 4;
    const { id } = siteState.createSite({
      name,
      lat,
      lon,
      note,
      locationAccuracyM: index === 0 ? 8 : null,
    });
    siteState.savePins(id, pins);
    siteState.saveOutlines(id, outlines);
  });
}
