import type { Page } from '../../contract/common';
import type { GoalInput } from '../../contract/display';
import type { Note } from '../../contract/notes';
import { sendRequest } from './client';

export function setClassGoal(id: string, goal: GoalInput | null): Promise<void> {
  const params = { id };
  return goal
    ? sendRequest('PUT /classes/:id/goal', { params, body: goal })
    : sendRequest('DELETE /classes/:id/goal', { params });
}

export function fetchDisplayNotes(id: string): Promise<Page<Note>> {
  return sendRequest('GET /classes/:id/display', { params: { id } });
}

export function setNoteOnDisplay(id: string, isOnDisplay: boolean): Promise<void> {
  return sendRequest('PUT /notes/:id/display', { params: { id }, body: { isOnDisplay } });
}
