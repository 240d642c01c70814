import { formatIsoDate } from '@/utils/formatDates';

export const PDF_DIRECTORY = 'handoffs';

/** At four bytes a character this keeps a file name well under the 255-byte limit. */
const MAX_NAME_LENGTH = 40;

/** Keeps the letters and digits of any script and replaces everything else with hyphens. */
function sanitizeName(siteName: string): string {
  const words = siteName
    .normalize('NFC')
    .replace(/['’]/g, '')
    .match(/[\p{L}\p{N}][\p{L}\p{M}\p{N}]*/gu);
  const characters = Array.from(words?.join('-') ?? 'Site');
  return characters.slice(0, MAX_NAME_LENGTH).join('').replace(/-$/, '');
}

/** File systems may ignore case and decompose accents. */
function normalizePath(path: string): string {
  return path.normalize('NFC').toLowerCase();
}

/** "handoffs/Test-Roof-2027-01-11.pdf", with a counter if that is among existingPaths. */
export function createPdfPath(
  siteName: string,
  date: Date,
  existingPaths: readonly string[],
): string {
  const takenPaths = new Set(existingPaths.map(normalizePath));
  const basePath = `${PDF_DIRECTORY}/${sanitizeName(siteName)}-${formatIsoDate(date)}`;
  let path = `${basePath}.pdf`;
  for (let copyNumber = 2; takenPaths.has(normalizePath(path)); copyNumber++) {
    path = `${basePath}-${copyNumber}.pdf`;
  }
  return path;
}

export function getFileName(path: string): string {
  return path.slice(path.lastIndexOf('/') + 1);
}
