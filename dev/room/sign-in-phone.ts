import { withTimeout } from 'es-toolkit';
import type { SignInGrant } from '../../src/domain/api';
import {
  selectActiveMemberships,
  selectHasLoadedGroup,
  selectHasLoadedGroups,
} from '../../src/redux/selectors/group-selectors';
import type { AppStore, RootState } from '../../src/redux/store';
import type { Services } from '../../src/services/create-services';
import { launchServices } from '../stand-ins/launch-services';
import type { SimulatedPhone } from '../stand-ins/simulated-phone';

const FIRST_SYNC_TIMEOUT_MS = 60_000;

function hasCachedAllGroups(state: RootState): boolean {
  return (
    selectHasLoadedGroups(state) &&
    selectActiveMemberships(state).every(({ groupId }) =>
      selectHasLoadedGroup(state, groupId),
    )
  );
}

function waitForFirstSync(store: AppStore): Promise<void> {
  return new Promise(resolve => {
    const unsubscribe = store.subscribe(checkState);
    function checkState(): void {
      if (hasCachedAllGroups(store.getState())) {
        unsubscribe();
        resolve();
      }
    }
    checkState();
  });
}

/** Launches the services, signs in, and resolves once the groups and keys are stored. */
export async function signInPhone(
  phone: SimulatedPhone,
  grant: SignInGrant,
): Promise<Services> {
  const services = await launchServices(phone);
  await services.auth.signIn(grant);
  const account = services.getAccount();
  if (!account) {
    throw new Error(`Signing in as ${grant.email} opened no account`);
  }
  await withTimeout(
    () => waitForFirstSync(account.store),
    FIRST_SYNC_TIMEOUT_MS,
  );
  await account.keys.ensureCurrent();
  return services;
}
