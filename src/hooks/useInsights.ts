import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { Page, Person } from '../../contract/common';
import type { Insights } from '../../contract/insights';
import { fetchInsights, fetchSuggestions } from '../api/insights';

export function useInsights(classId: string): UseQueryResult<Insights> {
  return useQuery({ queryKey: ['insights', classId], queryFn: () => fetchInsights(classId) });
}

export function useSuggestions(classId: string): UseQueryResult<Page<Person>> {
  return useQuery({
    queryKey: ['roster', classId, 'suggestions'],
    queryFn: () => fetchSuggestions(classId),
    staleTime: 0,
  });
}
