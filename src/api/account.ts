import type { Account, BirthDate } from '../../contract/accounts';
import { endSession } from '../stores/sessionStore';
import { hasErrorCode, sendRequest } from './client';

export function fetchAccount(): Promise<Account> {
  return sendRequest('GET /me');
}

/** Resolves with whether the server also needs the month. An under-age answer ends the session. */
export async function submitBirthDate(body: BirthDate): Promise<{ needsMonth: boolean }> {
  try {
    await sendRequest('POST /auth/birth-year', { body });
  } catch (error) {
    if (hasErrorCode(error, 'birth_month_needed')) return { needsMonth: true };
    if (!hasErrorCode(error, 'under_age')) throw error;
    endSession((error as Error).message);
  }
  return { needsMonth: false };
}
