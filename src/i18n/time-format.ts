import { getZonedFormatter } from '../domain/zoned-time';

const PATTERNS = {
  day: { day: 'numeric', month: 'short' },
  date: { day: 'numeric', month: 'short', year: 'numeric' },
  year: { year: 'numeric' },
  time: { hour: '2-digit', minute: '2-digit', hourCycle: 'h23' },
  zonedTime: {
    hour: '2-digit',
    minute: '2-digit',
    hourCycle: 'h23',
    timeZoneName: 'short',
  },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type Pattern = keyof typeof PATTERNS;

/** `time` is in epoch milliseconds and is shown on the wall clock of `timeZone`. */
type FormatFunction = (time: number, timeZone: string) => string;

export interface TimeFormat {
  /** "20 May" */
  formatDay: FormatFunction;
  /** "20 May 2027" */
  formatDate: FormatFunction;
  /** "08:00", followed by the zone if the phone's clock reads otherwise. */
  formatTime: FormatFunction;
  /** "20 May 08:00", with the year if it is not the current one. */
  formatDateTime: FormatFunction;
}

export interface PhoneTime {
  getWallTime(): number;
  getTimeZone(): string;
}

function formatPattern(pattern: Pattern, time: number, timeZone: string) {
  return getZonedFormatter(PATTERNS[pattern], timeZone).format(time);
}

export function createTimeFormat(phone: PhoneTime): TimeFormat {
  function formatTime(time: number, timeZone: string) {
    // Compares clock readings, not zone ids, since one zone can have several ids.
    const text = formatPattern('time', time, timeZone);
    return text === formatPattern('time', time, phone.getTimeZone())
      ? text
      : formatPattern('zonedTime', time, timeZone);
  }

  function formatDateTime(time: number, timeZone: string) {
    const isCurrentYear =
      formatPattern('year', time, timeZone) ===
      formatPattern('year', phone.getWallTime(), timeZone);
    const date = formatPattern(isCurrentYear ? 'day' : 'date', time, timeZone);
    return `${date} ${formatTime(time, timeZone)}`;
  }

  return {
    formatDay: (time, timeZone) => formatPattern('day', time, timeZone),
    formatDate: (time, timeZone) => formatPattern('date', time, timeZone),
    formatTime,
    formatDateTime,
  };
}
