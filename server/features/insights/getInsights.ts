import moment from 'moment-timezone';

import type { Insights, WeekCount } from '../../../contract/insights';
import type { ServerContext } from '../../context';
import type { Caller } from '../accounts/caller';
import { requireClassAccess } from '../classes/classAccess';
import { sortByName } from '../classes/roster';
import { loadPointSources } from '../points/pointSources';
import { loadCalendar } from '../schools/calendar';
import { loadRecognition } from './recognition';

const WEEK_COUNT = 6;

export async function getInsights(
  context: ServerContext,
  teacher: Caller,
  classId: string,
): Promise<Insights> {
  const access = await requireClassAccess(context, teacher, classId, 'teacher');
  const { school, currentTerm } = await loadCalendar(context, access, context.now());
  const [recognition, getSources, weeks] = await Promise.all([
    loadRecognition(context, classId),
    loadPointSources(context, classId, currentTerm.id),
    countNotesByWeek(context, classId, school.timeZone),
  ]);

  return {
    weeks,
    recognisedCount: recognition.filter(({ isRecognised }) => isRecognised).length,
    students: sortByName(
      recognition.map(({ person }) => ({ ...person, sources: getSources(person.userId) })),
    ),
    overlooked: sortByName(
      recognition.filter(({ isOverlooked }) => isOverlooked).map(({ person }) => person),
    ),
  };
}

/** Counts public and private notes together, for the class as a whole. */
async function countNotesByWeek(
  context: ServerContext,
  classId: string,
  timeZone: string,
): Promise<WeekCount[]> {
  const weekStarts = Array.from({ length: WEEK_COUNT }, (_, index) =>
    moment
      .tz(context.now(), timeZone)
      .startOf('isoWeek')
      .subtract(WEEK_COUNT - 1 - index, 'weeks'),
  );
  const rows = await context.query<{ weekIndex: number; noteCount: number }>(
    `SELECT width_bucket(created_at, $weekStarts::timestamptz[]) - 1 AS "weekIndex",
            count(*)::int AS "noteCount"
     FROM notes
     WHERE to_id = ANY(ARRAY(SELECT user_id FROM memberships WHERE class_id = $classId))
       AND class_id = $classId AND NOT is_hidden
     GROUP BY 1`,
    { classId, weekStarts: weekStarts.map((start) => start.toDate()) },
  );
  return weekStarts.map((start, index) => ({
    startDate: start.format('YYYY-MM-DD'),
    noteCount: rows.find(({ weekIndex }) => weekIndex === index)?.noteCount ?? 0,
  }));
}
