import type { AppStore } from '../../redux/store';
import {
  createCaptureService,
  type CaptureService,
} from '../capture/capture-service';
import type { AccountContext } from '../context';
import {
  createExportService,
  type ExportService,
} from '../export/export-service';
import { createUnsentResults } from '../export/unsent-results';
import { createGroupService, type GroupService } from '../groups/group-service';
import { createKeyService, type KeyService } from '../keys/key-service';
import {
  createNoticeService,
  type NoticeService,
} from '../notices/notice-service';
import {
  createPermissionService,
  type PermissionService,
} from '../permissions/permission-service';
import {
  createSessionService,
  type SessionService,
} from '../sessions/session-service';
import { createOutbox } from '../sync/outbox';
import { createSyncService, type SyncService } from '../sync/sync-service';
import { trackCurrentTime } from '../time/current-time';
import type { ServerClock } from '../time/server-clock';
import { createProfileService, type ProfileService } from './profile-service';
import type { StoredAccount } from './stored-account';

/** Everything that a signed-in user can do. Screens read `store` through selectors. */
export interface AccountServices {
  userId: string;
  store: AppStore;
  clock: Pick<ServerClock, 'getServerTime'>;
  profile: ProfileService;
  permissions: PermissionService;
  keys: KeyService;
  groups: GroupService;
  sessions: SessionService;
  capture: CaptureService;
  exports: ExportService;
  notices: NoticeService;
  sync: SyncService;
}

export async function startAccountServices(
  context: AccountContext,
  account: StoredAccount,
): Promise<AccountServices> {
  const { clock, device, scope, store, userId } = context;
  trackCurrentTime(context);
  const permissions = await createPermissionService(context);
  const keys = await createKeyService(context);
  const outbox = createOutbox(context);
  const unsentResults = createUnsentResults(context, outbox);
  const sessions = createSessionService(context, outbox, unsentResults);
  const sync = createSyncService(context, outbox, keys);
  if (device.resultNotifier) {
    // A push only prompts a sync: the notice is raised once, from the record.
    scope.addCleanup(device.resultNotifier.onResult(sync.refresh));
  }
  return {
    userId,
    store,
    clock,
    permissions,
    keys,
    sessions,
    sync,
    profile: createProfileService(context, account, outbox),
    groups: createGroupService(context, outbox, keys),
    capture: createCaptureService(context, {
      keys,
      outbox,
      sessions,
      unsentResults,
    }),
    exports: createExportService(context),
    notices: createNoticeService(context, account.signedInAt),
  };
}
