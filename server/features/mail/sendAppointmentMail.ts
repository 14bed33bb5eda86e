import type { Role } from '../../../contract/enums';
import type { ServerContext } from '../../context';
import { getWebAppUrl } from '../../settings';
import { deliverMail } from './deliverMail';

type AppointeeRow = { email: string; role: Role; schoolId: string; schoolName: string };

/** `appointeeId` is the id of a user or of an invitation. A revoked appointment sends nothing. */
export async function sendAppointmentMail(
  context: ServerContext,
  appointeeId: string,
): Promise<void> {
  const [appointee] = await context.query<AppointeeRow>(
    `SELECT email, role, school_id AS "schoolId", schools.name AS "schoolName"
     FROM (SELECT email, role, school_id FROM users WHERE id = $appointeeId AND role <> 'student'
           UNION ALL
           SELECT email, role, school_id FROM staff_invitations WHERE id = $appointeeId) AS appointee
     JOIN schools ON schools.id = school_id`,
    { appointeeId },
  );
  if (!appointee || !context.mailer) return;

  const { email, role, schoolId, schoolName } = appointee;
  await deliverMail(context, context.mailer, schoolId, [
    {
      to: email,
      subject: `Your ${role} role on Upnod`,
      text:
        `${schoolName} has given you the ${role} role on Upnod.\n\n` +
        `Sign in with your school Google account: ${getWebAppUrl(context.settings)}\n`,
    },
  ]);
}
