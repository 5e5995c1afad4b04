import { memo } from 'react';
import { useTimeFormat } from '../../hooks/useTimeFormat';
import type { OwnResult } from '../../redux/selectors/statistics-selectors';
import { ListRow } from '../layout/ListRow';
import { StatusChip } from '../sessions/StatusChip';

export const OwnResultRow = memo(function OwnResultRowView({
  session,
  status,
}: Pick<OwnResult, 'session' | 'status'>) {
  const { formatDateTime } = useTimeFormat();
  return (
    <ListRow
      title={session.title}
      caption={formatDateTime(session.scheduledAt, session.timeZone)}
    >
      <StatusChip status={status} />
    </ListRow>
  );
});
