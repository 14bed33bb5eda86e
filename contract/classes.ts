import * as z from 'zod';

import type { Page, Person } from './common';
import type { MembershipStatus } from './enums';
import { createTextField, idField, nameField, userIdsField } from './fields';
import { TEXT_LENGTHS } from './limits';
import { normalizeClassCode } from './text';

export const newClassSchema = z.object({ name: nameField });

export const classChangesSchema = z
  .object({
    name: nameField,
    classroomCourseId: createTextField(TEXT_LENGTHS.courseId).nullable(),
    teacherIds: z.array(idField).max(50, 'Choose at most 50 teachers.'),
    isArchived: z.boolean(),
  })
  .partial();

export const joinRequestSchema = z.object({ code: nameField.overwrite(normalizeClassCode) });
export const memberSelectionSchema = z.object({ userIds: userIdsField });

export type ClassChanges = z.output<typeof classChangesSchema>;

export type ClassSummary = {
  id: string;
  name: string;
  code: string;
  joinUrl: string;
  isArchived: boolean;
  studentCount: number;
  teachers: { userId: string; displayName: string }[];
};

export type RosterMember = Person & {
  email: string;
  status: MembershipStatus;
  kudos: number;
  props: number;
  total: number;
};

export type ClassRoutes = {
  'GET /classes': { response: Page<ClassSummary> };
  'POST /classes': { body: typeof newClassSchema; response: { id: string; code: string } };
  'POST /classes/join': {
    body: typeof joinRequestSchema;
    response: { classId: string; status: MembershipStatus };
  };
  'DELETE /classes/:id/request': object;
  'GET /classes/:id': { response: ClassSummary };
  'PATCH /classes/:id': { body: typeof classChangesSchema };
  'POST /classes/:id/code': { response: { code: string } };
  'GET /classes/:id/classmates': { response: Page<Person> };
  'GET /classes/:id/members': { response: Page<RosterMember> };
  'POST /classes/:id/members/approve': { body: typeof memberSelectionSchema };
  'POST /classes/:id/members/reject': { body: typeof memberSelectionSchema };
  'DELETE /classes/:id/members/:userId': object;
};
