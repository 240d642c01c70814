import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { format } from 'date-fns/format';

import { formatCount } from './formatNumbers';

// All dates are formatted in the phone's time zone.

export function formatDate(date: Date): string {
  return format(date, 'd MMMM yyyy');
}

export function formatDateTime(date: Date): string {
  return format(date, 'd MMM yyyy, HH:mm');
}

export function formatWeekday(date: Date): string {
  return format(date, 'EEE d MMM');
}

export function formatTime(date: Date): string {
  return format(date, 'HH:mm');
}

/** "GMT+1". */
export function formatUtcOffset(date: Date): string {
  return format(date, 'O');
}

export function formatIsoDate(date: Date): string {
  return format(date, 'yyyy-MM-dd');
}

/** "5 minutes ago", "yesterday" or "4 Jan". */
export function formatRelativeTime(date: Date, now: Date): string {
  const minuteCount = differenceInMinutes(now, date);
  const dayCount = differenceInCalendarDays(now, date);
  if (minuteCount < 1) return 'just now';
  if (minuteCount < 60) return `${formatCount(minuteCount, 'minute')} ago`;
  if (dayCount === 0) return `${formatCount(Math.floor(minuteCount / 60), 'hour')} ago`;
  if (dayCount === 1) return 'yesterday';
  return format(date, date.getFullYear() === now.getFullYear() ? 'd MMM' : 'd MMM yyyy');
}

/** "28 Feb – 4 Mar 2027", or one date if both are on the same day. */
export function formatDateRange(start: Date, end: Date): string {
  const endText = format(end, 'd MMM yyyy');
  return differenceInCalendarDays(end, start) === 0
    ? endText
    : `${format(start, 'd MMM')} – ${endText}`;
}
