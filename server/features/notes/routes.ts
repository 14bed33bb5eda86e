import {
  inboxQuerySchema,
  newNoteSchema,
  notePreviewQuerySchema,
  type NoteRoutes,
} from '../../../contract/notes';
import type { ServerContext } from '../../context';
import type { RouteTable } from '../../http/route';
import { previewNote } from './noteFacts';
import { createNoteQueue } from './noteQueue';
import { getNote, listInbox } from './readNotes';
import { markNoteRead, unpublishNote } from './recipientActions';

export function createNoteRoutes(serverContext: ServerContext): RouteTable<NoteRoutes> {
  const enqueueNote = createNoteQueue(serverContext);

  return {
    'POST /notes': {
      access: 'student',
      body: newNoteSchema,
      handle: (_context, { caller, body, idempotency }) =>
        enqueueNote({ senderId: caller.id, note: body, idempotency }),
    },
    'GET /notes/preview': {
      access: 'student',
      query: notePreviewQuerySchema,
      handle: (context, { caller, query }) => previewNote(context, caller, query.toId),
    },
    'GET /notes/:id': {
      access: 'user',
      handle: (context, { caller, params }) => getNote(context, caller, params.id),
    },
    'POST /notes/:id/read': {
      access: 'user',
      allowSuspended: true,
      write: (work, { caller, params }) => markNoteRead(work, caller, params.id),
    },
    'POST /notes/:id/unpublish': {
      access: 'user',
      allowSuspended: true,
      write: (work, { caller, params }) => unpublishNote(work, caller, params.id),
    },
    'GET /inbox': {
      access: 'user',
      query: inboxQuerySchema,
      handle: (context, { caller, query }) => listInbox(context, caller, query),
    },
  };
}
