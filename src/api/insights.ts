import type { Page, Person } from '../../contract/common';
import type { Insights } from '../../contract/insights';
import { sendRequest } from './client';

export function fetchInsights(id: string): Promise<Insights> {
  return sendRequest('GET /classes/:id/insights', { params: { id } });
}

export function fetchSuggestions(id: string): Promise<Page<Person>> {
  return sendRequest('GET /classes/:id/suggestions', { params: { id } });
}
