import ServerOff from 'lucide-react-native/icons/server-off';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/feedback/EmptyState';
import { Screen } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { useHiddenSplash } from '../../hooks/useHiddenSplash';

export function UnconfiguredScreen() {
  const { t } = useTranslation();
  useHiddenSplash();
  return (
    <Screen>
      <ScrollBody>
        <EmptyState
          icon={ServerOff}
          tone="warning"
          title={t('startup.unconfiguredTitle')}
          message={t('startup.unconfiguredMessage')}
        />
      </ScrollBody>
    </Screen>
  );
}
