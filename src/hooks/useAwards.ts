import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { Award, AwardCandidate, CandidatesQuery, NewAward } from '../../contract/awards';
import type { Page } from '../../contract/common';
import * as awardsApi from '../api/awards';
import { usePagedList, type PagedList } from './usePagedList';
import { useWrite, type Write } from './useWrite';

export function useAwards(classId?: string): PagedList<Award> {
  return usePagedList(['awards', classId], (cursor) => awardsApi.fetchAwards({ classId, cursor }));
}

export function useAwardCandidates(query: CandidatesQuery): UseQueryResult<Page<AwardCandidate>> {
  return useQuery({
    queryKey: ['awards', 'candidates', query],
    queryFn: () => awardsApi.fetchCandidates(query),
    staleTime: 0,
  });
}

export function useGiveAward(): Write<NewAward> {
  return useWrite(awardsApi.giveAward, ['awards'], 'Award recorded');
}

export function useDeleteAward(): Write<string> {
  return useWrite(awardsApi.deleteAward, ['awards'], 'Award removed');
}
