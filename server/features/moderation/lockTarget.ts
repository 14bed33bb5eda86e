import type { UnitOfWork } from '../../unitOfWork';

/** Serializes reports and decisions on one target, whose own row may have been deleted. */
export async function lockTarget(work: UnitOfWork, targetId: string): Promise<void> {
  await work.query('SELECT pg_advisory_xact_lock(hashtextextended($targetId, 0))', { targetId });
}
