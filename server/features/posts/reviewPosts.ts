import type { PostStatus } from '../../../contract/enums';
import { POINT_VALUES } from '../../../contract/points';
import type { PostRow } from '../../db/models/content';
import { HttpError, requireFound } from '../../http/httpError';
import { getClassRoom, getTeachersRoom } from '../../realtime/rooms';
import type { UnitOfWork } from '../../unitOfWork';
import { requireSchoolId, type Caller } from '../accounts/caller';
import { lockUser } from '../accounts/lockUsers';
import { requireClassAccess } from '../classes/classAccess';
import { notifyUsers } from '../notifications/notifyUsers';
import { awardPoints, reversePoints } from '../points/ledger';
import { getSchoolCalendar } from '../schools/calendar';

export async function approvePost(
  work: UnitOfWork,
  teacher: Caller,
  postId: string,
): Promise<void> {
  const post = await changePostStatus(work, teacher, postId, 'pending', 'approved');
  if (!post) return;

  const { authorId: userId, classId } = post;
  const amount = POINT_VALUES.postApproved;
  const { currentTerm } = await getSchoolCalendar(work, requireSchoolId(teacher), work.now);
  await awardPoints(work, [
    { userId, classId, termId: currentTerm.id, reason: 'post_approved', amount, sourceId: postId },
  ]);
  await notifyUsers(work, [
    {
      userId,
      kind: 'post_approved',
      title: `Your ${post.kind} was approved`,
      body: `“${post.title}” earned you ${amount} Props.`,
    },
  ]);
}

export async function rejectPost(work: UnitOfWork, teacher: Caller, postId: string): Promise<void> {
  await changePostStatus(work, teacher, postId, 'pending', 'rejected');
}

export async function undoPostApproval(
  work: UnitOfWork,
  teacher: Caller,
  postId: string,
): Promise<void> {
  const post = await changePostStatus(work, teacher, postId, 'approved', 'rejected');
  if (post) await reversePoints(work, post.authorId, postId);
}

/** Call after changing which posts a class or its teachers can see. */
export function announcePostChange(work: UnitOfWork, classId: string): void {
  work.invalidate(getClassRoom(classId), 'feed');
  work.invalidate(getTeachersRoom(classId), 'posts', 'account');
}

/** Returns the changed post, or null if another teacher has already made the same change. */
async function changePostStatus(
  work: UnitOfWork,
  teacher: Caller,
  postId: string,
  expectedStatus: PostStatus,
  newStatus: PostStatus,
): Promise<PostRow | null> {
  const { models, transaction } = work;
  const { classId, authorId } = requireFound(await models.Post.findByPk(postId, { transaction }));
  await requireClassAccess(work, teacher, classId, 'teacher');

  // The author's lock serializes this with other teachers and with moderators.
  await lockUser(work, authorId);
  const post = requireFound(await models.Post.findByPk(postId, { transaction }));
  if (post.status === newStatus) return null;
  if (post.status !== expectedStatus) {
    throw new HttpError(409, 'post_status_changed', `This post is ${post.status}.`);
  }
  if (post.isHidden && newStatus === 'approved') {
    throw new HttpError(409, 'post_hidden', 'This post was reported and is hidden.');
  }

  await post.update({ status: newStatus }, { transaction });
  announcePostChange(work, classId);
  return post;
}
