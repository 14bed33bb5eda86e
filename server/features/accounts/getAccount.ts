import type { Account, BadgeCounts } from '../../../contract/accounts';
import type { Person } from '../../../contract/common';
import type { NotificationKind } from '../../../contract/enums';
import type { ServerContext } from '../../context';
import { querySingleRow } from '../../db/scope';
import { createUnauthorizedError } from '../../http/httpError';
import { queryUserClasses } from '../classes/userClasses';
import { EMPTY_BALANCE, getBalance } from '../points/getBalance';
import { getSchoolCalendar } from '../schools/calendar';
import { canCreateSchool } from '../schools/createSchool';
import { getActiveSuspension, hasAccess, type Caller } from './caller';

type AccountRow = { person: Person; email: string; mutedNotifications: NotificationKind[] };

export async function getAccount(context: ServerContext, caller: Caller): Promise<Account> {
  const now = context.now();
  const [row] = await context.query<AccountRow>(
    `SELECT person, email, muted_notifications AS "mutedNotifications"
     FROM users JOIN people ON user_id = id WHERE id = $id`,
    { id: caller.id },
  );
  if (!row) throw createUnauthorizedError();

  const calendar = caller.schoolId ? await getSchoolCalendar(context, caller.schoolId, now) : null;
  const classes = await context.load(queryUserClasses, caller.id);
  const taughtClassIds = hasAccess(caller, 'staff') ? classes.map(({ id }) => id) : [];

  return {
    user: {
      id: caller.id,
      displayName: row.person.displayName,
      email: row.email,
      role: caller.role,
      avatarUrl: row.person.avatarUrl,
      frameUrl: row.person.frameUrl,
      isAgeVerified: caller.isAgeVerified,
      canCreateSchool: canCreateSchool(context.settings, { ...caller, email: row.email }),
      suspension: getActiveSuspension(caller, now),
      mutedNotifications: row.mutedNotifications,
    },
    school: calendar?.school ?? null,
    term: calendar?.currentTerm ?? null,
    balance: calendar
      ? await getBalance(context, caller.id, calendar.currentTerm.id)
      : EMPTY_BALANCE,
    classes,
    counts: await countBadges(context, caller, taughtClassIds),
  };
}

function countBadges(
  context: ServerContext,
  caller: Caller,
  taughtClassIds: string[],
): Promise<BadgeCounts> {
  return querySingleRow<BadgeCounts>(
    context,
    `SELECT
       (SELECT count(*)::int FROM notes WHERE to_id = $id AND visibility = 'private'
          AND read_at IS NULL AND NOT is_hidden) AS "unreadNotes",
       (SELECT count(*)::int FROM notifications WHERE user_id = $id
          AND NOT is_read) AS "unreadNotifications",
       (SELECT count(*)::int FROM posts WHERE class_id = ANY($taughtClassIds)
          AND status = 'pending' AND NOT is_hidden) AS "pendingPosts",
       (SELECT count(*)::int FROM report_cases WHERE school_id = $moderatedSchoolId
          AND status = 'open') AS "openCases"`,
    {
      id: caller.id,
      taughtClassIds,
      moderatedSchoolId: hasAccess(caller, 'moderator') ? caller.schoolId : null,
    },
  );
}
