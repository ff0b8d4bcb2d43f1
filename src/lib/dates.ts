import dayjs from 'dayjs';

export function getCurrentTimestamp(): string {
  return dayjs().toISOString();
}

/** "Today" or "Yesterday" in the device's time zone, or null for any other day. */
export function getRelativeDayName(timestamp: string): 'Today' | 'Yesterday' | null {
  const date = dayjs(timestamp);
  if (date.isSame(dayjs(), 'day')) return 'Today';
  return date.isSame(dayjs().subtract(1, 'day'), 'day') ? 'Yesterday' : null;
}

/** "Jan 3", with the year when it is not the current one. */
export function formatShortDate(timestamp: string): string {
  const date = dayjs(timestamp);
  return date.format(date.isSame(dayjs(), 'year') ? 'MMM D' : 'MMM D, YYYY');
}

/** The time of day for today, on the locale's 12- or 24-hour clock; otherwise the day. */
export function formatTimeOrDay(timestamp: string, locale: string): string {
  const dayName = getRelativeDayName(timestamp);
  if (dayName !== 'Today') return dayName ?? formatShortDate(timestamp);
  return new Date(timestamp).toLocaleTimeString(locale, { hour: 'numeric', minute: '2-digit' });
}

/** "Today", "Yesterday" or "Wednesday, Jan 6". */
export function formatDayHeading(timestamp: string): string {
  return (
    getRelativeDayName(timestamp) ??
    `${dayjs(timestamp).format('dddd')}, ${formatShortDate(timestamp)}`
  );
}

/** "2027-01-08" in the device's time zone. */
export function formatCalendarDate(timestamp: string): string {
  return dayjs(timestamp).format('YYYY-MM-DD');
}
