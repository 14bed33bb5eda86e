import * as z from 'zod';

import type { Gif, Person } from './common';
import { MBTI_CODES, ZODIAC_SIGNS, type Strength } from './enums';
import { createTextField, idField, type classQuerySchema } from './fields';
import { MAX_TAGS, TEXT_LENGTHS } from './limits';
import type { Balance, PointReason, PointType } from './points';

const tagsField = z
  .array(createTextField(TEXT_LENGTHS.tag))
  .max(MAX_TAGS, `You can have up to ${MAX_TAGS} tags.`);

export const profileFieldsSchema = z.object({
  zodiac: z.string().toLowerCase().pipe(z.enum(ZODIAC_SIGNS)).nullable(),
  mbti: z.string().toUpperCase().pipe(z.enum(MBTI_CODES)).nullable(),
  interests: tagsField,
  activities: tagsField,
  music: createTextField(TEXT_LENGTHS.music),
  goals: createTextField(TEXT_LENGTHS.goals),
  avatarItemId: idField.nullable(),
  frameItemId: idField.nullable(),
});

export const profileChangesSchema = profileFieldsSchema.partial();

export type ProfileFields = z.output<typeof profileFieldsSchema>;
export type ProfileChanges = Partial<ProfileFields>;
export type ProfileText = Pick<ProfileFields, 'interests' | 'activities' | 'music' | 'goals'>;

export type PointEvent = {
  id: string;
  type: PointType;
  amount: number;
  reason: PointReason;
  createdAt: string;
};

export type StrengthCount = { strength: Strength; count: number };

export type Profile = Person &
  ProfileFields & {
    defaultAvatarUrl: string;
    balance: Balance;
    rank: number | null;
    events: PointEvent[];
    gifs: Gif[];
    /** Only on the viewer's own profile. */
    ownerDetails: { isTextHidden: boolean; strengths: StrengthCount[] } | null;
  };

export type ProfileRoutes = {
  'GET /profiles/:userId': { query: typeof classQuerySchema; response: Profile };
  'PATCH /me/profile': { body: typeof profileChangesSchema };
};
