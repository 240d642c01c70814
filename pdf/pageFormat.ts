import type { PageFormat } from '@/device/services';

const MARGIN = 36;
const A4: PageFormat = { width: 595, height: 842, margin: MARGIN };
const LETTER: PageFormat = { width: 612, height: 792, margin: MARGIN };

const LETTER_REGION_CODES = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ');

export function getPageFormat(regionCode: string | null): PageFormat {
  return regionCode !== null && LETTER_REGION_CODES.includes(regionCode) ? LETTER : A4;
}
