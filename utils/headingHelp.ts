import { formatDeclination } from './formatSlots';

import type { MagneticField } from '@/geometry/magneticField';
import type { HeadingReading } from '@/types/heading';

const MANUAL_HELP =
  'You type the heading, so it is as accurate as whatever you read it from. If that is a hand compass, turn on “From a hand compass”.';
const INTERFERENCE_HELP =
  'The magnetic field here is not the one expected at this site. Either there is steel or a magnet nearby, or you are far from the site.';
const SHADOW_HELP =
  'Your shadow correction is applied until you leave this site. Repeat it if you move.';
const IMPROVEMENT_HELP =
  'Phone compasses typically err by 5–10°, often without warning. Stand clear of the dish and of steel, take off any magnetic case and wave the phone in a figure of eight. In sunshine, use the sun check.';

/** Paragraphs that say where a heading comes from and how to improve it. */
export function explainHeadingSource(
  reading: HeadingReading | null,
  isManual: boolean,
  field: MagneticField,
): string {
  if (isManual) return MANUAL_HELP;

  const paragraphs = [
    reading?.source === 'trueSensor'
      ? 'The phone supplies a true heading while it lies flat, with its own rough estimate of accuracy.'
      : `The phone’s magnetic compass, turned to true north by a declination of ${formatDeclination(field)}. The sensor does not report its accuracy.`,
  ];
  if (reading?.hasInterference) paragraphs.push(INTERFERENCE_HELP);
  if (reading && reading.shadowOffsetDeg !== null) paragraphs.push(SHADOW_HELP);
  return [...paragraphs, IMPROVEMENT_HELP].join('\n\n');
}
