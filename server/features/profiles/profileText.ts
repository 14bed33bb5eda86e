import type { ProfileText } from '../../../contract/profiles';

export const EMPTY_PROFILE_TEXT: ProfileText = {
  interests: [],
  activities: [],
  music: '',
  goals: '',
};

/** Returns the free-text fields, which are the ones that moderation hides and clears. */
export function pickProfileText({ interests, activities, music, goals }: ProfileText): ProfileText {
  return { interests, activities, music, goals };
}
