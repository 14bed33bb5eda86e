import type { Gif } from '../../../contract/common';
import type { PointEvent, Profile, StrengthCount } from '../../../contract/profiles';
import type { ServerContext } from '../../context';
import { requireFound } from '../../http/httpError';
import type { Caller } from '../accounts/caller';
import { requireClassAccess } from '../classes/classAccess';
import { loadActiveStudents } from '../classes/roster';
import { listActiveClassIds } from '../classes/userClasses';
import { loadClassRanking } from '../leaderboard/getLeaderboard';
import { VISIBLE_PUBLIC_NOTE } from '../notes/noteRows';
import { getBalance } from '../points/getBalance';
import { loadCalendar } from '../schools/calendar';
import { EMPTY_PROFILE_TEXT, pickProfileText } from './profileText';

const RECENT_EVENT_COUNT = 10;

export async function getProfile(
  context: ServerContext,
  viewer: Caller,
  userId: string,
  classId: string,
): Promise<Profile> {
  const access = await requireClassAccess(context, viewer, classId, 'viewer');
  const students = await loadActiveStudents(context, access);
  const { person } = requireFound(students.find((student) => student.person.userId === userId));
  const profile = requireFound(await context.models.Profile.findByPk(userId, { raw: true }));

  const isOwner = viewer.id === userId;
  const { currentTerm } = await loadCalendar(context, access, context.now());
  const { standings } = await loadClassRanking(context, access);

  return {
    ...person,
    ...(profile.isHidden && !isOwner ? EMPTY_PROFILE_TEXT : pickProfileText(profile)),
    zodiac: profile.zodiac,
    mbti: profile.mbti,
    avatarItemId: profile.avatarItemId,
    frameItemId: profile.frameItemId,
    defaultAvatarUrl: profile.defaultAvatarUrl,
    balance: await getBalance(context, userId, currentTerm.id),
    rank: standings.get(userId)?.rank ?? null,
    events: await listRecentEvents(context, viewer, userId),
    gifs: await listOwnedGifs(context, userId),
    ownerDetails: isOwner
      ? { isTextHidden: profile.isHidden, strengths: await countStrengths(context, userId) }
      : null,
  };
}

/** Others get only what they can already see; the rest would reveal reports and private notes. */
async function listRecentEvents(
  context: ServerContext,
  viewer: Caller,
  userId: string,
): Promise<PointEvent[]> {
  const rows = await context.query<Omit<PointEvent, 'createdAt'> & { createdAt: Date }>(
    `SELECT id, type, amount, reason, created_at AS "createdAt" FROM point_events
     WHERE user_id = $userId AND ($isOwner OR class_id = ANY($classIds) AND NOT is_reversed AND
       CASE reason
         WHEN 'homework_on_time' THEN true
         WHEN 'note_exchange' THEN (SELECT ${VISIBLE_PUBLIC_NOTE} FROM notes WHERE id = source_id::uuid)
         WHEN 'post_approved' THEN (SELECT NOT is_hidden FROM posts WHERE id = source_id::uuid)
         ELSE false
       END)
     ORDER BY id DESC LIMIT ${RECENT_EVENT_COUNT}`,
    {
      userId,
      isOwner: viewer.id === userId,
      classIds: await listActiveClassIds(context, viewer.id),
    },
  );
  return rows.map((row) => ({ ...row, createdAt: row.createdAt.toISOString() }));
}

function listOwnedGifs(context: ServerContext, userId: string): Promise<Gif[]> {
  return context.query<Gif>(
    `SELECT id, name, image_url AS "imageUrl", still_url AS "stillUrl"
     FROM ownerships JOIN shop_items ON id = item_id
     WHERE user_id = $userId AND kind = 'gif' ORDER BY seq`,
    { userId },
  );
}

function countStrengths(context: ServerContext, userId: string): Promise<StrengthCount[]> {
  return context.query<StrengthCount>(
    `SELECT strength, count(*)::int FROM notes
     WHERE to_id = $userId AND strength IS NOT NULL AND NOT is_hidden
     GROUP BY strength ORDER BY count DESC, strength`,
    { userId },
  );
}
