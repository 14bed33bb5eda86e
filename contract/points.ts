export type PointType = 'kudos' | 'props';

export type EarningReason =
  'homework_on_time' | 'note_exchange' | 'post_approved' | 'report_upheld';

export type PointReason = EarningReason | 'adjustment';

export type Balance = { kudos: number; props: number; total: number; spent: number; coins: number };

export type PointSources = { homework: number; notes: number; props: number };

export const POINT_VALUES = {
  homeworkOnTime: 10,
  noteSent: 2,
  noteReceived: 1,
  postApproved: 5,
  reportUpheld: 5,
} as const;

export const POINT_TYPE_BY_REASON: Record<EarningReason, PointType> = {
  homework_on_time: 'kudos',
  note_exchange: 'kudos',
  post_approved: 'props',
  report_upheld: 'props',
};

export const PAID_NOTES_PER_DAY = 5;
export const REPEAT_NOTE_HOURS = 24;

export function canAfford(coins: number, price: number): boolean {
  return coins >= price;
}
