import { CAPTURE_WINDOW_MS } from '../../domain/limits';
import { createAppSelector } from '../../redux/selectors/create-selector';
import { selectLiveRounds } from '../../redux/selectors/round-selectors';
import { beaconChanged } from '../../redux/slices/status-slice';
import type { AccountContext } from '../context';
import { AlreadyAnsweredError } from '../errors';
import type { KeyService } from '../keys/key-service';
import type { RoundEngine } from './engine/round-engine-types';
import { claimAnswer } from './round-claims';

const selectRoundsNeedingBeacon = createAppSelector(
  [selectLiveRounds, state => state.status.mesh.canScan],
  (rounds, canScan) =>
    rounds.filter(({ role }) => role === 'attendee' && !canScan),
);

/**
 * A phone that cannot scan hears no call, so it advertises its check-in while the cloud says
 * that capture is open. Returns the function behind "I'm here", which does so on demand.
 */
export function startBeacons(
  context: AccountContext,
  engine: RoundEngine,
  keys: KeyService,
): (groupId: string) => void {
  const { clock, scope, store } = context;

  function startBeacon(groupId: string, endsAt: number): boolean {
    const isAllowed = claimAnswer(context, groupId);
    if (isAllowed) {
      engine.startBeacon(groupId, endsAt - clock.getServerTime());
      store.dispatch(beaconChanged({ groupId, endsAt }));
    }
    return isAllowed;
  }

  function stopBeacon(groupId: string): void {
    engine.stopBeacon(groupId);
    store.dispatch(beaconChanged({ groupId, endsAt: 0 }));
  }

  scope.keepOpen(
    selectRoundsNeedingBeacon,
    ({ roundId }) => roundId,
    ({ groupId, endsAt }) => {
      startBeacon(groupId, endsAt);
      // The member key may arrive after the round has opened.
      const unsubscribe = keys.onChange(() => startBeacon(groupId, endsAt));
      return () => {
        unsubscribe();
        stopBeacon(groupId);
      };
    },
  );

  return groupId => {
    if (!startBeacon(groupId, clock.getServerTime() + CAPTURE_WINDOW_MS)) {
      throw new AlreadyAnsweredError(groupId);
    }
  };
}
