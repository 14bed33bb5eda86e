import type { Page } from '../../../contract/common';
import { PAGE_SIZE } from '../../../contract/limits';
import type { Note } from '../../../contract/notes';
import type { ServerContext } from '../../context';
import { requireFound } from '../../http/httpError';
import type { UnitOfWork } from '../../unitOfWork';
import type { Caller } from '../accounts/caller';
import { requireClassAccess } from '../classes/classAccess';
import { NOTE_COLUMNS, presentNote, VISIBLE_PUBLIC_NOTE, type NoteRow } from '../notes/noteRows';
import { buildSinglePage } from '../paging';

/** Lists the newest picked notes that are still public and visible. */
export async function listDisplayNotes(
  context: ServerContext,
  teacher: Caller,
  classId: string,
): Promise<Page<Note>> {
  await requireClassAccess(context, teacher, classId, 'teacher');
  const rows = await context.query<NoteRow>(
    `SELECT ${NOTE_COLUMNS} FROM notes
     WHERE class_id = $classId AND ${VISIBLE_PUBLIC_NOTE} AND is_on_display
     ORDER BY seq DESC LIMIT ${PAGE_SIZE}`,
    { classId },
  );
  return buildSinglePage(rows.map(presentNote));
}

export async function setNoteOnDisplay(
  work: UnitOfWork,
  teacher: Caller,
  noteId: string,
  isOnDisplay: boolean,
): Promise<void> {
  const { models, transaction } = work;
  const note = requireFound(
    await models.Note.findOne({
      where: { id: noteId, visibility: 'public', isHidden: false },
      transaction,
    }),
  );
  await requireClassAccess(work, teacher, note.classId, 'teacher');

  await note.update({ isOnDisplay }, { transaction });
  work.changedClasses.feed.add(note.classId);
}
