import { router } from 'expo-router';

import { selectClass } from '../../stores/sessionStore';

/** Opens Compose in `classId`, addressed to a classmate. */
export function openNoteDraft(classId: string, recipientId: string): void {
  selectClass(classId);
  router.push({ pathname: '/compose', params: { to: recipientId } });
}
