import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Plus from 'lucide-react-native/icons/plus';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { ButtonRow } from '../../components/buttons/ButtonRow';
import { PillButton } from '../../components/buttons/PillButton';
import { CountNowButton } from '../../components/capture/CountNowButton';
import { ImHereFooter } from '../../components/capture/ImHereFooter';
import { EmptyState } from '../../components/feedback/EmptyState';
import { Footer } from '../../components/layout/Footer';
import { ListBody } from '../../components/layout/ListBody';
import { SessionCard } from '../../components/sessions/SessionCard';
import { ExportButton } from '../../components/stats/ExportButton';
import { LoadingState } from '../../components/sync/LoadingState';
import { SectionTitle } from '../../components/text/SectionTitle';
import { ThemedText } from '../../components/text/ThemedText';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useIsAdmin } from '../../hooks/useIsAdmin';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import {
  selectGroup,
  selectHasLoadedGroup,
} from '../../redux/selectors/group-selectors';
import { selectSessionLists } from '../../redux/selectors/session-selectors';
import type { TabProps } from '../../types/navigation';

const SECTION_NAMES = ['upcoming', 'past'] as const;

export function SessionsScreen({ route }: TabProps<'Sessions'>) {
  const { groupId } = route.params;
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const isAdmin = useIsAdmin(groupId);
  const description = useAppSelector(
    state => selectGroup(state, groupId)?.description ?? '',
  );
  const hasLoaded = useAppSelector(state =>
    selectHasLoadedGroup(state, groupId),
  );
  const lists = useAppSelector(state => selectSessionLists(state, groupId));
  const items = useMemo(
    () =>
      SECTION_NAMES.flatMap(name =>
        lists[name].length > 0 ? [name, ...lists[name]] : [],
      ),
    [lists],
  );

  return (
    <>
      <ListBody
        data={items}
        keyExtractor={item => (typeof item === 'string' ? item : item.id)}
        renderItem={({ item }) =>
          typeof item === 'string' ? (
            <SectionTitle title={t(`sessions.${item}`)} />
          ) : (
            <SessionCard session={item} />
          )
        }
        header={
          <>
            {description !== '' && (
              <ThemedText variant="caption" isMuted>
                {description}
              </ThemedText>
            )}
            {isAdmin && (
              <ButtonRow>
                <PillButton
                  label={t('sessions.create')}
                  icon={Plus}
                  variant="secondary"
                  isCompact
                  onPress={() =>
                    navigation.navigate('CreateSession', { groupId })
                  }
                />
                <ExportButton groupId={groupId} variant="secondary" isCompact />
              </ButtonRow>
            )}
          </>
        }
        ListEmptyComponent={
          hasLoaded ? (
            <EmptyState
              icon={CalendarDays}
              title={t('sessions.emptyTitle')}
              message={t(
                isAdmin
                  ? 'sessions.emptyAdminMessage'
                  : 'sessions.emptyAttendeeMessage',
              )}
            />
          ) : (
            <LoadingState />
          )
        }
      />
      {isAdmin ? (
        <Footer>
          <CountNowButton groupId={groupId} />
        </Footer>
      ) : (
        <ImHereFooter groupId={groupId} />
      )}
    </>
  );
}
