import { formatInputNumber } from './formatNumbers';
import { type Axis, parseCoordinate, type ParsedCoordinate } from './parseCoordinate';
import { normalizeNumericText } from './parseNumber';

/** The state of a text field and its N/S or E/W switch. */
export interface SignedInput {
  text: string;
  isNegative: boolean;
}

export const EMPTY_SIGNED_INPUT: SignedInput = { text: '', isNegative: false };

export function createSignedInput(valueDeg: number): SignedInput {
  return { text: formatInputNumber(Math.abs(valueDeg)), isNegative: valueDeg < 0 };
}

/** The sign or hemisphere letter in text, if any. It takes precedence over the switch. */
export function findTypedDirection(text: string): 'positive' | 'negative' | null {
  const normalized = normalizeNumericText(text);
  if (/^[-SW]|[SW]$/i.test(normalized)) return 'negative';
  return /^[+NE]|[NE]$/i.test(normalized) ? 'positive' : null;
}

export function isInputNegative({ text, isNegative }: SignedInput): boolean {
  const typedDirection = findTypedDirection(text);
  return typedDirection === null ? isNegative : typedDirection === 'negative';
}

/** Sets the switch and removes any typed direction, which would otherwise override it. */
export function setInputDirection({ text }: SignedInput, isNegative: boolean): SignedInput {
  return { text: normalizeNumericText(text).replace(/^[-+NSEW ]+|[NSEW ]+$/gi, ''), isNegative };
}

export function parseSignedInput(input: SignedInput, axis: Axis): ParsedCoordinate {
  const parsed = parseCoordinate(input.text, axis);
  if (!parsed.ok) return parsed;
  const magnitudeDeg = Math.abs(parsed.valueDeg);
  return { ok: true, valueDeg: isInputNegative(input) ? 0 - magnitudeDeg : magnitudeDeg };
}
