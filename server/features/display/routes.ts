import { displayChoiceSchema, goalSchema, type DisplayRoutes } from '../../../contract/display';
import type { RouteTable } from '../../http/route';
import { listDisplayNotes, setNoteOnDisplay } from './displayNotes';
import { setClassGoal } from './setClassGoal';

export const displayRoutes: RouteTable<DisplayRoutes> = {
  'PUT /classes/:id/goal': {
    access: 'staff',
    body: goalSchema,
    write: (work, { caller, params, body }) => setClassGoal(work, caller, params.id, body),
  },
  'DELETE /classes/:id/goal': {
    access: 'staff',
    write: (work, { caller, params }) => setClassGoal(work, caller, params.id, null),
  },
  'GET /classes/:id/display': {
    access: 'staff',
    handle: (context, { caller, params }) => listDisplayNotes(context, caller, params.id),
  },
  'PUT /notes/:id/display': {
    access: 'staff',
    body: displayChoiceSchema,
    write: (work, { caller, params, body }) =>
      setNoteOnDisplay(work, caller, params.id, body.isOnDisplay),
  },
};
