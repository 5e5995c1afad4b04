import { createContext } from 'react';
import type { TimeFormat } from '../i18n/time-format';
import { useRequiredContext } from './useRequiredContext';

export const TimeFormatContext = createContext<TimeFormat | null>(null);

export function useTimeFormat(): TimeFormat {
  return useRequiredContext(TimeFormatContext, 'TimeFormatContext');
}
