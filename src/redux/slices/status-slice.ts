import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { MeshState } from '../../device/mesh-transport';
import type { PermissionStatus } from '../../device/permissions';
import type { CheckIn } from '../../domain/models';

/** What the services know about this launch. None of it is persisted from here. */
export interface StatusState {
  userId: string;
  email: string;
  /** As the server has it; selectDisplayName includes an unsent change. */
  savedDisplayName: string;
  timeZone: string;
  isNetworkConnected: boolean;
  isServerReachable: boolean;
  mesh: MeshState;
  bluetoothPermission: PermissionStatus;
  hasSeenPrimer: boolean;
  isCountedPhone: boolean;
  /** Server time minus steady time. */
  clockOffsetMs: number;
  /** Server time, refreshed on each return to the foreground and at each round's deadline. */
  currentTime: number;
  /** By group id: the server time until which this phone, which cannot scan, advertises. */
  beaconEndTimes: Record<string, number>;
  /** By session id: the cloud's check-ins, while an admin's group is capturing it. */
  cloudCheckIns: Record<string, CheckIn[]>;
  /** By round id: the member numbers that a co-admin has heard the lead confirm. */
  pagedMembers: Record<string, number[]>;
}

export const INITIAL_STATUS: StatusState = {
  userId: '',
  email: '',
  savedDisplayName: '',
  timeZone: 'UTC',
  isNetworkConnected: true,
  isServerReachable: true,
  mesh: { bluetooth: 'off', canScan: true, canAdvertise: true },
  bluetoothPermission: 'undetermined',
  hasSeenPrimer: false,
  isCountedPhone: true,
  clockOffsetMs: 0,
  currentTime: 0,
  beaconEndTimes: {},
  cloudCheckIns: {},
  pagedMembers: {},
};

export const statusSlice = createSlice({
  name: 'status',
  initialState: INITIAL_STATUS,
  reducers: {
    statusChanged(state, { payload }: PayloadAction<Partial<StatusState>>) {
      Object.assign(state, payload);
    },
    beaconChanged(
      state,
      { payload }: PayloadAction<{ groupId: string; endsAt: number }>,
    ) {
      state.beaconEndTimes[payload.groupId] = payload.endsAt;
    },
    pagedMembersChanged(
      state,
      { payload }: PayloadAction<{ roundId: string; memberNumbers: number[] }>,
    ) {
      state.pagedMembers[payload.roundId] = payload.memberNumbers;
    },
    cloudCheckInsChanged(
      state,
      { payload }: PayloadAction<{ sessionId: string; checkIns: CheckIn[] }>,
    ) {
      state.cloudCheckIns[payload.sessionId] = payload.checkIns;
    },
  },
});

export const {
  statusChanged,
  beaconChanged,
  pagedMembersChanged,
  cloudCheckInsChanged,
} = statusSlice.actions;
