import { parseCoordinate } from './parseCoordinate';
import { findTypedDirection } from './signedInput';
import { createSearchTextGetter, normalizeSearchText } from './text';

import { roundTo } from '@/geometry/angles';
import type { CatalogSlot } from '@/types/slot';

type SlotPredicate = (slot: CatalogSlot) => boolean;

const getSearchText = createSearchTextGetter((slot: CatalogSlot) => [slot.label, ...slot.services]);

/** A whole number matches every tenth of that degree. Without E or W both sides match. */
function createLongitudePredicate(text: string): SlotPredicate {
  const parsed = parseCoordinate(text, 'lon');
  if (!parsed.ok) return () => false;

  const hasDirection = findTypedDirection(text) !== null;
  const isWest = findTypedDirection(text) === 'negative';
  const hasDecimals = /[.,]\d/.test(text);
  const queryDeg = roundTo(Math.abs(parsed.valueDeg), 1);
  return ({ orbitalLonDeg }) => {
    const slotDeg = roundTo(Math.abs(orbitalLonDeg), 1);
    const isOnQueriedSide = !hasDirection || slotDeg % 180 === 0 || orbitalLonDeg < 0 === isWest;
    return isOnQueriedSide && (hasDecimals ? slotDeg : Math.floor(slotDeg)) === queryDeg;
  };
}

function createWordPredicate(word: string): SlotPredicate {
  const searchWord = normalizeSearchText(word);
  const matchesLongitude = createLongitudePredicate(word);
  // As search text, "11.9" would match the label "DISH 119" and "7W" would match "117 West".
  const isLongitudeOnly = /^-?\d+([.,]\d|°?[ew]$)/i.test(word);
  return (slot) =>
    matchesLongitude(slot) || (!isLongitudeOnly && getSearchText(slot).includes(searchWord));
}

/** Matches a query against the label, the services and the longitude. Every word must match. */
export function createSlotMatcher(query: string): SlotPredicate {
  // Attaches a separate direction to its number: "28.2 east" becomes "28.2e".
  const compactQuery = query.trim().replace(/([\d°]) *(?:(e)(?:ast)?|(w)(?:est)?)\b/gi, '$1$2$3');
  const wordPredicates = compactQuery.split(/\s+/).map(createWordPredicate);
  return (slot) => wordPredicates.every((matchesWord) => matchesWord(slot));
}
