import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Tally } from '../../domain/attendance/statistics';
import { formatRate } from '../../i18n/rate-format';
import { Card } from '../layout/Card';
import { WrapRow } from '../layout/WrapRow';
import { UnsyncedChip } from '../sync/UnsyncedChip';
import { ThemedText } from '../text/ThemedText';

interface RateCardProps extends PropsWithChildren {
  groupId: string;
  title: string;
  rate: Tally['rate'];
  caption: string;
}

export function RateCard({
  groupId,
  title,
  rate,
  caption,
  children,
}: RateCardProps) {
  const { t } = useTranslation();
  return (
    <Card>
      <View>
        <WrapRow justifyContent="space-between">
          <ThemedText role="heading" variant="label">
            {title}
          </ThemedText>
          <UnsyncedChip groupOrSessionId={groupId} />
        </WrapRow>
        <ThemedText variant="figure">{formatRate(t, rate)}</ThemedText>
        <ThemedText variant="caption" isMuted>
          {caption}
        </ThemedText>
      </View>
      {children}
    </Card>
  );
}
