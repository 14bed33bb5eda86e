import type { ReportTargetType } from '../../../contract/enums';
import type { ContentCopy, ReportTarget } from '../../../contract/moderation';
import type { ProfileText } from '../../../contract/profiles';
import { createNotFoundError, requireFound } from '../../http/httpError';
import { getUserRoom } from '../../realtime/rooms';
import type { UnitOfWork } from '../../unitOfWork';
import type { Caller } from '../accounts/caller';
import { requireClassAccess } from '../classes/classAccess';
import { markUserRostersChanged } from '../classes/classVersions';
import { NOTE_COLUMNS, type NoteRow } from '../notes/noteRows';
import { canReadNote } from '../notes/readNotes';
import { announcePostChange } from '../posts/reviewPosts';

export type ReportedContent = {
  authorId: string;
  /** The class that the report is made from. */
  classId: string;
  revision: number;
  isSentToReporter: boolean;
  copy: Omit<ContentCopy, 'authorName'>;
};

/** What differs between kinds of content. Everything else about a report has one path. */
type TargetAdapter = {
  /** Throws unless the reporter can see the content. */
  loadContent(work: UnitOfWork, reporter: Caller, target: ReportTarget): Promise<ReportedContent>;
  setHidden(work: UnitOfWork, targetId: string, isHidden: boolean): Promise<void>;
};

const noteAdapter: TargetAdapter = {
  async loadContent(work, reporter, { targetId, classId }) {
    const [note] = await work.query<NoteRow>(
      `SELECT ${NOTE_COLUMNS} FROM notes WHERE id = $targetId`,
      { targetId },
    );
    // A recipient can report a note even after removal from its class.
    const isSentToReporter = note?.to.userId === reporter.id;
    if (!isSentToReporter) await requireClassAccess(work, reporter, classId, 'viewer');
    if (!note || !(await canReadNote(work, reporter, note))) throw createNotFoundError();

    const copy = { kind: `${note.visibility}_note`, body: note.body, gif: note.gif } as const;
    return {
      authorId: note.from.userId,
      classId: note.classId,
      revision: 0,
      isSentToReporter,
      copy,
    };
  },

  async setHidden(work, targetId, isHidden) {
    const { models, transaction } = work;
    const note = await models.Note.findByPk(targetId, { transaction });
    if (!note || note.isHidden === isHidden) return;

    await note.update({ isHidden }, { transaction });
    if (note.visibility === 'public') work.changedClasses.feed.add(note.classId);
    work.invalidate(getUserRoom(note.toId), 'inbox', 'account');
  },
};

const postAdapter: TargetAdapter = {
  async loadContent(work, reporter, { targetId }) {
    const post = requireFound(
      await work.models.Post.findByPk(targetId, { transaction: work.transaction }),
    );
    const { authorId, classId, kind, title, body } = post;
    await requireClassAccess(work, reporter, classId, 'viewer');

    const isVisible =
      post.status === 'approved' || authorId === reporter.id || reporter.role !== 'student';
    if (!isVisible) throw createNotFoundError();
    return { authorId, classId, revision: 0, isSentToReporter: false, copy: { kind, title, body } };
  },

  async setHidden(work, targetId, isHidden) {
    const { models, transaction } = work;
    const post = await models.Post.findByPk(targetId, { transaction });
    if (!post || post.isHidden === isHidden) return;

    await post.update({ isHidden }, { transaction });
    announcePostChange(work, post.classId);
  },
};

const profileAdapter: TargetAdapter = {
  async loadContent(work, reporter, { targetId: userId, classId }) {
    const { models, transaction } = work;
    await requireClassAccess(work, reporter, classId, 'viewer');
    requireFound(
      await models.Membership.findOne({
        where: { classId, userId, status: 'active' },
        transaction,
      }),
    );

    const profile = requireFound(await models.Profile.findByPk(userId, { transaction }));
    const copy = { kind: 'profile', body: formatProfileText(profile) } as const;
    return {
      authorId: userId,
      classId,
      revision: profile.reportRevision,
      isSentToReporter: false,
      copy,
    };
  },

  async setHidden(work, userId, isHidden) {
    const [updatedCount] = await work.models.Profile.update(
      { isHidden },
      { where: { userId, isHidden: !isHidden }, transaction: work.transaction },
    );
    if (updatedCount > 0) await markUserRostersChanged(work, userId);
  },
};

export const TARGET_ADAPTERS: Record<ReportTargetType, TargetAdapter> = {
  note: noteAdapter,
  post: postAdapter,
  profile: profileAdapter,
};

function formatProfileText({ interests, activities, music, goals }: ProfileText): string {
  const fields = {
    Interests: interests.join(', '),
    Activities: activities.join(', '),
    Music: music,
    Goals: goals,
  };
  return Object.entries(fields)
    .filter(([, text]) => text !== '')
    .map(([label, text]) => `${label}: ${text}`)
    .join('\n');
}
