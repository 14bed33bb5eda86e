import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { Block } from '../../contract/blocks';
import type { Page } from '../../contract/common';
import type {
  ActiveSuspension,
  CaseDecision,
  NewReport,
  ReportCase,
} from '../../contract/moderation';
import * as moderationApi from '../api/moderation';
import { usePagedList, type PagedList } from './usePagedList';
import { useWrite, type Write } from './useWrite';

export function useFileReport(): Write<NewReport> {
  return useWrite(moderationApi.fileReport, [], 'Report sent. An adult will look at it');
}

export function useModerationList(
  section: moderationApi.ModerationSection,
): PagedList<ReportCase | ActiveSuspension> {
  return usePagedList(['reports', section], (cursor) =>
    moderationApi.fetchModerationPage(section, cursor),
  );
}

export function useResolveCase(caseId: string): Write<CaseDecision> {
  return useWrite(
    (decision, key) => moderationApi.resolveCase(caseId, decision, key),
    ['reports', 'account'],
    'Case closed',
  );
}

export function useLiftSuspension(): Write<string> {
  return useWrite(moderationApi.liftSuspension, ['reports'], 'Suspension lifted');
}

export function useBlocks(): UseQueryResult<Page<Block>> {
  return useQuery({ queryKey: ['blocks'], queryFn: moderationApi.fetchBlocks });
}

export function useBlockUser(): Write<string> {
  return useWrite(moderationApi.blockUser, ['blocks'], 'Blocked');
}

export function useDeleteBlock(): Write<string> {
  return useWrite(moderationApi.deleteBlock, ['blocks'], 'Unblocked');
}
