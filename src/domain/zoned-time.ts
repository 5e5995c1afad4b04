// Constructing a formatter costs far more than using one.
const formatters = new Map<string, Intl.DateTimeFormat>();

function createFormatter(timeZone: string): Intl.DateTimeFormat {
  return new Intl.DateTimeFormat('en-US', {
    timeZone,
    hourCycle: 'h23',
    year: 'numeric',
    month: '2-digit',
    day: '2-digit',
    hour: '2-digit',
    minute: '2-digit',
  });
}

export function isTimeZone(timeZone: string): boolean {
  try {
    createFormatter(timeZone);
    return true;
  } catch {
    return false;
  }
}

/** Formats `time` as `YYYY-MM-DD HH:mm` on the wall clock of `timeZone`. */
export function formatSortableTime(time: number, timeZone: string): string {
  const formatter = formatters.get(timeZone) ?? createFormatter(timeZone);
  formatters.set(timeZone, formatter);
  const { year, month, day, hour, minute } = Object.fromEntries(
    formatter.formatToParts(time).map(part => [part.type, part.value]),
  );
  return `${year}-${month}-${day} ${hour}:${minute}`;
}
