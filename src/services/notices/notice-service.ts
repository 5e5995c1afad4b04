import { getSessionHint } from '../../domain/ids';
import {
  selectOwnStatistics,
  type OwnResult,
} from '../../redux/selectors/statistics-selectors';
import type { AccountContext } from '../context';
import { logError } from '../errors';

export interface NoticeService {
  dismissResult(sessionId: string): void;
}

/**
 * Raises one notice for each result and another only if its status changes. Results decided
 * before `signedInAt` are history and raise none.
 */
export function createNoticeService(
  { device, flushCache, i18n, scope, tables }: AccountContext,
  signedInAt: number,
): NoticeService {
  /** A result can be announced while its session is still known only by its hint. */
  function renameHintedNotice(sessionId: string): void {
    const notice = tables.get('notices', getSessionHint(sessionId));
    if (notice && notice.id !== sessionId) {
      tables.put('notices', { ...notice, id: sessionId });
      tables.remove('notices', [notice.id]);
    }
  }

  function announceIfNew({ group, session, status, decidedAt }: OwnResult) {
    renameHintedNotice(session.id);
    const notice = tables.get('notices', session.id);
    // A round that this phone heard is recent, whatever its clock says.
    const isRecent =
      decidedAt >= signedInAt ||
      Object.keys(session.rounds).some(id => tables.get('heardRounds', id));
    const isNew = notice ? notice.status !== status : isRecent;
    if (!isNew) {
      return;
    }
    // A stale cache on the next launch would read as another change of status.
    flushCache().catch(logError);
    tables.put('notices', { id: session.id, status, isDismissed: false });
    device.notifications
      .show({
        id: `${group.id}-${getSessionHint(session.id)}`,
        title: i18n.t(`notification.${status}`),
        body: i18n.t('notification.body', {
          groupName: group.name,
          sessionTitle: session.title,
        }),
      })
      .catch(logError);
  }

  scope.watch(selectOwnStatistics, statistics =>
    statistics.flatMap(({ results }) => results).forEach(announceIfNew),
  );

  return {
    dismissResult(sessionId) {
      const notice = tables.get('notices', sessionId);
      if (notice) {
        tables.put('notices', { ...notice, isDismissed: true });
      }
    },
  };
}
