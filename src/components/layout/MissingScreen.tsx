import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { selectGroup } from '../../redux/selectors/group-selectors';
import type { GroupParams } from '../../types/navigation';
import { PillButton } from '../buttons/PillButton';
import { EmptyState } from '../feedback/EmptyState';
import { Screen } from './Screen';
import { ScrollBody } from './ScrollBody';

/** Replaces a screen whose group or session was removed while it was open. */
export function MissingScreen({ groupId }: GroupParams) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const subject = useAppSelector(state =>
    selectGroup(state, groupId) ? 'session' : 'group',
  );
  return (
    <Screen>
      <ScrollBody>
        <EmptyState
          icon={SearchX}
          title={t(`${subject}.missingTitle`)}
          message={t(`${subject}.missingMessage`)}
        >
          <PillButton
            label={t('common.back')}
            variant="secondary"
            onPress={navigation.goBack}
          />
        </EmptyState>
      </ScrollBody>
    </Screen>
  );
}
