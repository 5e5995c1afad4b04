import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { PillButton } from '../buttons/PillButton';
import { EmptyState } from '../feedback/EmptyState';
import { Screen } from './Screen';
import { ScrollBody } from './ScrollBody';

interface MissingScreenProps {
  subject: 'group' | 'session';
}

/** Replaces a screen whose group or session was removed while it was open. */
export function MissingScreen({ subject }: MissingScreenProps) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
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
