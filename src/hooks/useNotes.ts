import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { InboxBox, InboxNote, NewNote, NotePreview } from '../../contract/notes';
import * as notesApi from '../api/notes';
import { usePagedList, type PagedList } from './usePagedList';
import { useWrite, type Write } from './useWrite';

export function useSendNote(): Write<NewNote> {
  return useWrite(
    notesApi.sendNote,
    ['feed', 'inbox', 'account', 'leaderboard', 'profile'],
    'Note sent',
  );
}

export function useNotePreview(toId: string | undefined): UseQueryResult<NotePreview> {
  return useQuery({
    queryKey: ['inbox', 'preview', toId],
    queryFn: () => notesApi.fetchNotePreview(toId),
    staleTime: 0,
    placeholderData: keepPreviousData,
  });
}

export function useInbox(box: InboxBox): PagedList<InboxNote> {
  return usePagedList(['inbox', box], (cursor) => notesApi.fetchInbox({ box, cursor }));
}

export function useNote(noteId: string): UseQueryResult<InboxNote> {
  return useQuery({
    queryKey: ['inbox', 'note', noteId],
    queryFn: () => notesApi.fetchNote(noteId),
  });
}

export function useMarkNoteRead(): Write<string> {
  return useWrite(notesApi.markNoteRead, ['inbox', 'account', 'notifications']);
}

export function useUnpublishNote(): Write<string> {
  return useWrite(notesApi.unpublishNote, ['feed', 'inbox'], 'The note is now private');
}
