import type { Block } from '../../contract/blocks';
import type { Created, Page } from '../../contract/common';
import type {
  ActiveSuspension,
  CaseDecision,
  NewReport,
  ReportCase,
} from '../../contract/moderation';
import { sendRequest } from './client';

export type ModerationSection = 'open' | 'history' | 'suspensions';

export function fileReport(body: NewReport, idempotencyKey: string): Promise<Created> {
  return sendRequest('POST /reports', { body, idempotencyKey });
}

export function fetchModerationPage(
  section: ModerationSection,
  cursor: string | undefined,
): Promise<Page<ReportCase | ActiveSuspension>> {
  if (section === 'suspensions') return sendRequest('GET /suspensions');
  return sendRequest(section === 'open' ? 'GET /reports' : 'GET /reports/history', {
    query: { cursor },
  });
}

export function resolveCase(id: string, body: CaseDecision, idempotencyKey: string): Promise<void> {
  return sendRequest('POST /reports/:id/resolve', { params: { id }, body, idempotencyKey });
}

export function liftSuspension(id: string): Promise<void> {
  return sendRequest('DELETE /suspensions/:id', { params: { id } });
}

export function fetchBlocks(): Promise<Page<Block>> {
  return sendRequest('GET /blocks');
}

export function blockUser(userId: string): Promise<void> {
  return sendRequest('POST /blocks', { body: { userId } });
}

export function deleteBlock(id: string): Promise<void> {
  return sendRequest('DELETE /blocks/:id', { params: { id } });
}
