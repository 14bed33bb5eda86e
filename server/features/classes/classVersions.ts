import { getClassRoom, getTeachersRoom } from '../../realtime/rooms';
import type { UnitOfWork } from '../../unitOfWork';

/**
 * The cached parts of a class. `roster` is its members with their names, pictures and suspensions,
 * `scores` is its points and goal, and `feed` is its public notes.
 */
export type ClassPart = 'roster' | 'scores' | 'feed';

/** Call after changing how a user appears in their classes. Returns the ids of those classes. */
export async function markUserRostersChanged(work: UnitOfWork, userId: string): Promise<string[]> {
  const memberships = await work.models.Membership.findAll({
    attributes: ['classId'],
    where: { userId },
    transaction: work.transaction,
  });
  const classIds = memberships.map((membership) => membership.classId);
  for (const classId of classIds) work.changedClasses.roster.add(classId);
  return classIds;
}

/** Increments the changed versions. Runs last in a transaction, and locks rows in id order. */
export async function saveClassChanges(work: UnitOfWork): Promise<void> {
  const { roster, scores, feed } = work.changedClasses;
  const classIds = [...new Set([...roster, ...scores, ...feed])];
  if (classIds.length === 0) return;

  await work.query(
    `UPDATE class_versions
     SET roster = roster + (class_id = ANY($rosterIds))::int,
         scores = scores + (class_id = ANY($scoresIds))::int,
         feed = feed + (class_id = ANY($feedIds))::int
     WHERE class_id = ANY(ARRAY(SELECT class_id FROM class_versions WHERE class_id = ANY($classIds)
                                ORDER BY class_id FOR NO KEY UPDATE))`,
    { classIds, rosterIds: [...roster], scoresIds: [...scores], feedIds: [...feed] },
  );

  for (const classId of feed) work.invalidate(getClassRoom(classId), 'feed');
  for (const classId of roster) {
    work.invalidate(getClassRoom(classId), 'roster', 'feed', 'profile');
    work.invalidate(getTeachersRoom(classId), 'account', 'classes', 'insights');
  }
}
