import type { Page } from '../../../contract/common';
import type { StaffMember } from '../../../contract/staff';
import type { ServerContext } from '../../context';
import { requireSchoolId, type Caller } from '../accounts/caller';
import { buildSinglePage } from '../paging';

export async function listStaff(context: ServerContext, admin: Caller): Promise<Page<StaffMember>> {
  const staff = await context.query<StaffMember>(
    `SELECT id AS "userId", display_name AS "displayName", email, role
     FROM users WHERE school_id = $schoolId AND role IN ('teacher', 'moderator', 'admin')
     UNION ALL
     SELECT NULL, NULL, email, role
     FROM staff_invitations WHERE school_id = $schoolId AND accepted_by IS NULL
     ORDER BY "displayName", email`,
    { schoolId: requireSchoolId(admin) },
  );
  return buildSinglePage(staff);
}
