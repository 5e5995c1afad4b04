import Copy from 'lucide-react-native/icons/copy';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Group } from '../../domain/models';
import { useDevice } from '../../hooks/useDevice';
import { useDialog } from '../../hooks/useDialog';
import { useAccount } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';
import { IconButton } from '../buttons/IconButton';
import { Card } from '../layout/Card';
import { WrapRow } from '../layout/WrapRow';
import { ThemedText } from '../text/ThemedText';

interface JoinCodeCardProps {
  group: Group;
}

export function JoinCodeCard({ group }: JoinCodeCardProps) {
  const { t } = useTranslation();
  const device = useDevice();
  const { groups } = useAccount();
  const showDialog = useDialog();
  const showToast = useToast();

  function copyCode() {
    device.copyText(group.joinCode);
    showToast(t('joinCode.copied'));
  }

  function confirmRegenerate() {
    showDialog({
      type: 'confirm',
      title: t('joinCode.regenerateTitle'),
      message: t('joinCode.regenerateMessage'),
      confirmLabel: t('joinCode.regenerate'),
      onConfirm: () => groups.regenerateJoinCode(group.id),
    });
  }

  return (
    <Card>
      <WrapRow justifyContent="space-between">
        <View
          accessible
          role="group"
          aria-label={t('joinCode.spelled', {
            characters: [...group.joinCode].join(' '),
          })}
        >
          <ThemedText variant="caption" isMuted>
            {t('joinCode.label')}
          </ThemedText>
          <ThemedText variant="title" style={styles.code}>
            {group.joinCode}
          </ThemedText>
        </View>
        <View style={styles.actions}>
          <IconButton
            label={t('joinCode.copy')}
            icon={Copy}
            onPress={copyCode}
          />
          <IconButton
            label={t('joinCode.regenerate')}
            icon={RefreshCw}
            onPress={confirmRegenerate}
          />
        </View>
      </WrapRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  code: { letterSpacing: 3 },
  actions: { flexDirection: 'row' },
});
