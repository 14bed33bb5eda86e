import sumBy from 'lodash/sumBy';

import type { Leaderboard, Standing } from '../../../contract/leaderboard';
import { LEADERBOARD_SIZE } from '../../../contract/limits';
import type { ServerContext } from '../../context';
import { readVersioned } from '../../db/scope';
import type { Caller } from '../accounts/caller';
import { requireClassAccess, type ClassAccess } from '../classes/classAccess';
import { loadActiveStudents } from '../classes/roster';
import { loadCalendar } from '../schools/calendar';
import { queryClassScores } from './classScores';
import { isSuspended, rankStudents, type Ranking } from './rankStudents';

const UNRANKED: Standing = { rank: null, total: 0 };

/** The part of a leaderboard that is the same for every viewer. */
export type ClassRanking = Omit<Leaderboard, 'me'> & Pick<Ranking, 'standings'>;

export async function getLeaderboard(
  context: ServerContext,
  caller: Caller,
  classId: string,
): Promise<Leaderboard> {
  const access = await requireClassAccess(context, caller, classId, 'viewer');
  return presentLeaderboard(await loadClassRanking(context, access), caller.id);
}

export async function loadClassRanking(
  context: ServerContext,
  access: ClassAccess,
): Promise<ClassRanking> {
  const { classId, rosterVersion, scoresVersion } = access;
  const now = context.now();
  const { currentTerm } = await loadCalendar(context, access, now);
  const students = await loadActiveStudents(context, access);
  const version = rosterVersion + scoresVersion;
  // A suspension runs out with no write, so the number still running is part of the cache version.
  const suspendedCount = students.filter((student) => isSuspended(student, now)).length;
  const cacheVersion = `${access.calendarVersion}:${currentTerm.id}:${version}:${suspendedCount}`;

  return readVersioned(context, `ranking:${classId}`, cacheVersion, async () => {
    const { scores, goal } = await context.load(queryClassScores, {
      classId,
      termId: currentTerm.id,
    });
    const { entries, standings } = rankStudents(students, scores, now);
    return {
      classId,
      version,
      termName: currentTerm.name,
      top: entries.slice(0, LEADERBOARD_SIZE),
      goal: goal && { ...goal, currentPoints: sumBy([...standings.values()], 'total') },
      standings,
    };
  });
}

export function presentLeaderboard(ranking: ClassRanking, viewerId: string): Leaderboard {
  const { classId, version, termName, top, goal, standings } = ranking;
  return { classId, version, termName, top, goal, me: standings.get(viewerId) ?? UNRANKED };
}
