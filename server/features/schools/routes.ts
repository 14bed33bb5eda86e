import {
  newSchoolSchema,
  schoolChangesSchema,
  termSchema,
  type SchoolRoutes,
} from '../../../contract/schools';
import type { RouteTable } from '../../http/route';
import { buildSinglePage } from '../paging';
import { createSchool } from './createSchool';
import { getSchoolOverview, updateSchool } from './schoolDetails';
import { createTerm, deleteTerm, listTerms, updateTerm } from './terms';
import { listTimeZones } from './timeZones';

export const schoolRoutes: RouteTable<SchoolRoutes> = {
  'POST /schools': {
    access: 'user',
    body: newSchoolSchema,
    write: (work, { caller, body }) => createSchool(work, caller, body),
  },
  'GET /school': {
    access: 'admin',
    handle: (context, { caller }) => getSchoolOverview(context, caller),
  },
  'PATCH /school': {
    access: 'admin',
    body: schoolChangesSchema,
    write: (work, { caller, body }) => updateSchool(work, caller, body),
  },
  'GET /time-zones': {
    access: 'user',
    handle: async () => buildSinglePage(listTimeZones()),
  },
  'GET /terms': {
    access: 'staff',
    handle: (context, { caller }) => listTerms(context, caller),
  },
  'POST /terms': {
    access: 'admin',
    body: termSchema,
    write: (work, { caller, body }) => createTerm(work, caller, body),
  },
  'PUT /terms/:id': {
    access: 'admin',
    body: termSchema,
    write: (work, { caller, params, body }) => updateTerm(work, caller, params.id, body),
  },
  'DELETE /terms/:id': {
    access: 'admin',
    write: (work, { caller, params }) => deleteTerm(work, caller, params.id),
  },
};
