import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import type { OwnStatistics } from '../../redux/selectors/statistics-selectors';
import { PillButton } from '../buttons/PillButton';
import { OwnRateCard } from './OwnRateCard';
import { OwnResultRow } from './OwnResultRow';

/** The group's Stats tab lists the rest. */
const MAX_RESULT_COUNT = 6;

interface OwnGroupCardProps {
  statistics: OwnStatistics;
}

export const OwnGroupCard = memo(function OwnGroupCardView({
  statistics,
}: OwnGroupCardProps) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { group, results } = statistics;
  return (
    <OwnRateCard title={group.name} statistics={statistics}>
      {results.slice(0, MAX_RESULT_COUNT).map(({ session, status }) => (
        <OwnResultRow key={session.id} session={session} status={status} />
      ))}
      {results.length > MAX_RESULT_COUNT && (
        <PillButton
          label={t('stats.allSessions', { count: results.length })}
          variant="secondary"
          isCompact
          onPress={() =>
            navigation.navigate('Group', {
              groupId: group.id,
              initialTab: 'Stats',
            })
          }
        />
      )}
    </OwnRateCard>
  );
});
