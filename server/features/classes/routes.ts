import {
  classChangesSchema,
  joinRequestSchema,
  memberSelectionSchema,
  newClassSchema,
  type ClassRoutes,
} from '../../../contract/classes';
import type { RouteTable } from '../../http/route';
import { changeClassCode } from './classCodes';
import { getClassSummary, listClasses } from './classSummaries';
import { closeJoinRequests, rejectJoinRequests, requestToJoin } from './joinRequests';
import { createClass, updateClass } from './manageClasses';
import { approveMembers, removeMember } from './memberships';
import { listClassmates, listMembers } from './roster';

export const classRoutes: RouteTable<ClassRoutes> = {
  'GET /classes': {
    access: 'staff',
    handle: (context, { caller }) => listClasses(context, caller),
  },
  'POST /classes': {
    access: 'staff',
    body: newClassSchema,
    write: (work, { caller, body }) => createClass(work, caller, body.name),
  },
  'POST /classes/join': {
    access: 'student',
    body: joinRequestSchema,
    handle: (context, { caller, body }) => requestToJoin(context, caller.id, body.code),
  },
  'DELETE /classes/:id/request': {
    access: 'student',
    write: (work, { caller, params }) =>
      closeJoinRequests(work, { userId: caller.id, classId: params.id }),
  },
  'GET /classes/:id': {
    access: 'staff',
    handle: (context, { caller, params }) => getClassSummary(context, caller, params.id),
  },
  'PATCH /classes/:id': {
    access: 'staff',
    body: classChangesSchema,
    write: (work, { caller, params, body }) => updateClass(work, caller, params.id, body),
  },
  'POST /classes/:id/code': {
    access: 'staff',
    write: (work, { caller, params }) => changeClassCode(work, caller, params.id),
  },
  'GET /classes/:id/classmates': {
    access: 'user',
    handle: (context, { caller, params }) => listClassmates(context, caller, params.id),
  },
  'GET /classes/:id/members': {
    access: 'staff',
    handle: (context, { caller, params }) => listMembers(context, caller, params.id),
  },
  'POST /classes/:id/members/approve': {
    access: 'staff',
    body: memberSelectionSchema,
    write: (work, { caller, params, body }) =>
      approveMembers(work, caller, params.id, body.userIds),
  },
  'POST /classes/:id/members/reject': {
    access: 'staff',
    body: memberSelectionSchema,
    write: (work, { caller, params, body }) =>
      rejectJoinRequests(work, caller, params.id, body.userIds),
  },
  'DELETE /classes/:id/members/:userId': {
    access: 'staff',
    write: (work, { caller, params }) => removeMember(work, caller, params.id, params.userId),
  },
};
