// Every tuning constant of the protocol. docs/mesh.md explains how they interact.

/** The fast phase is the start of a round. It lasts this long for each attendee. */
export const FAST_PHASE_MS_PER_MEMBER = 25;
export const MIN_FAST_PHASE_MS = 3_000;

/** Bursts in the fast phase. An iPhone sends about three packets to an Android's one. */
export const FAST_BURST_MS = {
  ios: { ownCheckIn: 230, other: 190 },
  android: { ownCheckIn: 430, other: 230 },
};
/** Other bursts last a random time in this range, long enough for a radio that switches slowly. */
export const MIN_STEADY_BURST_MS = 300;
export const MAX_STEADY_BURST_MS = 700;

/** Per pending attendee: the spread of first check-ins, and the mean interval of repeats. */
export const FIRST_CHECK_IN_SPREAD_MS = 2.5;
export const FAST_CHECK_IN_SPREAD_MS = 6;
export const STEADY_CHECK_IN_SPREAD_MS = 22;
export const MIN_CHECK_IN_INTERVAL_MS = 800;
export const BEACON_INTERVAL_MS = 3_000;

/** Listening for calls while no capture is open. */
export const IOS_IDLE_WINDOW_MS = 500;
export const IOS_IDLE_GAP_MS = 1_000;
export const ANDROID_IDLE_GAP_MS = 2_000;
/** Android refuses a sixth scan start within 30 s. */
export const ANDROID_SCAN_START_INTERVAL_MS = 6_100;
export const SCAN_RETRY_MS = 2_000;

/** Listening during a capture. */
export const LISTEN_WINDOW_MS = 800;
/** The gaps between windows are sized so that about this many phones listen at once. */
export const UNCONFIRMED_LISTENER_COUNT = 20;
export const CONFIRMED_LISTENER_COUNT = 16;
export const MIN_CONFIRMED_GAP_MS = 3_000;
export const MAX_LISTEN_GAP_MS = 12_000;
/** A window with check-ins from fewer phones than this has low traffic. */
export const LOW_TRAFFIC_SENDER_COUNT = 4;

/** A relay heard at this strength or more covers the listener's surroundings. */
export const NEARBY_RELAY_RSSI_DBM = -65;
/** Divided by the group size, the chance of taking relay duty although covered. */
export const RANDOM_DUTY_WEIGHT = { ios: 9, android: 18 };
/** In low traffic, the same chance is this weight divided by the number counted so far. */
export const LOW_TRAFFIC_DUTY_WEIGHT = 18;
export const DUTY_TERM_MS = 4_000;
/** A relay that hears the lead stays on duty while this many check-ins wait. */
export const RELAY_BACKLOG_COUNT = 6;
/** Leaves time for a page to show that the lead heard the check-in directly. */
export const RELAY_DELAY_MS = 500;
export const RELAY_RETRY_MS = 1_000;
export const RELAY_ATTEMPT_COUNT = 3;

/** The order in which a phone on duty fills its bursts. An empty slot is skipped. */
export const DUTY_SLOTS = [
  'call',
  'relay',
  'relay',
  'page',
  'relay',
  'relay',
  'page',
  'relay',
  'relay',
] as const;

/** While another round captures, a closed round's result gets one burst in this many. */
export const RESULT_BURST_PERIOD = 3;

/** RFC 6762 advises at most 10 updates a minute. */
export const NETWORK_PUBLISH_INTERVAL_MS = 6_000;

/** Memory bounds, in entries. */
export const RELAY_QUEUE_CAPACITY = 128;
export const DECODE_CACHE_CAPACITY = 2_048;
