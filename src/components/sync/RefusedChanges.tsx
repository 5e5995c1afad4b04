import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTaskRunner } from '../../hooks/useAction';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useAccount } from '../../hooks/useServices';
import { selectRefusedChanges } from '../../redux/selectors/sync-selectors';
import { SPACING } from '../../themes/metrics';
import { Banner } from '../feedback/Banner';

/** Reports changes that the server refused, one cause at a time, below a screen's header. */
export function RefusedChanges() {
  const { t } = useTranslation();
  const { sync } = useAccount();
  const runTask = useTaskRunner();
  const changes = useAppSelector(selectRefusedChanges);
  const [first] = changes;
  const title = first && t('sync.refusedChange', { context: first.changeType });
  useAnnouncement(title);

  if (!first || !title) {
    return null;
  }

  const similarChanges = changes.filter(
    ({ changeType, refusal }) =>
      changeType === first.changeType && refusal === first.refusal,
  );
  const dismissChanges = () =>
    similarChanges.forEach(({ id }) => sync.dismissRefusedChange(id));

  return (
    <View style={styles.container}>
      <Banner
        tone="negative"
        icon={CircleAlert}
        title={title}
        message={t('sync.refusedReason', {
          reason: t(`failure.${first.refusal}`),
          count: similarChanges.length,
        })}
        onDismiss={() => runTask(dismissChanges)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
});
