import type { Profile, ProfileChanges } from '../../contract/profiles';
import { sendRequest } from './client';

export function fetchProfile(userId: string, classId: string): Promise<Profile> {
  return sendRequest('GET /profiles/:userId', { params: { userId }, query: { classId } });
}

export function updateProfile(body: ProfileChanges): Promise<void> {
  return sendRequest('PATCH /me/profile', { body });
}
