export const ROLES = ['student', 'teacher', 'admin', 'moderator'] as const;
export type Role = (typeof ROLES)[number];

export type MembershipStatus = 'pending' | 'active' | 'removed';

export const NOTE_VISIBILITIES = ['public', 'private'] as const;
export type NoteVisibility = (typeof NOTE_VISIBILITIES)[number];

export const STRENGTHS = [
  'helpful',
  'kind',
  'brave',
  'creative',
  'hard_working',
  'team_player',
] as const;
export type Strength = (typeof STRENGTHS)[number];

export const POST_KINDS = ['tip', 'question'] as const;
export type PostKind = (typeof POST_KINDS)[number];
export type PostStatus = 'pending' | 'approved' | 'rejected';

export const ITEM_KINDS = ['avatar', 'frame', 'gif'] as const;
export type ItemKind = (typeof ITEM_KINDS)[number];

export const NOTIFICATION_KINDS = [
  'note_received',
  'post_approved',
  'homework_paid',
  'report_resolved',
] as const;
export type NotificationKind = (typeof NOTIFICATION_KINDS)[number];

export const REPORT_TARGET_TYPES = ['note', 'post', 'profile'] as const;
export type ReportTargetType = (typeof REPORT_TARGET_TYPES)[number];

export const REPORT_REASONS = ['bullying', 'inappropriate', 'spam', 'other'] as const;
export type ReportReason = (typeof REPORT_REASONS)[number];

export type CaseAction = 'hide' | 'dismiss' | 'suspend';
export type CaseStatus = 'open' | 'upheld' | 'dismissed';
export type SyncResult = 'ok' | 'partial' | 'failed';

// prettier-ignore
export const ZODIAC_SIGNS = [
  'aries', 'taurus', 'gemini', 'cancer', 'leo', 'virgo',
  'libra', 'scorpio', 'sagittarius', 'capricorn', 'aquarius', 'pisces',
] as const;
export type ZodiacSign = (typeof ZODIAC_SIGNS)[number];

// prettier-ignore
export const MBTI_CODES = [
  'INTJ', 'INTP', 'ENTJ', 'ENTP', 'INFJ', 'INFP', 'ENFJ', 'ENFP',
  'ISTJ', 'ISFJ', 'ESTJ', 'ESFJ', 'ISTP', 'ISFP', 'ESTP', 'ESFP',
] as const;
export type MbtiCode = (typeof MBTI_CODES)[number];
