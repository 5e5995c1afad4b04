import type { RootState } from '../store';

export const selectNeedsPrimer = ({ status }: RootState) =>
  !status.hasSeenPrimer && status.bluetoothPermission !== 'granted';

export const selectIsPermissionRefused = ({ status }: RootState) =>
  status.mesh.bluetooth === 'unauthorized' ||
  (status.hasSeenPrimer &&
    status.bluetoothPermission !== 'granted' &&
    status.mesh.bluetooth !== 'on');

export const selectMeshState = ({ status }: RootState) => status.mesh;

/** False when another phone is the one that the account is counted with. */
export const selectIsCountedPhone = ({ status }: RootState) =>
  status.isCountedPhone;

/** True while this phone, which cannot scan, advertises its check-in for the group. */
export const selectIsBeaconActive = ({ status }: RootState, groupId: string) =>
  (status.beaconEndTimes[groupId] ?? 0) > status.currentTime;
