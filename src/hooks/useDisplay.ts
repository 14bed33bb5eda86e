import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { Page } from '../../contract/common';
import type { GoalInput } from '../../contract/display';
import type { Note } from '../../contract/notes';
import { fetchDisplayNotes, setClassGoal, setNoteOnDisplay } from '../api/display';
import { useWrite, type Write } from './useWrite';

export function useSetClassGoal(classId: string): Write<GoalInput | null> {
  return useWrite((goal) => setClassGoal(classId, goal), ['leaderboard']);
}

export function useDisplayNotes(classId: string): UseQueryResult<Page<Note>> {
  return useQuery({
    queryKey: ['feed', classId, 'display'],
    queryFn: () => fetchDisplayNotes(classId),
  });
}

export function useSetNoteOnDisplay(noteId: string): Write<boolean> {
  return useWrite((isOnDisplay) => setNoteOnDisplay(noteId, isOnDisplay), ['feed']);
}
