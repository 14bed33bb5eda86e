import { appointmentSchema, type StaffRoutes } from '../../../contract/staff';
import type { RouteTable } from '../../http/route';
import { appointStaff } from './appointStaff';
import { listStaff } from './listStaff';

export const staffRoutes: RouteTable<StaffRoutes> = {
  'GET /staff': {
    access: 'admin',
    handle: (context, { caller }) => listStaff(context, caller),
  },
  'POST /staff': {
    access: 'admin',
    body: appointmentSchema,
    write: (work, { caller, body }) => appointStaff(work, caller, body),
  },
};
