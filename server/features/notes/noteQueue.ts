import difference from 'lodash/difference';
import uniqBy from 'lodash/uniqBy';

import type { SentNote } from '../../../contract/notes';
import type { ServerContext } from '../../context';
import { HttpError } from '../../http/httpError';
import { runTransaction } from '../../unitOfWork';
import { sendNotes, type NoteRequest } from './sendNotes';

const MAX_BATCH_SIZE = 64;
const MAX_CONCURRENT_BATCHES = 2;

type QueuedNote = NoteRequest & { resolve(note: SentNote): void; reject(error: unknown): void };

/**
 * Group commit: notes that arrive while earlier ones are being saved share the next transaction.
 * A note resolves only after its transaction has committed.
 */
export function createNoteQueue(
  context: ServerContext,
): (request: NoteRequest) => Promise<SentNote> {
  let waiting: QueuedNote[] = [];
  let runningBatchCount = 0;

  async function drainQueue(): Promise<void> {
    runningBatchCount += 1;
    while (waiting.length > 0) {
      const batch = uniqBy(waiting, (request) => request.senderId).slice(0, MAX_BATCH_SIZE);
      waiting = difference(waiting, batch);
      await commitBatch(context, batch);
    }
    runningBatchCount -= 1;
  }

  return (request) =>
    new Promise((resolve, reject) => {
      waiting.push({ ...request, resolve, reject });
      if (runningBatchCount < MAX_CONCURRENT_BATCHES) void drainQueue();
    });
}

async function commitBatch(context: ServerContext, batch: QueuedNote[]): Promise<void> {
  try {
    const outcomes = await runTransaction(context, (work) => sendNotes(work, batch));
    for (const request of batch) {
      const outcome = outcomes.get(request);
      if (!outcome || outcome instanceof HttpError) request.reject(outcome);
      else request.resolve(outcome);
    }
  } catch (error) {
    for (const request of batch) request.reject(error);
  }
}
