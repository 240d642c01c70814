import * as fc from 'fast-check';

import { PROPERTY_OPTIONS } from '@/test/support/builders';
import { formatPosition } from '@/utils/formatNumbers';
import { parseCoordinate, parseCoordinatePair } from '@/utils/parseCoordinate';
import { parseAngle, parseLength } from '@/utils/parseNumber';
import { createSignedInput, parseSignedInput, setInputDirection } from '@/utils/signedInput';
import { isPastedChange } from '@/utils/text';

const latitudes = fc.double({ min: -90, max: 90, noNaN: true });
const longitudes = fc.double({ min: -180, max: 180, noNaN: true });

describe('a coordinate', () => {
  test.each([
    ['51,5', 'lat', 51.5],
    [' 51.5° ', 'lat', 51.5],
    ['51.5N', 'lat', 51.5],
    ['n 51.5', 'lat', 51.5],
    ['51.', 'lat', 51],
    ['٥١٫٥', 'lat', 51.5],
    ['51°30\'26"N', 'lat', 51.50722],
    ['51° 30’ 26” s', 'lat', -51.50722],
    ["51º30'26''", 'lat', 51.50722],
    ['51 30 26 N', 'lat', 51.50722],
    ['−0.1', 'lon', -0.1],
    ['–.1', 'lon', -0.1],
    ['0.1 W', 'lon', -0.1],
    ["0°6'W", 'lon', -0.1],
    ["-0°6'", 'lon', -0.1],
    ['180', 'lon', 180],
  ])('%j as %s is %d', (text, axis, expectedDeg) => {
    expect(parseCoordinate(text, axis)).toEqual({
      ok: true,
      valueDeg: expect.closeTo(expectedDeg, 5),
    });
  });

  test.each([
    ['95', /from −90 to 90/],
    ['-51.5 N', /sign or N, not both/],
    ['51.5 E', /N or S/],
    ['N 51.5 S', /one hemisphere/],
    ["51°61'", /under 60/],
    ['51.5abc', /Use degrees/],
    ['1e1', /Use degrees/],
    ['51 30', /Use degrees/],
    ["51.5°30'", /Only the last/],
    ['', /Enter a latitude/],
  ])('%j is refused as a latitude with its cause', (text, expectedMessage) => {
    expect(parseCoordinate(text, 'lat')).toEqual({
      ok: false,
      errorMessage: expect.stringMatching(expectedMessage),
    });
  });
});

describe('a pair', () => {
  test.each([
    '51.5, -0.1',
    '(51.5,-0.1)',
    '51,5; -0,1',
    '51,5, -0,1',
    '51.5\t-0.1',
    "N 51° 30' W 0° 6'",
    '0.1 W 51.5 N',
    '51.5N0.1W',
    '51°30\'00.0"N 0°06\'00.0"W',
  ])('%j is 51.5, −0.1', (text) => {
    expect(parseCoordinatePair(text)).toEqual({
      ok: true,
      lat: 51.5,
      lon: expect.closeTo(-0.1, 8),
    });
  });

  test.each([
    '51,5',
    '51 30',
    '51 30 N',
    '51, 0',
    '51,5,0',
    '51 30.5',
    '51.5N -0.1',
    '51.5N 0.1S',
    '0.1E 51.5W',
    '95.5, 10.5',
  ])('%j is refused', (text) => {
    expect(parseCoordinatePair(text).ok).toBe(false);
  });

  test('parses back from every formatted position', () => {
    fc.assert(
      fc.property(latitudes, longitudes, (lat, lon) => {
        const parsed = parseCoordinatePair(formatPosition({ lat, lon }));
        return (
          parsed.ok &&
          Math.abs(parsed.lat - lat) < 0.000051 &&
          Math.abs(parsed.lon - lon) < 0.000051
        );
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('a signed input', () => {
  test.each([
    [{ text: '0.8', isNegative: true }, -0.8],
    [{ text: '-0.8', isNegative: true }, -0.8],
    [{ text: '0.8E', isNegative: true }, 0.8],
    [setInputDirection({ text: '0.8 W', isNegative: false }, false), 0.8],
  ])('%o is %d', (input, valueDeg) => {
    expect(parseSignedInput(input, 'lon')).toEqual({ ok: true, valueDeg });
  });

  test('parses back from every stored longitude', () => {
    fc.assert(
      fc.property(
        longitudes,
        (lon) => Math.abs(parseSignedInput(createSignedInput(lon), 'lon').valueDeg - lon) < 1e-6,
      ),
      PROPERTY_OPTIONS,
    );
  });
});

describe('a length', () => {
  test.each([
    ['12,5', 12.5],
    ['12.5 m', 12.5],
    ['0,400', 0.4],
  ])('%j is %d', (text, value) => {
    expect(parseLength(text, 'm')).toEqual({ ok: true, value });
  });

  test.each([
    ['1,200', /thousands or decimals/],
    ['12 ft', /unit is set to m/],
    ['0', /more than 0/],
    ['-3', /negative/],
  ])('%j is refused with its cause', (text, expectedMessage) => {
    expect(parseLength(text, 'm').errorMessage).toMatch(expectedMessage);
  });
});

test('no text makes a parser throw or return a non-finite number', () => {
  const numericText = fc.string({ unit: fc.constantFrom(...'0123456789 .,;-−+°\'"’NSEWnmft()\n') });
  fc.assert(
    fc.property(fc.oneof(numericText, fc.string({ unit: 'binary' })), (text) => {
      const results = [
        parseCoordinate(text, 'lat'),
        parseCoordinatePair(text),
        parseAngle(text, { min: 0, max: 90 }),
        parseLength(text, 'ft'),
      ];
      return results.every(({ ok, ...values }) =>
        ok ? Object.values(values).every(Number.isFinite) : values.errorMessage !== '',
      );
    }),
    { ...PROPERTY_OPTIONS, numRuns: 20_000 },
  );
});

test.each([
  ['', '51.5, -0.1', true],
  ['51.5000000001', '1.5, 2.5', true],
  ['51.5, -', '51.5, -0', false],
  ['51.50.1', '51.5 0.1', false],
])('the change from %j to %j is a paste: %s', (previousText, text, expected) => {
  expect(isPastedChange(previousText, text)).toBe(expected);
});
