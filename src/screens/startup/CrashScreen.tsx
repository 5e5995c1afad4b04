import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { PillButton } from '../../components/buttons/PillButton';
import { EmptyState } from '../../components/feedback/EmptyState';
import { Screen } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { useHiddenSplash } from '../../hooks/useHiddenSplash';

interface CrashScreenProps {
  onRetry(): void;
}

export function CrashScreen({ onRetry }: CrashScreenProps) {
  const { t } = useTranslation();
  useHiddenSplash();
  return (
    <Screen>
      <ScrollBody>
        <EmptyState
          icon={TriangleAlert}
          tone="negative"
          title={t('startup.crashTitle')}
          message={t('startup.crashMessage')}
        >
          <PillButton label={t('common.tryAgain')} onPress={onRetry} />
        </EmptyState>
      </ScrollBody>
    </Screen>
  );
}
