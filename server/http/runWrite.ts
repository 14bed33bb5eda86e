import type { ServerContext } from '../context';
import { authorizeCaller, type RoutePolicy } from '../features/accounts/caller';
import { lockCaller, type LockedUser } from '../features/accounts/lockUsers';
import { runTransaction, type UnitOfWork } from '../unitOfWork';
import { findStoredResponses, matchStoredResponse, storeResponses } from './idempotency';
import type { Credentials } from './route';

/** Locks the caller, replays a stored success or authorizes again, then runs `write`. */
export function runWrite(
  context: ServerContext,
  { caller, idempotency }: Credentials,
  policy: RoutePolicy,
  write: (work: UnitOfWork, caller: LockedUser) => Promise<unknown>,
): Promise<unknown> {
  return runTransaction(context, async (work) => {
    const lockedCaller = await lockCaller(work, caller.id);
    const storedResponses = await findStoredResponses(work, idempotency ? [idempotency] : []);
    const stored = matchStoredResponse(storedResponses, idempotency);
    if (stored) return stored.response;

    // The role or the suspension may have changed while this request waited for the lock.
    authorizeCaller(lockedCaller, policy, work.now);
    const response = await write(work, lockedCaller);
    if (idempotency) await storeResponses(work, [{ ...idempotency, response }]);
    return response;
  });
}
