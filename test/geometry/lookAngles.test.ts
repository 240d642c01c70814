import * as fc from 'fast-check';

import { normalizeSignedDeg } from '@/geometry/angles';
import { computeHorizonDeltaDeg, computeLookAngles } from '@/geometry/lookAngles';
import published from '@/test/fixtures/publishedLookAngles.json';
import wgs84 from '@/test/fixtures/wgs84LookAngles.json';
import { LONDON, PROPERTY_OPTIONS } from '@/test/support/builders';

const latitudes = fc.double({ min: -90, max: 90, noNaN: true });
const longitudes = fc.double({ min: -180, max: 180, noNaN: true });
const northernLatitudes = fc.integer({ min: 1, max: 800 }).map((tenths) => tenths / 10);
const deltas = fc.integer({ min: -800, max: 800 }).map((tenths) => tenths / 10);

function expectWithin(actual, expected, tolerances) {
  for (const [key, tolerance] of Object.entries(tolerances)) {
    if (expected[key] !== null)
      expect(Math.abs(actual[key] - expected[key])).toBeLessThanOrEqual(tolerance);
  }
}

test('gives Astra 2 from London as 145.5°, 25.4°, 20.7° and 39,034 km', () => {
  expect(computeLookAngles(LONDON, 28.2)).toEqual({
    azTrueDeg: expect.closeTo(145.5, 1),
    elDeg: expect.closeTo(25.4, 1),
    skewDeg: expect.closeTo(20.7, 1),
    distanceKm: expect.closeTo(39034, 0),
  });
});

test.each(wgs84.cases)('agrees with WGS84 at $lat, $lon for $orbitalLonDeg', (row) => {
  const tolerances = { azTrueDeg: 0.05, elDeg: 0.05, skewDeg: 0.4, distanceKm: 12 };
  expectWithin(computeLookAngles(row, row.orbitalLonDeg), row.expected, tolerances);
});

test.each(published.cases)('agrees with the published figures of $id', (row) => {
  const tolerances = { azTrueDeg: 0.1, elDeg: 0.1, skewDeg: 0.1, distanceKm: 12 };
  expectWithin(computeLookAngles(row, row.orbitalLonDeg), row.expected, tolerances);
});

test.each([
  [0, 10, 10],
  [-0, 0, -0],
  [0, 180, -180],
])('has azimuth 180° and skew 0° at the zenith of %d, %d', (lat, lon, orbitalLonDeg) => {
  expect(computeLookAngles({ lat, lon }, orbitalLonDeg)).toMatchObject({
    azTrueDeg: 180,
    elDeg: 90,
    skewDeg: 0,
  });
});

test('keeps a slot more than 90° to the east in the eastern half of the sky', () => {
  expect(computeLookAngles(LONDON, 120).azTrueDeg).toBeLessThan(90);
});

test('returns finite values and 0 ≤ azimuth < 360 for every input in range', () => {
  fc.assert(
    fc.property(latitudes, longitudes, longitudes, (lat, lon, orbitalLonDeg) => {
      const angles = computeLookAngles({ lat, lon }, orbitalLonDeg);
      return (
        Object.values(angles).every(Number.isFinite) &&
        angles.azTrueDeg >= 0 &&
        angles.azTrueDeg < 360
      );
    }),
    PROPERTY_OPTIONS,
  );
});

test('mirrors azimuth and skew between the hemispheres', () => {
  fc.assert(
    fc.property(northernLatitudes, deltas, (lat, deltaDeg) => {
      const north = computeLookAngles({ lat, lon: 0 }, deltaDeg);
      const south = computeLookAngles({ lat: -lat, lon: 0 }, deltaDeg);
      expect(normalizeSignedDeg(north.azTrueDeg + south.azTrueDeg - 180)).toBeCloseTo(0, 8);
      expect(south.skewDeg).toBeCloseTo(-north.skewDeg, 8);
      expect(south.elDeg).toBeCloseTo(north.elDeg, 8);
    }),
    PROPERTY_OPTIONS,
  );
});

test('gives the same angles across the antimeridian as across Greenwich', () => {
  fc.assert(
    fc.property(northernLatitudes, deltas, (lat, deltaDeg) => {
      const actual = computeLookAngles({ lat, lon: 179.5 }, normalizeSignedDeg(179.5 + deltaDeg));
      const tolerances = { azTrueDeg: 1e-6, elDeg: 1e-6, skewDeg: 1e-6, distanceKm: 1e-6 };
      expectWithin(actual, computeLookAngles({ lat, lon: 0 }, deltaDeg), tolerances);
    }),
    PROPERTY_OPTIONS,
  );
});

test.each([
  [81.2, true],
  [81.4, false],
  [-81.4, false],
  [90, false],
])('at latitude %d the arc is visible: %s', (latDeg, expected) => {
  expect(computeHorizonDeltaDeg(latDeg) !== null).toBe(expected);
});
