import { createSearchTextGetter, normalizeSearchText } from './text';

import type { Site } from '@/types/site';

const getSearchText = createSearchTextGetter((site: Site) => [site.name, site.note]);

/** The sites whose name or note contains every word of query. */
export function filterSites(sites: Site[], query: string): Site[] {
  const words = query.split(/\s+/).map(normalizeSearchText).filter(Boolean);
  if (words.length === 0) return sites;
  return sites.filter((site) => words.every((word) => getSearchText(site).includes(word)));
}
