import difference from 'lodash/difference';
import uniqBy from 'lodash/uniqBy';

import type { SentNote } from '../../../contract/notes';
import type { ServerContext } from '../../context';
import { HttpError } from '../../http/httpError';
import { runTransaction } from '../../unitOfWork';
import { listUserIds, sendNotes, type NoteRequest } from './sendNotes';

const MAX_BATCH_SIZE = 64;
const MAX_CONCURRENT_BATCHES = 3;
// A smaller batch is cheaper to hold until the running one ends than to commit beside it.
const MIN_CONCURRENT_BATCH_SIZE = 12;

type QueuedNote = NoteRequest & { resolve(note: SentNote): void; reject(error: unknown): void };

/**
 * Group commit: notes that arrive while earlier ones are being saved share the next transaction.
 * A note resolves only after its transaction has committed.
 */
export function createNoteQueue(
  context: ServerContext,
): (request: NoteRequest) => Promise<SentNote> {
  let waiting: QueuedNote[] = [];
  let scheduledStart: ReturnType<typeof setImmediate> | undefined;
  const runningBatches = new Set<QueuedNote[]>();

  function startNextBatch(): void {
    if (runningBatches.size >= MAX_CONCURRENT_BATCHES) return;
    // A note whose user a running batch has locked would make its whole batch wait.
    const lockedIds = new Set([...runningBatches].flat().flatMap(listUserIds));
    const unblocked = waiting.filter(
      (request) => !listUserIds(request).some((id) => lockedIds.has(id)),
    );
    const batch = uniqBy(unblocked, (request) => request.senderId).slice(0, MAX_BATCH_SIZE);
    if (batch.length < (runningBatches.size > 0 ? MIN_CONCURRENT_BATCH_SIZE : 1)) return;

    waiting = difference(waiting, batch);
    runningBatches.add(batch);
    void commitBatch(context, batch).then(() => {
      runningBatches.delete(batch);
      startNextBatch();
    });
  }

  return (request) =>
    new Promise((resolve, reject) => {
      waiting.push({ resolve, reject, ...request });
      // Deferred, so that requests which were authenticated together also start together.
      clearImmediate(scheduledStart);
      scheduledStart = setImmediate(startNextBatch);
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
