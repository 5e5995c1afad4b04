import type { TFunction } from 'i18next';
import type { Tally } from '../domain/attendance/statistics';

export function formatRate(t: TFunction, rate: Tally['rate']): string {
  return rate === null
    ? t('stats.noRate')
    : t('stats.rate', { rate: rate.toFixed(1) });
}

/** One person's tally over the closed sessions, in words. */
export function formatAttendedSessions(
  t: TFunction,
  { presentCount, absentCount }: Tally,
): string {
  const count = presentCount + absentCount;
  return count === 0
    ? t('stats.noSessions')
    : t('stats.attended', { presentCount, count });
}
