import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { formatAttendedSessions } from '../../i18n/rate-format';
import type { OwnStatistics } from '../../redux/selectors/statistics-selectors';
import { RateBar } from './RateBar';
import { RateCard } from './RateCard';

interface OwnRateCardProps extends PropsWithChildren {
  title: string;
  statistics: OwnStatistics;
}

export function OwnRateCard({ title, statistics, children }: OwnRateCardProps) {
  const { t } = useTranslation();
  const { group, rate } = statistics;
  return (
    <RateCard
      groupId={group.id}
      title={title}
      rate={rate}
      caption={formatAttendedSessions(t, statistics)}
    >
      <RateBar rate={rate} />
      {children}
    </RateCard>
  );
}
