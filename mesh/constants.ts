// Every tuning constant of the protocol. docs/mesh.md explains how they interact.

/** Each frame is advertised for a random time in this range. */
export const MIN_BURST_MS = 300;
export const MAX_BURST_MS = 600;

/** The mean interval between a phone's check-in bursts, per pending attendee. */
export const CHECK_IN_SPREAD_MS = 11;
export const MIN_CHECK_IN_INTERVAL_MS = 800;
export const BEACON_INTERVAL_MS = 2_000;

/** Listening for calls while no capture is open. */
export const IDLE_WINDOW_MS = 600;
export const IOS_IDLE_GAP_MS = 1_200;
export const ANDROID_IDLE_GAP_MS = 2_000;
/** Android refuses a sixth scan start within 30 s. */
export const ANDROID_SCAN_START_INTERVAL_MS = 6_100;
export const SCAN_RETRY_MS = 2_000;

/** Listening during a capture. */
export const LISTEN_WINDOW_MS = 900;
/** The gaps between windows are sized so that about this many phones listen at once. */
export const UNCONFIRMED_LISTENER_COUNT = 32;
export const CONFIRMED_LISTENER_COUNT = 16;
export const MIN_CONFIRMED_GAP_MS = 3_000;
export const MAX_LISTEN_GAP_MS = 12_000;
/** An unconfirmed phone that gets fewer check-in reports in a window keeps listening. */
export const LOW_TRAFFIC_REPORT_COUNT = 12;

/** A relay heard above this strength covers the listener's surroundings. */
export const NEARBY_RELAY_RSSI_DBM = -65;
/** How many phones of the whole group take a term of duty although they are covered. */
export const RANDOM_RELAY_COUNT = 16;
export const DUTY_TERM_MS = 5_000;
export const RELAY_ATTEMPT_COUNT = 3;
export const RELAY_RETRY_MS = 1_000;

/** The order in which a phone on duty fills its bursts. An empty slot is skipped. */
export const DUTY_SLOTS = [
  'call',
  'relay',
  'page',
  'relay',
  'page',
  'relay',
] as const;

/** RFC 6762 advises at most 10 updates a minute. */
export const NETWORK_PUBLISH_INTERVAL_MS = 6_000;

/** Memory bounds, in entries. */
export const RELAY_QUEUE_CAPACITY = 128;
export const DECODE_CACHE_CAPACITY = 2_048;
