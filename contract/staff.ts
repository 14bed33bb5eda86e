import * as z from 'zod';

import type { Page } from './common';
import { ROLES, type Role } from './enums';
import { emailField } from './fields';

/** The role `student` revokes a staff role or an invitation. */
export const appointmentSchema = z.object({ email: emailField, role: z.enum(ROLES) });

export type Appointment = z.output<typeof appointmentSchema>;

/** `userId` and `displayName` are null until the appointee's first sign-in. */
export type StaffMember = {
  userId: string | null;
  displayName: string | null;
  email: string;
  role: Role;
};

export type StaffRoutes = {
  'GET /staff': { response: Page<StaffMember> };
  'POST /staff': { body: typeof appointmentSchema };
};
