import type { RouteResponse } from '../../contract/api';
import type { ClassChanges, ClassSummary, RosterMember } from '../../contract/classes';
import type { Created, Page, Person } from '../../contract/common';
import { sendRequest } from './client';

export type MemberDecision = { decision: 'approve' | 'reject'; userIds: string[] };

export function fetchClasses(): Promise<Page<ClassSummary>> {
  return sendRequest('GET /classes');
}

export function fetchClass(id: string): Promise<ClassSummary> {
  return sendRequest('GET /classes/:id', { params: { id } });
}

export function createClass(name: string, idempotencyKey: string): Promise<Created> {
  return sendRequest('POST /classes', { body: { name }, idempotencyKey });
}

export function updateClass(id: string, body: ClassChanges): Promise<void> {
  return sendRequest('PATCH /classes/:id', { params: { id }, body });
}

export function changeClassCode(id: string): Promise<{ code: string }> {
  return sendRequest('POST /classes/:id/code', { params: { id } });
}

export function requestToJoin(code: string): Promise<RouteResponse<'POST /classes/join'>> {
  return sendRequest('POST /classes/join', { body: { code } });
}

export function cancelJoinRequest(id: string): Promise<void> {
  return sendRequest('DELETE /classes/:id/request', { params: { id } });
}

export function fetchClassmates(id: string): Promise<Page<Person>> {
  return sendRequest('GET /classes/:id/classmates', { params: { id } });
}

export function fetchMembers(id: string): Promise<Page<RosterMember>> {
  return sendRequest('GET /classes/:id/members', { params: { id } });
}

export function decideMembers(id: string, { decision, userIds }: MemberDecision): Promise<void> {
  return sendRequest(`POST /classes/:id/members/${decision}`, {
    params: { id },
    body: { userIds },
  });
}

export function removeMember(id: string, userId: string): Promise<void> {
  return sendRequest('DELETE /classes/:id/members/:userId', { params: { id, userId } });
}
