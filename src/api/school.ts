import type { Created, Page } from '../../contract/common';
import type {
  NewSchool,
  SchoolChanges,
  SchoolOverview,
  TermDetails,
  TermInput,
} from '../../contract/schools';
import type { Appointment, StaffMember } from '../../contract/staff';
import { sendRequest } from './client';

export function createSchool(body: NewSchool, idempotencyKey: string): Promise<Created> {
  return sendRequest('POST /schools', { body, idempotencyKey });
}

export function fetchSchoolOverview(): Promise<SchoolOverview> {
  return sendRequest('GET /school');
}

export function updateSchool(body: SchoolChanges): Promise<void> {
  return sendRequest('PATCH /school', { body });
}

export function fetchTimeZones(): Promise<Page<string>> {
  return sendRequest('GET /time-zones');
}

export function fetchTerms(): Promise<Page<TermDetails>> {
  return sendRequest('GET /terms');
}

/** Updates the term with `id`, or creates one. */
export async function saveTerm(
  { id, ...body }: TermInput & { id?: string },
  idempotencyKey: string,
): Promise<void> {
  if (id) await sendRequest('PUT /terms/:id', { params: { id }, body });
  else await sendRequest('POST /terms', { body, idempotencyKey });
}

export function deleteTerm(id: string): Promise<void> {
  return sendRequest('DELETE /terms/:id', { params: { id } });
}

export function fetchStaff(): Promise<Page<StaffMember>> {
  return sendRequest('GET /staff');
}

export function appointStaff(body: Appointment, idempotencyKey: string): Promise<void> {
  return sendRequest('POST /staff', { body, idempotencyKey });
}

export function resetAgeCheck(email: string, idempotencyKey: string): Promise<void> {
  return sendRequest('POST /age-resets', { body: { email }, idempotencyKey });
}

export function deleteAccountByEmail(email: string, idempotencyKey: string): Promise<void> {
  return sendRequest('POST /account-deletions', { body: { email }, idempotencyKey });
}
