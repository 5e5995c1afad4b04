const SORTABLE_PATTERN: Intl.DateTimeFormatOptions = {
  hourCycle: 'h23',
  year: 'numeric',
  month: '2-digit',
  day: '2-digit',
  hour: '2-digit',
  minute: '2-digit',
};

// Hermes accepts only the names that the phone's OS lists, which may be either of these.
const RENAMED_ZONES = [
  ['Africa/Asmara', 'Africa/Asmera'],
  ['America/Argentina/Buenos_Aires', 'America/Buenos_Aires'],
  ['America/Indiana/Indianapolis', 'America/Indianapolis'],
  ['America/Nuuk', 'America/Godthab'],
  ['Asia/Ho_Chi_Minh', 'Asia/Saigon'],
  ['Asia/Kathmandu', 'Asia/Katmandu'],
  ['Asia/Kolkata', 'Asia/Calcutta'],
  ['Asia/Yangon', 'Asia/Rangoon'],
  ['Atlantic/Faroe', 'Atlantic/Faeroe'],
  ['Europe/Kyiv', 'Europe/Kiev'],
  ['Pacific/Chuuk', 'Pacific/Truk'],
  ['Pacific/Kanton', 'Pacific/Enderbury'],
  ['Pacific/Pohnpei', 'Pacific/Ponape'],
];

// Constructing a formatter costs far more than using one.
const formatters = new Map<string, Intl.DateTimeFormat>();

function isKnownZone(timeZone: string): boolean {
  try {
    return Boolean(new Intl.DateTimeFormat('en-GB', { timeZone }));
  } catch {
    return false;
  }
}

function findKnownName(timeZone: string): string | undefined {
  const names = RENAMED_ZONES.find(pair => pair.includes(timeZone));
  return (names ?? [timeZone]).find(isKnownZone);
}

/** Uses the phone's own zone if its OS knows `timeZone` under no name. */
export function getZonedFormatter(
  pattern: Intl.DateTimeFormatOptions,
  timeZone: string,
): Intl.DateTimeFormat {
  const key = JSON.stringify([pattern, timeZone]);
  const formatter =
    formatters.get(key) ??
    new Intl.DateTimeFormat('en-GB', {
      ...pattern,
      timeZone: findKnownName(timeZone),
    });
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
