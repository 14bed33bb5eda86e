import type {
  HomeworkOverview,
  HomeworkPreview,
  PaidAssignment,
  SyncOutcome,
  TickList,
} from '../../contract/homework';
import { SIZE_LIMITS } from '../../contract/limits';
import { pickFile, saveFile } from '../device/files';
import { showToast } from '../stores/noticeStore';
import { LONG_TIMEOUT_MS, sendRequest } from './client';

const SLOW_REQUEST = { timeoutMs: LONG_TIMEOUT_MS };

export type ExportRequest = { classId: string; termId?: string; fileName: string };

export function fetchHomeworkOverview(id: string): Promise<HomeworkOverview> {
  return sendRequest('GET /classes/:id/homework', { params: { id } });
}

export async function fetchAssignment(id: string, name: string): Promise<PaidAssignment | null> {
  return (await sendRequest('GET /classes/:id/assignment', { params: { id }, query: { name } }))
    .assignment;
}

/** List order breaks ties, so the list is sent in an order that the alphabet has no part in. */
export function payTickList(
  id: string,
  { assignment, userIds }: TickList,
  idempotencyKey: string,
): Promise<{ paidCount: number }> {
  // Ids are random. Starting from the draft's random key varies the order, and a retry repeats it.
  const sortedIds = [...userIds].sort();
  const body = {
    assignment,
    userIds: [
      ...sortedIds.filter((userId) => userId >= idempotencyKey),
      ...sortedIds.filter((userId) => userId < idempotencyKey),
    ],
  };
  return sendRequest('POST /classes/:id/homework', { params: { id }, body, idempotencyKey });
}

export function undoTick(params: { id: string; userId: string }): Promise<void> {
  return sendRequest('DELETE /assignments/:id/students/:userId', { params });
}

/** Lets the teacher pick a file, and reads it on the server. Resolves with null on cancellation. */
export async function previewGradebook(id: string): Promise<HomeworkPreview | null> {
  // Android's providers give CSV files many different MIME types, so none is filtered out.
  const file = await pickFile(['*/*'], SIZE_LIMITS.homeworkFile);
  if (!file) return null;
  const input = { params: { id }, query: { fileName: file.name }, body: file.content };
  return sendRequest('POST /classes/:id/homework/preview', input, SLOW_REQUEST);
}

export function syncHomework(id: string): Promise<SyncOutcome> {
  return sendRequest('POST /classes/:id/sync', { params: { id } }, SLOW_REQUEST);
}

export async function exportScores({ classId, termId, fileName }: ExportRequest): Promise<void> {
  const content = await sendRequest(
    'POST /classes/:id/export',
    { params: { id: classId }, query: { termId } },
    {
      ...SLOW_REQUEST,
      responseType: 'arraybuffer',
      onHeaders: (headers) => showSheetResult(headers['sheet-result']),
    },
  );
  await saveFile(fileName, 'csv', content);
}

function showSheetResult(result: unknown): void {
  if (result === 'appended')
    showToast({ tone: 'success', message: "Added to the school's spreadsheet" });
  if (result === 'failed') {
    showToast({
      tone: 'danger',
      message: "The school's spreadsheet couldn't be updated",
      detail: 'You still get the file.',
    });
  }
}
