import type { Account, BirthDate } from '../../contract/accounts';
import { saveFile } from '../device/files';
import { endSession } from '../stores/sessionStore';
import { hasErrorCode, sendRequest } from './client';

export function fetchAccount(): Promise<Account> {
  return sendRequest('GET /me');
}

export async function deleteAccount(): Promise<void> {
  await sendRequest('DELETE /me');
  endSession();
}

export async function downloadAccountData(): Promise<void> {
  const content = await sendRequest('GET /me/export', {}, { responseType: 'arraybuffer' });
  await saveFile('upnod-data', 'json', content);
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
