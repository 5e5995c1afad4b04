import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useLiveCountValue } from '../../hooks/useLiveCountValue';
import { usePalette } from '../../hooks/usePalette';
import { SPACING } from '../../themes/metrics';
import type { GroupParams } from '../../types/navigation';
import { IconButton } from '../buttons/IconButton';
import { SearchField } from '../inputs/SearchField';
import { SectionTitle } from '../text/SectionTitle';
import { ThemedText } from '../text/ThemedText';
import { isEveryoneHere } from '../../redux/selectors/live-count-selectors';

interface MissingHeaderProps extends GroupParams {
  canMark: boolean;
  query: string;
  onQueryChange(query: string): void;
}

export function MissingHeader({
  groupId,
  canMark,
  query,
  onQueryChange,
}: MissingHeaderProps) {
  const { t } = useTranslation();
  const palette = usePalette();
  const [isSearchOpen, setIsSearchOpen] = useState(false);
  const isComplete = useLiveCountValue(groupId, isEveryoneHere);

  return (
    <>
      {isComplete ? (
        <View style={styles.complete}>
          <ThemedText
            role="heading"
            variant="title"
            color={palette.tones.positive.text}
            isCentered
          >
            {t('capture.everyoneHere')}
          </ThemedText>
          <ThemedText variant="caption" isMuted isCentered>
            {t('capture.everyoneHereHint')}
          </ThemedText>
        </View>
      ) : (
        <View style={styles.row}>
          <View style={styles.title}>
            <MissingTitle groupId={groupId} />
            <ThemedText variant="caption" isMuted>
              {t(canMark ? 'capture.missingHint' : 'capture.cannotMarkHint')}
            </ThemedText>
          </View>
          {!isSearchOpen && (
            <IconButton
              label={t('search.label')}
              icon={Search}
              onPress={() => setIsSearchOpen(true)}
            />
          )}
        </View>
      )}
      {isSearchOpen && (
        <SearchField query={query} onChange={onQueryChange} autoFocus />
      )}
    </>
  );
}

function MissingTitle({ groupId }: GroupParams) {
  const { t } = useTranslation();
  const count = useLiveCountValue(groupId, totals => totals.missingCount);
  return <SectionTitle title={t('capture.missing')} count={count} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  title: { flex: 1 },
  complete: { flexGrow: 1, justifyContent: 'center' },
});
