/** Counts code points, as SQLite's length() does. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}

export function truncateText(text: string, maxLength: number): string {
  const characters = Array.from(text);
  if (characters.length <= maxLength) return text;
  return `${characters
    .slice(0, maxLength - 1)
    .join('')
    .trimEnd()}…`;
}

/** Removes case, accents, spaces and punctuation, so that "turksat" matches "Türksat". */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFD')
    .toLowerCase()
    .replace(/[\u0300-\u036f\s'’.,/()!-]/g, '');
}

/** True if one edit inserted several characters, which a keystroke does not. */
export function isPastedChange(previousText: string, text: string): boolean {
  const sharedLength = Math.min(previousText.length, text.length);
  let keptCount = 0;
  while (keptCount < sharedLength && previousText[keptCount] === text[keptCount]) keptCount++;
  for (let fromEnd = 1; keptCount < sharedLength; fromEnd++, keptCount++) {
    if (previousText[previousText.length - fromEnd] !== text[text.length - fromEnd]) break;
  }
  return text.length - keptCount > 1;
}

export function getErrorMessage(error: unknown): string {
  return error instanceof Error ? error.message : String(error);
}

/** Returns a function that normalizes an item's fields for search, once per item. */
export function createSearchTextGetter<Item extends object>(
  getFields: (item: Item) => string[],
): (item: Item) => string {
  const cache = new WeakMap<Item, string>();
  return (item) => {
    const searchText = cache.get(item) ?? getFields(item).map(normalizeSearchText).join('\n');
    cache.set(item, searchText);
    return searchText;
  };
}
