import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { Profile, ProfileChanges } from '../../contract/profiles';
import { fetchProfile, updateProfile } from '../api/profiles';
import { useWrite, type Write } from './useWrite';

export function useStudentProfile(userId: string, classId: string): UseQueryResult<Profile> {
  return useQuery({
    queryKey: ['profile', classId, userId],
    queryFn: () => fetchProfile(userId, classId),
    staleTime: 0,
  });
}

export function useSaveProfile(): Write<ProfileChanges> {
  return useWrite(
    updateProfile,
    ['profile', 'account', 'shop', 'leaderboard', 'feed'],
    'Profile saved',
  );
}
