import { computeSeparationDeg } from '@/geometry/angles';
import { getSkyPoint } from '@/geometry/chartScene';
import { computeLookAngles } from '@/geometry/lookAngles';
import {
  castsUsableShadow,
  findSunAzimuthCrossings,
  findSunPasses,
  getSunPosition,
  groupSunPasses,
} from '@/geometry/sun';
import reference from '@/test/fixtures/sunAzimuthCases.json';
import { LONDON, NAIROBI, SYDNEY } from '@/test/support/builders';

const HOUR_MS = 3_600_000;
const YEAR_2027 = { start: new Date('2027-01-01'), end: new Date('2028-01-01') };

function createDayRange(isoDate) {
  const start = new Date(isoDate);
  return { start, end: new Date(start.getTime() + 24 * HOUR_MS) };
}

test.each(reference.cases)('finds the crossing at $expectedTime within 60 s', (row) => {
  const expectedMs = Date.parse(row.expectedTime);
  const range = {
    start: new Date(expectedMs - 6.1 * HOUR_MS),
    end: new Date(expectedMs + 6 * HOUR_MS),
  };
  const [crossing] = findSunAzimuthCrossings(row, row.azTrueDeg, range);
  expect(Math.abs(crossing - expectedMs)).toBeLessThan(60_000);
});

test('ignores a crossing below the horizon', () => {
  expect(findSunAzimuthCrossings(LONDON, 0, createDayRange('2027-01-11T12:00Z'))).toEqual([]);
});

test('ignores the opposite azimuth under the midnight sun', () => {
  expect(
    findSunAzimuthCrossings({ lat: 78.2, lon: 15.6 }, 180, createDayRange('2027-06-21')),
  ).toHaveLength(1);
});

test('finds both crossings of a day on which the tropical sun reverses in azimuth', () => {
  expect(
    findSunAzimuthCrossings({ lat: 15, lon: 0 }, 70, createDayRange('2027-06-21')),
  ).toHaveLength(2);
});

describe.each([
  ['London', LONDON, 28.2],
  ['Sydney', SYDNEY, 156],
  ['Nairobi', NAIROBI, 68.5],
  ['Nairobi, overhead', NAIROBI, 36],
])('sun passes from %s', (_city, site, orbitalLonDeg) => {
  const target = getSkyPoint(computeLookAngles(site, orbitalLonDeg));
  const passes = findSunPasses(site, target, YEAR_2027);

  function getSeparationDeg(timeMs) {
    const sun = getSunPosition(site, new Date(timeMs));
    return computeSeparationDeg(sun.azDeg, sun.elDeg, target.azDeg, target.elDeg);
  }

  test('come in two seasons a year', () => {
    expect(groupSunPasses(passes)).toHaveLength(2);
  });

  test('are the days found by a minute-by-minute search of the spring', () => {
    const expectedDays = new Set();
    const endMs = Date.parse('2027-04-30');
    for (let timeMs = Date.parse('2027-02-15'); timeMs < endMs; timeMs += 60_000) {
      if (getSeparationDeg(timeMs) <= 1)
        expectedDays.add(new Date(timeMs).toISOString().slice(0, 10));
    }
    expect(groupSunPasses(passes)[0].map((pass) => pass.toISOString().slice(0, 10))).toEqual([
      ...expectedDays,
    ]);
  });
});

test.each([
  [-1, false],
  [30, true],
  [70, false],
])('a sun at %d° casts a usable shadow: %s', (elDeg, expected) => {
  expect(castsUsableShadow({ azDeg: 180, elDeg })).toBe(expected);
});
