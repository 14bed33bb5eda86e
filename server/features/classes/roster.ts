import groupBy from 'lodash/groupBy';

import type { RosterMember } from '../../../contract/classes';
import type { Page, Person } from '../../../contract/common';
import type { ServerContext } from '../../context';
import { readVersioned, type DatabaseScope } from '../../db/scope';
import type { Caller } from '../accounts/caller';
import { buildSinglePage } from '../paging';
import { loadCalendar } from '../schools/calendar';
import { requireClassAccess, type ClassAccess } from './classAccess';

export type ActiveStudent = { classId: string; person: Person; suspendedUntil: Date | null };

/** Returns the class's active students in joining order. */
export function loadActiveStudents(
  scope: DatabaseScope,
  { classId, rosterVersion }: ClassAccess,
): Promise<ActiveStudent[]> {
  return readVersioned(scope, `roster:${classId}`, rosterVersion, () =>
    scope.load(queryActiveStudents, classId),
  );
}

export function sortByName<Named extends { displayName: string }>(people: Named[]): Named[] {
  return people.toSorted((a, b) => a.displayName.localeCompare(b.displayName));
}

export async function listClassmates(
  context: ServerContext,
  caller: Caller,
  classId: string,
): Promise<Page<Person>> {
  const access = await requireClassAccess(context, caller, classId, 'viewer');
  const people = (await loadActiveStudents(context, access)).map((student) => student.person);
  return buildSinglePage(sortByName(people.filter((person) => person.userId !== caller.id)));
}

export async function listMembers(
  context: ServerContext,
  teacher: Caller,
  classId: string,
): Promise<Page<RosterMember>> {
  const access = await requireClassAccess(context, teacher, classId, 'teacher');
  const { currentTerm } = await loadCalendar(context, access, context.now());
  return buildSinglePage(await queryMembers(context, classId, currentTerm.id));
}

/** Returns members of every status, by name, with their e-mail address and the term's points. */
export async function queryMembers(
  scope: DatabaseScope,
  classId: string,
  termId: string,
): Promise<RosterMember[]> {
  const rows = await scope.query<Omit<RosterMember, keyof Person> & { person: Person }>(
    `SELECT person, email, status,
            coalesce(kudos, 0) AS kudos, coalesce(props, 0) AS props, coalesce(total, 0) AS total
     FROM memberships
     JOIN people USING (user_id)
     JOIN users ON users.id = user_id
     LEFT JOIN (SELECT * FROM class_scores WHERE term_id = $termId) AS scores USING (class_id, user_id)
     WHERE class_id = $classId`,
    { classId, termId },
  );
  return sortByName(rows.map(({ person, ...details }) => ({ ...person, ...details })));
}

export async function queryActiveMembers(
  scope: DatabaseScope,
  classId: string,
  termId: string,
): Promise<RosterMember[]> {
  const members = await queryMembers(scope, classId, termId);
  return members.filter((member) => member.status === 'active');
}

async function queryActiveStudents(
  scope: DatabaseScope,
  classIds: readonly string[],
): Promise<ActiveStudent[][]> {
  const students = await scope.query<ActiveStudent>(
    `SELECT class_id AS "classId", person, suspended_until AS "suspendedUntil"
     FROM memberships JOIN people USING (user_id) JOIN users ON users.id = user_id
     WHERE class_id = ANY($classIds) AND status = 'active'
     ORDER BY approval_seq, memberships.seq`,
    { classIds },
  );
  const studentsByClassId = groupBy(students, (student) => student.classId);
  return classIds.map((classId) => studentsByClassId[classId] ?? []);
}
