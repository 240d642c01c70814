import type { NumberRange } from '@/constants/limits';
import type { LengthUnit } from '@/types/settings';

export interface ParseFailure {
  ok: false;
  errorMessage: string;
}

export type ParsedNumber = { ok: true; value: number } | ParseFailure;

/** Unsigned digits with an optional decimal point or comma. */
export const DECIMAL_PATTERN = String.raw`(?:\d+(?:[.,]\d*)?|[.,]\d+)`;

const SIGNED_DECIMAL = new RegExp(String.raw`^([+-]?)\s*(${DECIMAL_PATTERN})\s*°?$`);
const MAX_LENGTH_VALUE = 10_000;

export function createFailure(errorMessage: string): ParseFailure {
  return { ok: false, errorMessage };
}

/** Replaces the characters that keyboards and web pages substitute for - ° ' " and the digits. */
export function normalizeNumericText(text: string): string {
  return text
    .replace(/[\u200b-\u200f\u202a-\u202e\u2066-\u2069]/g, '')
    .replace(/[\u0660-\u0669\u06f0-\u06f9\uff10-\uff19]/g, (digit) =>
      String(digit.charCodeAt(0) % 16),
    )
    .replace(/\u066b/g, '.')
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(/[º˚]/g, '°')
    .replace(/[‘’′´]/g, "'")
    .replace(/[“”″]|''/g, '"')
    .replace(/\s+/g, ' ')
    .trim();
}

export function convertDecimalText(digits: string): number {
  return Number(digits.replace(',', '.'));
}

function parseDecimal(text: string): ParsedNumber {
  const normalized = normalizeNumericText(text);
  if (normalized === '') return createFailure('Enter a number');

  const match = SIGNED_DECIMAL.exec(normalized);
  if (!match) return createFailure('Use digits and one decimal point, like 12.5');

  const magnitude = convertDecimalText(match[2]);
  return { ok: true, value: match[1] === '-' ? 0 - magnitude : magnitude };
}

export function parseAngle(text: string, { min, max }: NumberRange): ParsedNumber {
  const parsed = parseDecimal(text);
  if (parsed.ok && (parsed.value < min || parsed.value > max)) {
    return createFailure(`Must be from ${min}° to ${max}°`);
  }
  return parsed;
}

/** Accepts the selected unit's symbol after the number. */
export function parseLength(
  text: string,
  unit: LengthUnit,
  { allowsZero = false } = {},
): ParsedNumber {
  const [, digits, typedUnit = unit] = /^(.*?) ?(m|ft)?$/i.exec(normalizeNumericText(text)) ?? [''];
  if (typedUnit.toLowerCase() !== unit) return createFailure(`The unit is set to ${unit}`);
  if (/^[1-9]\d*,\d{3}$/.test(digits)) {
    return createFailure('The comma could mean thousands or decimals. Leave it out or use a point');
  }

  const parsed = parseDecimal(digits);
  if (!parsed.ok) return parsed;
  if (parsed.value < 0) return createFailure('Cannot be negative');
  if (parsed.value === 0 && !allowsZero) return createFailure('Must be more than 0');
  if (parsed.value > MAX_LENGTH_VALUE) return createFailure(`Must be at most 10,000 ${unit}`);
  return parsed;
}
