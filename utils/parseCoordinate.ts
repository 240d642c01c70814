import {
  convertDecimalText,
  createFailure,
  DECIMAL_PATTERN,
  normalizeNumericText,
  type ParseFailure,
} from './parseNumber';

export type Axis = 'lat' | 'lon';
export type ParsedCoordinate = { ok: true; valueDeg: number } | ParseFailure;
export type ParsedCoordinatePair = { ok: true; lat: number; lon: number } | ParseFailure;

/** A signed angle whose axis is known only if it had a hemisphere letter. */
interface ParsedAngle {
  ok: true;
  valueDeg: number;
  axis: Axis | null;
}

const AXIS_LETTERS: Record<Axis, [positive: string, negative: string]> = {
  lat: ['N', 'S'],
  lon: ['E', 'W'],
};
const AXIS_LIMITS_DEG: Record<Axis, number> = { lat: 90, lon: 180 };
export const AXIS_NAMES: Record<Axis, string> = { lat: 'Latitude', lon: 'Longitude' };
const MAX_PAIR_LENGTH = 100;

const NUMBER = `(${DECIMAL_PATTERN})`;
const DIRECTED_ANGLE = /^([NSEW]?) ?([+-]?) ?(.*?) ?([NSEW]?)$/;
const MARKED_ANGLE = new RegExp(`^${NUMBER}(?: ?°(?: ?${NUMBER}(?: ?'(?: ?${NUMBER} ?"?)?)?)?)?$`);
const SPACED_ANGLE = new RegExp(`^${NUMBER} ${NUMBER}(?: ${NUMBER})?$`);
/** "51, 0" may be a decimal and "51 30.5" may be degrees and minutes. */
const AMBIGUOUS_PAIR = /^[+-]?\d+(?:[ ,]+\d+| \d+[.,]\d+)$/;

const FORMAT_FAILURE = createFailure('Use degrees, like 51.5 or 51°30′26″');
const NOT_A_PAIR_FAILURE = createFailure('Use a latitude and a longitude, like 51.5, −0.1');

function parseMagnitude(text: string, hasLetter: boolean): ParsedCoordinate {
  // Without a hemisphere letter, numbers separated by spaces may be a latitude and a longitude.
  const match = MARKED_ANGLE.exec(text) ?? (hasLetter ? SPACED_ANGLE.exec(text) : null);
  if (!match) return FORMAT_FAILURE;

  const parts = match.slice(1).filter((part) => part !== undefined);
  if (parts.slice(0, -1).some((part) => /[.,]/.test(part))) {
    return createFailure('Only the last of degrees, minutes and seconds can have decimals');
  }
  const [degrees, minutes = 0, seconds = 0] = parts.map(convertDecimalText);
  if (minutes >= 60 || seconds >= 60) return createFailure('Minutes and seconds must be under 60');
  return { ok: true, valueDeg: degrees + minutes / 60 + seconds / 3600 };
}

function parseDirectedAngle(text: string): ParsedAngle | ParseFailure {
  const [, prefix, sign, digits, suffix] = DIRECTED_ANGLE.exec(text) ?? [];
  const letter = prefix || suffix;
  const magnitude = parseMagnitude(digits, letter !== '');
  if (!magnitude.ok) return magnitude;
  if (prefix && suffix) return createFailure('Use one hemisphere letter');
  if (sign && letter) return createFailure(`Use either the ${sign} sign or ${letter}, not both`);

  const isNegative = sign === '-' || letter === 'S' || letter === 'W';
  const letterAxis = AXIS_LETTERS.lat.includes(letter) ? 'lat' : 'lon';
  return {
    ok: true,
    valueDeg: isNegative ? 0 - magnitude.valueDeg : magnitude.valueDeg,
    axis: letter ? letterAxis : null,
  };
}

function validateAngle(angle: ParsedAngle, axis: Axis): ParsedCoordinate {
  const limitDeg = AXIS_LIMITS_DEG[axis];
  if (angle.axis !== null && angle.axis !== axis) {
    return createFailure(`${AXIS_NAMES[axis]} is ${AXIS_LETTERS[axis].join(' or ')}`);
  }
  if (Math.abs(angle.valueDeg) > limitDeg) {
    return createFailure(`${AXIS_NAMES[axis]} must be from −${limitDeg} to ${limitDeg}`);
  }
  return { ok: true, valueDeg: angle.valueDeg };
}

export function parseCoordinate(text: string, axis: Axis): ParsedCoordinate {
  const normalized = normalizeNumericText(text).toUpperCase();
  if (normalized === '') return createFailure(`Enter a ${AXIS_NAMES[axis].toLowerCase()}`);

  const angle = parseDirectedAngle(normalized);
  return angle.ok ? validateAngle(angle, axis) : angle;
}

/** Every way to read text as two angles with hemisphere letters on both or on neither. */
function findAnglePairs(text: string): [ParsedAngle, ParsedAngle][] {
  const spaced = text.replace(/ ?([NSEW]) ?/g, ' $1 ').trim();
  const pairs: [ParsedAngle, ParsedAngle][] = [];
  for (const separator of spaced.matchAll(/ ?[,;/] ?| /g)) {
    const first = parseDirectedAngle(spaced.slice(0, separator.index));
    const second = parseDirectedAngle(spaced.slice(separator.index + separator[0].length));
    if (first.ok && second.ok && (first.axis === null) === (second.axis === null)) {
      pairs.push([first, second]);
    }
  }
  return pairs;
}

/** Latitude comes first unless hemisphere letters say otherwise. */
export function parseCoordinatePair(text: string): ParsedCoordinatePair {
  const normalized = normalizeNumericText(text)
    .toUpperCase()
    .replace(/^[([] ?(.*?) ?[)\]]$/, '$1');
  if (parseDirectedAngle(normalized).ok) return NOT_A_PAIR_FAILURE;

  const pairs = normalized.length <= MAX_PAIR_LENGTH ? findAnglePairs(normalized) : [];
  if (pairs.length === 0) return NOT_A_PAIR_FAILURE;
  if (pairs.length > 1 || AMBIGUOUS_PAIR.test(normalized)) {
    return createFailure(
      'This can be read in more than one way. Separate the pair with a semicolon',
    );
  }

  const [first, second] = pairs[0];
  const lat = validateAngle(first.axis === 'lon' ? second : first, 'lat');
  const lon = validateAngle(first.axis === 'lon' ? first : second, 'lon');
  if (!lat.ok) return lat;
  if (!lon.ok) return lon;
  return { ok: true, lat: lat.valueDeg, lon: lon.valueDeg };
}

/** Why text that holds two angles cannot stay in one field; null if it does not hold two. */
export function findPairProblem(text: string): string | null {
  const pair = parseCoordinatePair(text);
  if (pair.ok) return 'This looks like two values. Enter only one here';
  return pair === NOT_A_PAIR_FAILURE ? null : pair.errorMessage;
}
