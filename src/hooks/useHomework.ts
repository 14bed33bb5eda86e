import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import debounce from 'lodash/debounce';
import { useEffect, useState } from 'react';

import type {
  HomeworkOverview,
  HomeworkPreview,
  PaidAssignment,
  SyncOutcome,
  TickList,
} from '../../contract/homework';
import { TEXT_LENGTHS } from '../../contract/limits';
import { findTextError } from '../../contract/text';
import * as homeworkApi from '../api/homework';
import { useWrite, type Write } from './useWrite';

const LOOKUP_DELAY_MS = 250;

export function useHomeworkOverview(classId: string): UseQueryResult<HomeworkOverview> {
  return useQuery({
    queryKey: ['homework', classId],
    queryFn: () => homeworkApi.fetchHomeworkOverview(classId),
  });
}

/** Looks up whether the name being typed has been paid before. */
export function usePaidAssignment(classId: string, typedName: string): PaidAssignment | null {
  const [name, setName] = useState(typedName);
  useEffect(() => {
    const updateName = debounce(setName, LOOKUP_DELAY_MS);
    updateName(typedName);
    return updateName.cancel;
  }, [typedName]);

  const { data = null } = useQuery({
    queryKey: ['homework', classId, name],
    queryFn: () => homeworkApi.fetchAssignment(classId, name),
    enabled: !findTextError(name, TEXT_LENGTHS.assignment),
  });
  return name === typedName ? data : null;
}

export function usePayTickList(classId: string): Write<TickList> {
  return useWrite(
    (list, key) => homeworkApi.payTickList(classId, list, key),
    ['homework', 'roster'],
    'Kudos paid',
  );
}

export function useUndoTick(): Write<{ id: string; userId: string }> {
  return useWrite(homeworkApi.undoTick, ['homework', 'roster'], 'Tick undone');
}

export function usePreviewGradebook(): Write<string, HomeworkPreview | null> {
  return useWrite(homeworkApi.previewGradebook, []);
}

export function useSyncHomework(): Write<string, SyncOutcome> {
  return useWrite(homeworkApi.syncHomework, ['homework', 'roster']);
}

export function useExportScores(): Write<homeworkApi.ExportRequest> {
  return useWrite(homeworkApi.exportScores, []);
}
