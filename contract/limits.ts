export const MINIMUM_AGE = 13;
export const SESSION_LIFETIME_DAYS = 30;
export const PAGE_SIZE = 20;
export const LEADERBOARD_SIZE = 5;

export const CLASS_CODE_LENGTH = 6;
/** Excludes 0, O, 1, I and L, which are misread on a projector. */
export const CLASS_CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
export const MAX_CODE_FAILURES_PER_HOUR = 10;

export const MAX_NOTES_PER_DAY = 60;
export const MAX_NOTES_PER_RECIPIENT_PER_DAY = 10;
export const MAX_REPORTS_PER_DAY = 20;
export const MAX_PENDING_POSTS = 5;
export const MAX_TAGS = 10;
export const MAX_IDS_PER_REQUEST = 2000;
export const MAX_ITEM_PRICE = 10_000;
export const MAX_GOAL_POINTS = 1_000_000;

export const AUTO_HIDE_REPORT_COUNT = 3;
export const REPORT_COPY_RETENTION_DAYS = 30;
export const SUSPENSION_DAYS = { min: 1, max: 30 } as const;
export const SYNC_INTERVAL_HOURS = 6;
export const COIN_RESET_WARNING_DAYS = 14;
export const OVERLOOKED_RULE = { minMembershipDays: 7, windowDays: 14 } as const;

export type SizeLimit = { bytes: number; label: string };

export const SIZE_LIMITS = {
  json: { bytes: 100 * 1024, label: '100 kB' },
  image: { bytes: 2 * 1024 * 1024, label: '2 MB' },
  homeworkFile: { bytes: 5 * 1024 * 1024, label: '5 MB' },
} satisfies Record<string, SizeLimit>;

export type LengthRange = { min: number; max: number };

/** Lengths are in characters, as measured by `countCharacters`. */
export const TEXT_LENGTHS = {
  noteBody: { min: 1, max: 500 },
  postTitle: { min: 5, max: 80 },
  postBody: { min: 20, max: 2000 },
  tag: { min: 1, max: 30 },
  music: { min: 0, max: 140 },
  goals: { min: 0, max: 280 },
  reportText: { min: 0, max: 500 },
  name: { min: 1, max: 80 },
  assignment: { min: 1, max: 200 },
  courseId: { min: 1, max: 200 },
  prize: { min: 1, max: 140 },
  safeguardingContact: { min: 0, max: 280 },
} satisfies Record<string, LengthRange>;
