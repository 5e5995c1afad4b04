const SORTABLE_PATTERN: Intl.DateTimeFormatOptions = {
  hourCycle: 'h23',
  year: 'numeric',
  month: '2-digit',
  day: '2-digit',
  hour: '2-digit',
  minute: '2-digit',
};

// Constructing a formatter costs far more than using one.
const formatters = new Map<string, Intl.DateTimeFormat>();

export function isTimeZone(timeZone: string): boolean {
  try {
    return Boolean(new Intl.DateTimeFormat('en-GB', { timeZone }));
  } catch {
    return false;
  }
}

/** Uses the phone's own zone if its OS predates `timeZone`, as older Androids do Europe/Kyiv. */
export function getZonedFormatter(
  pattern: Intl.DateTimeFormatOptions,
  timeZone: string,
): Intl.DateTimeFormat {
  const options = { ...pattern, timeZone };
  const key = JSON.stringify(options);
  const formatter =
    formatters.get(key) ??
    new Intl.DateTimeFormat('en-GB', isTimeZone(timeZone) ? options : pattern);
  formatters.set(key, formatter);
  return formatter;
}

/** Formats `time` as `YYYY-MM-DD HH:mm` on the wall clock of `timeZone`. */
export function formatSortableTime(time: number, timeZone: string): string {
  const formatter = getZonedFormatter(SORTABLE_PATTERN, timeZone);
  const { year, month, day, hour, minute } = Object.fromEntries(
    formatter.formatToParts(time).map(part => [part.type, part.value]),
  );
  return `${year}-${month}-${day} ${hour}:${minute}`;
}
