import {
  assignmentQuerySchema,
  exportQuerySchema,
  previewQuerySchema,
  tickListSchema,
  type HomeworkRoutes,
} from '../../../contract/homework';
import { SIZE_LIMITS } from '../../../contract/limits';
import type { RouteTable } from '../../http/route';
import { requireClassAccess } from '../classes/classAccess';
import { getHomeworkOverview } from './getHomeworkOverview';
import { exportScores } from './scoreExport';
import { syncClass } from './syncClass';
import { findAssignment, payTickList, previewGradebook, undoTick } from './tickLists';

export const homeworkRoutes: RouteTable<HomeworkRoutes> = {
  'GET /classes/:id/homework': {
    access: 'staff',
    handle: (context, { caller, params }) => getHomeworkOverview(context, caller, params.id),
  },
  'POST /classes/:id/homework': {
    access: 'staff',
    body: tickListSchema,
    write: (work, { caller, params, body }) => payTickList(work, caller, params.id, body),
  },
  'POST /classes/:id/homework/preview': {
    access: 'staff',
    query: previewQuerySchema,
    uploadLimit: SIZE_LIMITS.homeworkFile,
    handle: (context, { caller, params, query, body }) =>
      previewGradebook(context, caller, params.id, { name: query.fileName, content: body }),
  },
  'GET /classes/:id/assignment': {
    access: 'staff',
    query: assignmentQuerySchema,
    handle: (context, { caller, params, query }) =>
      findAssignment(context, caller, params.id, query.name),
  },
  'DELETE /assignments/:id/students/:userId': {
    access: 'staff',
    write: (work, { caller, params }) => undoTick(work, caller, params.id, params.userId),
  },
  'POST /classes/:id/sync': {
    access: 'staff',
    handle: async (context, { caller, params }) => {
      await requireClassAccess(context, caller, params.id, 'teacher');
      return syncClass(context, params.id, 'manual');
    },
  },
  'POST /classes/:id/export': {
    access: 'staff',
    query: exportQuerySchema,
    handle: (context, { caller, params, query }) =>
      exportScores(context, caller, params.id, query.termId),
  },
};
