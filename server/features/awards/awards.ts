import type {
  Award,
  AwardCandidate,
  AwardsQuery,
  CandidatesQuery,
  NewAward,
} from '../../../contract/awards';
import type { Created, Page } from '../../../contract/common';
import { WORDING } from '../../../contract/wording';
import type { ServerContext } from '../../context';
import type { DatabaseScope } from '../../db/scope';
import { createForbiddenError, HttpError, requireFound } from '../../http/httpError';
import { getClassRoom } from '../../realtime/rooms';
import type { UnitOfWork } from '../../unitOfWork';
import { hasAccess, requireSchoolId, type Caller } from '../accounts/caller';
import { requireClassAccess } from '../classes/classAccess';
import { loadActiveStudents } from '../classes/roster';
import { queryClassScores } from '../leaderboard/classScores';
import { rankStudents } from '../leaderboard/rankStudents';
import { buildPage, NEWEST_CURSOR, PAGE_QUERY_LIMIT } from '../paging';
import { loadPointSources } from '../points/pointSources';
import { loadCalendar } from '../schools/calendar';
import { requireTerm } from '../schools/terms';

export async function listAwards(
  context: ServerContext,
  caller: Caller,
  { classId, cursor = NEWEST_CURSOR }: AwardsQuery,
): Promise<Page<Award>> {
  if (classId) await requireClassAccess(context, caller, classId, 'viewer');
  else if (!hasAccess(caller, 'admin')) throw createForbiddenError();

  const rows = await context.query<Award & { seq: string }>(
    `SELECT awards.id, seq, class_id AS "classId", classes.name AS "className", rank, prize,
            (SELECT name FROM terms WHERE id = term_id) AS "termName", user_id AS "userId",
            coalesce((SELECT display_name FROM users WHERE id = user_id), $deletedName) AS "displayName"
     FROM awards JOIN classes ON classes.id = class_id
     WHERE school_id = $schoolId AND ($classId::uuid IS NULL OR class_id = $classId) AND seq < $cursor
     ORDER BY seq DESC LIMIT ${PAGE_QUERY_LIMIT}`,
    {
      schoolId: requireSchoolId(caller),
      classId: classId ?? null,
      cursor,
      deletedName: WORDING.formerStudent,
    },
  );
  return buildPage(rows, ({ seq: _seq, ...award }) => award);
}

/** Lists a class's ranked students for any term, with where their points came from. */
export async function listCandidates(
  scope: DatabaseScope,
  admin: Caller,
  { classId, termId }: CandidatesQuery,
  now: Date,
): Promise<AwardCandidate[]> {
  const access = await requireClassAccess(scope, admin, classId, 'teacher');
  requireTerm(await loadCalendar(scope, access, now), termId);

  const { scores } = await scope.load(queryClassScores, { classId, termId });
  const { entries } = rankStudents(await loadActiveStudents(scope, access), scores, now);
  const getSources = await loadPointSources(scope, classId, termId);
  return entries.flatMap(({ rank, ...entry }) =>
    rank === null ? [] : { ...entry, rank, sources: getSources(entry.userId) },
  );
}

/** Records an award with the winner's rank at this moment. */
export async function giveAward(
  work: UnitOfWork,
  admin: Caller,
  award: NewAward,
): Promise<Created> {
  const candidates = await listCandidates(work, admin, award, work.now);
  const winner = candidates.find(({ userId }) => userId === award.userId);
  if (!winner)
    throw new HttpError(409, 'not_ranked', "That student isn't ranked in this class and term.");

  const [created] = await work.query<Created>(
    `INSERT INTO awards (id, term_id, class_id, user_id, rank, prize, given_at)
     VALUES (gen_random_uuid(), $termId, $classId, $userId, $rank, $prize, $now)
     ON CONFLICT DO NOTHING RETURNING id`,
    { ...award, rank: winner.rank, now: work.now },
  );
  if (!created)
    throw new HttpError(
      409,
      'already_awarded',
      'That student already has an award for this class and term.',
    );
  work.invalidate(getClassRoom(award.classId), 'awards');
  return created;
}

export async function deleteAward(work: UnitOfWork, admin: Caller, awardId: string): Promise<void> {
  const { models, transaction } = work;
  const award = requireFound(await models.Award.findByPk(awardId, { transaction }));
  await requireClassAccess(work, admin, award.classId, 'teacher');
  await award.destroy({ transaction });
  work.invalidate(getClassRoom(award.classId), 'awards');
}
