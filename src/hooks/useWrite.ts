import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useRef } from 'react';

import type { DataTopic } from '../../contract/events';
import { WORDING } from '../../contract/wording';
import { hasErrorCode, RequestError } from '../api/client';
import { invalidateTopics } from '../api/queryClient';
import { useConnectionStore } from '../stores/connectionStore';
import { showToast } from '../stores/noticeStore';

export type Write<Input = void, Result = unknown> = UseMutationResult<Result, Error, Input>;

/**
 * The path of every write: blocked offline, one Idempotency-Key per draft, the failure toast, and
 * a refetch of `topics`.
 */
export function useWrite<Input, Result>(
  send: (input: Input, idempotencyKey: string) => Promise<Result>,
  topics: DataTopic[],
  successMessage?: string,
): Write<Input, Result> {
  const draftKey = useRef<string | null>(null);

  return useMutation({
    mutationFn: async (input: Input) => {
      if (!useConnectionStore.getState().isOnline) {
        throw new RequestError(null, 'offline', WORDING.offlineWrite);
      }
      draftKey.current ??= randomUUID();
      return send(input, draftKey.current);
    },
    onSuccess: async () => {
      draftKey.current = null;
      if (successMessage) showToast({ tone: 'success', message: successMessage });
      await invalidateTopics(topics);
    },
    onError: (error) => {
      if (hasErrorCode(error, 'session_changed')) return;
      // The user now knows that the earlier version was saved, so another try is a new draft.
      if (hasErrorCode(error, 'already_sent')) draftKey.current = null;
      showToast({ tone: 'danger', message: WORDING.saveFailed, detail: error.message });
      // A rejection often means that the screen was out of date.
      if (error instanceof RequestError && error.status)
        void invalidateTopics([...topics, 'account']);
    },
  });
}
