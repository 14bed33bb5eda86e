import type { Created, Page } from '../../../contract/common';
import type { Term, TermDetails, TermInput } from '../../../contract/schools';
import type { ServerContext } from '../../context';
import type { DatabaseScope } from '../../db/scope';
import { HttpError, requireFound } from '../../http/httpError';
import type { UnitOfWork } from '../../unitOfWork';
import { requireSchoolId, type Caller } from '../accounts/caller';
import { buildSinglePage } from '../paging';
import {
  getSchoolCalendar,
  lockSchool,
  markCalendarChanged,
  type SchoolCalendar,
} from './calendar';

export async function listTerms(
  context: ServerContext,
  caller: Caller,
): Promise<Page<TermDetails>> {
  const schoolId = requireSchoolId(caller);
  const { terms, currentTerm } = await getSchoolCalendar(context, schoolId, context.now());
  const termIdsWithPoints = await findTermIdsWithPoints(context, terms);

  return buildSinglePage(
    terms.map((term) => ({
      ...term,
      phase: getTermPhase(term, currentTerm),
      hasPoints: termIdsWithPoints.includes(term.id),
    })),
  );
}

export async function createTerm(
  work: UnitOfWork,
  admin: Caller,
  input: TermInput,
): Promise<Created> {
  const calendar = await lockCalendar(work, admin);
  assertNoOverlap(input, calendar.terms);
  assertStartsLater(input, calendar);

  const schoolId = calendar.school.id;
  const term = await work.models.Term.create(
    { ...input, schoolId },
    { transaction: work.transaction },
  );
  await markCalendarChanged(work, schoolId);
  return { id: term.id };
}

export async function updateTerm(
  work: UnitOfWork,
  admin: Caller,
  termId: string,
  input: TermInput,
): Promise<void> {
  const calendar = await lockCalendar(work, admin);
  const term = requireTerm(calendar, termId);
  const otherTerms = calendar.terms.filter((other) => other !== term);
  assertNoOverlap(input, otherTerms);

  if (input.startDate !== term.startDate) {
    await assertNoPoints(work, term, "so its start can't be moved");
    const staysFirst =
      term === calendar.terms[0] && otherTerms.every((other) => other.startDate > input.startDate);
    if (!staysFirst) assertStartsLater(input, calendar);
  }
  await work.models.Term.update(input, { where: { id: termId }, transaction: work.transaction });
  await markCalendarChanged(work, calendar.school.id);
}

export async function deleteTerm(work: UnitOfWork, admin: Caller, termId: string): Promise<void> {
  const calendar = await lockCalendar(work, admin);
  await assertNoPoints(work, requireTerm(calendar, termId), "so it can't be deleted");
  if (calendar.terms.length === 1) {
    throw new HttpError(409, 'last_term', 'A school needs at least one term.');
  }
  await work.models.Term.destroy({ where: { id: termId }, transaction: work.transaction });
  await markCalendarChanged(work, calendar.school.id);
}

export function requireTerm(calendar: SchoolCalendar, termId: string): Term {
  return requireFound(calendar.terms.find((term) => term.id === termId));
}

async function lockCalendar(work: UnitOfWork, admin: Caller): Promise<SchoolCalendar> {
  const schoolId = requireSchoolId(admin);
  await lockSchool(work, schoolId);
  return getSchoolCalendar(work, schoolId, work.now);
}

function getTermPhase(term: Term, currentTerm: Term): TermDetails['phase'] {
  if (term.id === currentTerm.id) return 'current';
  return term.startDate < currentTerm.startDate ? 'past' : 'future';
}

function assertNoOverlap(input: TermInput, otherTerms: Term[]): void {
  const overlapping = otherTerms.find(
    (other) => other.startDate <= input.endDate && other.endDate >= input.startDate,
  );
  if (overlapping) {
    throw new HttpError(409, 'term_overlap', `Those dates overlap ${overlapping.name}.`);
  }
}

/** A term that became current on being saved would reset every balance. */
function assertStartsLater({ startDate }: TermInput, { today, currentTerm }: SchoolCalendar): void {
  if (startDate <= today || startDate < currentTerm.startDate) {
    const message = `This term must start after today, and after ${currentTerm.name} starts.`;
    throw new HttpError(400, 'term_starts_too_early', message);
  }
}

async function assertNoPoints(work: UnitOfWork, term: Term, consequence: string): Promise<void> {
  if ((await findTermIdsWithPoints(work, [term])).length > 0) {
    const message = `Students have earned points in ${term.name}, ${consequence}.`;
    throw new HttpError(409, 'term_has_points', message);
  }
}

async function findTermIdsWithPoints(scope: DatabaseScope, terms: Term[]): Promise<string[]> {
  const rows = await scope.query<{ id: string }>(
    `SELECT id FROM unnest($termIds::uuid[]) AS term (id),
       LATERAL (SELECT FROM point_events WHERE term_id = term.id ORDER BY class_id LIMIT 1) AS event`,
    { termIds: terms.map((term) => term.id) },
  );
  return rows.map((row) => row.id);
}
