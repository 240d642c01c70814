import { CATALOG_SLOTS, NOW } from '@/test/support/builders';
import { formatRelativeTime } from '@/utils/formatDates';
import { formatTurn } from '@/utils/formatHeading';
import {
  formatAngle,
  formatAzimuth,
  formatDistance,
  formatEastWest,
  formatHeading,
  formatHeightLimit,
} from '@/utils/formatNumbers';
import { formatSkew } from '@/utils/formatSkew';
import { createSlotMatcher } from '@/utils/slotSearch';

test.each([
  [formatAzimuth, 359.96, '0.0°'],
  [formatHeading, 359.6, '0°'],
  [formatAngle, -0.04, '0.0°'],
  [formatAngle, -5, '−5.0°'],
  [formatDistance, 39033.6, '39,034 km'],
  [formatEastWest, -0.8, '0.8°W'],
  [formatEastWest, -180, '180.0°'],
  [formatTurn, 18.6, 'turn 19° right'],
  [formatTurn, -23.2, 'turn 23° left'],
])('%p formats %d as %s', (format, value, expected) => {
  expect(format(value)).toBe(expected);
});

test.each([
  [52.99, 'ft', '52 ft'],
  [11.99, 'm', '11.9 m'],
  [9.999999999999998, 'm', '10.0 m'],
])('a height limit of %d %s is rounded down to %s', (height, unit, expected) => {
  expect(formatHeightLimit(height, unit)).toBe(expected);
});

test.each([
  [20.7, 51.5, '20.7° counter-clockwise'],
  [-0.6, 51.5, '0.6° clockwise'],
  [-0.04, 51.5, '0.0°'],
  [-89.4, -0.18, '≈90° (near equator)'],
  [61.5, -0.18, '≈90° (near equator), computed 61.5° counter-clockwise'],
  [88, 0.5, '88.0° counter-clockwise'],
])('skew %d at latitude %d reads %s', (skewDeg, latDeg, expected) => {
  expect(formatSkew(skewDeg, latDeg).full).toBe(expected);
});

test('skew is reversed for someone facing the dish', () => {
  expect(formatSkew(20.7, 51.5).facingDirection).toBe('clockwise');
});

test.each([
  ['2027-04-12T10:29:30Z', 'just now'],
  ['2027-04-12T10:25:00Z', '5 minutes ago'],
  ['2027-04-12T09:00:00Z', '1 hour ago'],
  ['2027-04-11T20:00:00Z', 'yesterday'],
  ['2027-01-04T12:00:00Z', '4 Jan'],
  ['2026-01-04T12:00:00Z', '4 Jan 2026'],
])('an edit at %s was %s', (time, expected) => {
  expect(formatRelativeTime(new Date(time), new Date(NOW))).toBe(expected);
});

test.each([
  ['astra', [4.8, 19.2, 23.5, 28.2]],
  ['Astra 2', [28.2]],
  ['turksat', [42]],
  ['freesat', [28.2]],
  ['hotbird', [13]],
  ["es'hail", [25.5, 25.9]],
  ['28.2E', [28.2]],
  ['28,2', [28.2]],
  ['28.2° east', [28.2]],
  ['28E', [28.2]],
  ['7W', [-7]],
  ['-0.8', [-0.8]],
  ['eutelsat 16', [16]],
  ['eutelsat 7 west', [-7]],
  ['11.9', []],
])('the search %j finds %j', (query, expectedLongitudes) => {
  expect(CATALOG_SLOTS.filter(createSlotMatcher(query)).map((slot) => slot.orbitalLonDeg)).toEqual(
    expectedLongitudes,
  );
});
