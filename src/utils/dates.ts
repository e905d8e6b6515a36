import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatCount } from './text';

type DateInput = string | number | Date;

export function formatDate(date: DateInput, options: Intl.DateTimeFormatOptions): string {
  return new Intl.DateTimeFormat(undefined, options).format(new Date(date));
}

/** "6 Jan", with the year when it is not the current one. */
export function formatDay(date: DateInput, now: Date = new Date()): string {
  const isCurrentYear = new Date(date).getFullYear() === now.getFullYear();
  return formatDate(date, {
    day: 'numeric',
    month: 'short',
    year: isCurrentYear ? undefined : 'numeric',
  });
}

/** "6 Jan", for use where the year is already shown. */
export function formatShortDay(date: DateInput): string {
  return formatDate(date, { day: 'numeric', month: 'short' });
}

/** "1 February". */
export function formatLongDay(date: DateInput): string {
  return formatDate(date, { day: 'numeric', month: 'long' });
}

/** "January 2027". */
export function formatMonth(date: DateInput): string {
  return formatDate(date, { month: 'long', year: 'numeric' });
}

/** "Today, 08:12" or "6 Jan, 08:12". */
export function formatDayAndTime(date: DateInput, now: Date = new Date()): string {
  const day = differenceInCalendarDays(now, date) === 0 ? 'Today' : formatDay(date, now);
  return `${day}, ${formatDate(date, { timeStyle: 'short' })}`;
}

/** "Today", "Yesterday", "3 days ago", "2 weeks ago", "5 months ago". */
export function formatAge(date: DateInput, now: Date = new Date()): string {
  const dayCount = differenceInCalendarDays(now, date);
  if (dayCount <= 0) return 'Today';
  if (dayCount === 1) return 'Yesterday';
  if (dayCount < 14) return `${dayCount} days ago`;
  if (dayCount < 60) return `${Math.floor(dayCount / 7)} weeks ago`;
  if (dayCount < 365) return `${Math.floor(dayCount / 30)} months ago`;
  return `${formatCount(Math.floor(dayCount / 365), 'year')} ago`;
}
