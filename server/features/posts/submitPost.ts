import type { Created } from '../../../contract/common';
import { MAX_PENDING_POSTS } from '../../../contract/limits';
import type { NewPost } from '../../../contract/posts';
import { HttpError } from '../../http/httpError';
import { getTeachersRoom } from '../../realtime/rooms';
import type { UnitOfWork } from '../../unitOfWork';
import type { LockedUser } from '../accounts/lockUsers';
import { requireClassAccess } from '../classes/classAccess';

export async function submitPost(
  work: UnitOfWork,
  author: LockedUser,
  post: NewPost,
): Promise<Created> {
  const { models, transaction } = work;
  await requireClassAccess(work, author, post.classId, 'student');

  const pendingCount = await models.Post.count({
    where: { classId: post.classId, authorId: author.id, status: 'pending', isHidden: false },
    transaction,
  });
  if (pendingCount >= MAX_PENDING_POSTS) {
    const message = `You can have ${MAX_PENDING_POSTS} posts waiting for your teacher at a time.`;
    throw new HttpError(429, 'too_many_pending_posts', message);
  }

  const { id } = await models.Post.create(
    { ...post, authorId: author.id, createdAt: work.now },
    { transaction },
  );
  work.invalidate(getTeachersRoom(post.classId), 'posts', 'account');
  return { id };
}
