import moment from 'moment-timezone';
import { randomUUID } from 'node:crypto';

import type { School, Term } from '../../../contract/schools';
import { querySingleRow, readVersioned, type DatabaseScope } from '../../db/scope';
import { getSchoolRoom } from '../../realtime/rooms';
import { MINUTE_MS } from '../../time';
import type { UnitOfWork } from '../../unitOfWork';

/** Terms in date order. A school always has at least one. */
type TermList = [Term, ...Term[]];

type SchoolTerms = { school: School; terms: TermList };

export type SchoolCalendar = SchoolTerms & {
  /** The calendar day in the school's time zone, as YYYY-MM-DD. */
  today: string;
  dayStart: Date;
  currentTerm: Term;
  nextTerm: Term | undefined;
};

export type CalendarKey = { schoolId: string; calendarVersion: string };

/** The latest term that has started, or the first if none has. */
function findCurrentTerm(terms: TermList, today: string): Term {
  return terms.findLast((term) => term.startDate <= today) ?? terms[0];
}

/** Returns the calendar as of `now`, for callers that have already read its version. */
export function loadCalendar(
  scope: DatabaseScope,
  { schoolId, calendarVersion }: CalendarKey,
  now: Date,
): Promise<SchoolCalendar> {
  // A day boundary always falls on a whole minute.
  const minuteVersion = `${calendarVersion}:${Math.floor(now.getTime() / MINUTE_MS)}`;

  return readVersioned(scope, `calendar:${schoolId}`, minuteVersion, async () => {
    const { school, terms } = await readVersioned(scope, `terms:${schoolId}`, calendarVersion, () =>
      querySchoolTerms(scope, schoolId),
    );
    const localTime = moment.tz(now, school.timeZone);
    const today = localTime.format('YYYY-MM-DD');
    const currentTerm = findCurrentTerm(terms, today);
    const nextTerm = terms[terms.indexOf(currentTerm) + 1];
    return {
      school,
      terms,
      today,
      dayStart: localTime.startOf('day').toDate(),
      currentTerm,
      nextTerm,
    };
  });
}

export async function getSchoolCalendar(
  scope: DatabaseScope,
  schoolId: string,
  now: Date,
): Promise<SchoolCalendar> {
  const key = await querySingleRow<CalendarKey>(
    scope,
    'SELECT id AS "schoolId", calendar_version AS "calendarVersion" FROM schools WHERE id = $schoolId',
    { schoolId },
  );
  return loadCalendar(scope, key, now);
}

/** Serializes changes to a school's terms and admins. */
export async function lockSchool(work: UnitOfWork, schoolId: string): Promise<void> {
  await work.query('SELECT FROM schools WHERE id = $schoolId FOR NO KEY UPDATE', { schoolId });
}

/** Call after changing a school's details or terms. */
export async function markCalendarChanged(work: UnitOfWork, schoolId: string): Promise<void> {
  await work.models.School.update(
    { calendarVersion: randomUUID() },
    { where: { id: schoolId }, transaction: work.transaction },
  );
  work.invalidate(getSchoolRoom(schoolId), 'account', 'school', 'shop', 'leaderboard');
}

function querySchoolTerms(scope: DatabaseScope, schoolId: string): Promise<SchoolTerms> {
  return querySingleRow<SchoolTerms>(
    scope,
    `SELECT json_build_object('id', id, 'name', name, 'timeZone', time_zone,
                              'safeguardingContact', safeguarding_contact) AS school,
            (SELECT json_agg(json_build_object('id', id, 'name', name, 'startDate', start_date,
                                               'endDate', end_date) ORDER BY start_date)
             FROM terms WHERE school_id = $schoolId) AS terms
     FROM schools WHERE id = $schoolId`,
    { schoolId },
  );
}
