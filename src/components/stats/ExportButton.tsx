import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';
import { useAction, useFailureDialog } from '../../hooks/useAction';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useAccount } from '../../hooks/useServices';
import { selectHasLoadedGroup } from '../../redux/selectors/group-selectors';
import { PillButton, type PillButtonProps } from '../buttons/PillButton';

interface ExportButtonProps extends Pick<
  PillButtonProps,
  'variant' | 'isCompact'
> {
  groupId: string;
  /** Without it, the button exports all sessions. */
  sessionId?: string;
}

export function ExportButton({
  groupId,
  sessionId,
  ...buttonProps
}: ExportButtonProps) {
  const { t } = useTranslation();
  const { exportGroup, exportSession } = useAccount().exports;
  const { runTask, isPending } = useAction(useFailureDialog());
  const hasLoaded = useAppSelector(state =>
    selectHasLoadedGroup(state, groupId),
  );
  const shareFile = () =>
    sessionId ? exportSession(groupId, sessionId) : exportGroup(groupId);
  return (
    <PillButton
      {...buttonProps}
      label={t(sessionId ? 'session.export' : 'stats.exportAll')}
      icon={Share}
      isLoading={isPending}
      isDisabled={!hasLoaded}
      onPress={() => runTask(shareFile)}
    />
  );
}
