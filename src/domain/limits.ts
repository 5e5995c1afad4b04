export const CAPTURE_WINDOW_MS = 150_000;
export const MAX_HOP_COUNT = 3;

export const MAX_MEMBERS_PER_GROUP = 1_000;
export const MAX_SESSIONS_PER_GROUP = 2_000;
export const MAX_GROUPS_PER_USER = 200;

/** Member numbers start at 1 and are never reused; the mesh can address this many. */
export const MAX_MEMBER_NUMBER = 10_000;
/** A check-in frame holds the key generation in one byte. */
export const MAX_KEY_GENERATION = 255;

export const MAX_DISPLAY_NAME_LENGTH = 60;
export const MAX_GROUP_NAME_LENGTH = 80;
export const MAX_DESCRIPTION_LENGTH = 500;
export const MAX_SESSION_TITLE_LENGTH = 80;
export const MAX_NOTE_LENGTH = 500;
export const MAX_EMAIL_LENGTH = 254;
