import { useTranslation } from 'react-i18next';
import type { AttendanceStatus } from '../../domain/attendance/mark';
import { Chip } from '../feedback/Chip';
import { STATUS_APPEARANCES } from './status-appearance';

interface StatusChipProps {
  status: AttendanceStatus;
}

export function StatusChip({ status }: StatusChipProps) {
  const { t } = useTranslation();
  return <Chip label={t(`status.${status}`)} {...STATUS_APPEARANCES[status]} />;
}
