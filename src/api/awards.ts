import type {
  Award,
  AwardCandidate,
  AwardsQuery,
  CandidatesQuery,
  NewAward,
} from '../../contract/awards';
import type { Created, Page } from '../../contract/common';
import { sendRequest } from './client';

export function fetchAwards(query: AwardsQuery): Promise<Page<Award>> {
  return sendRequest('GET /awards', { query });
}

export function fetchCandidates(query: CandidatesQuery): Promise<Page<AwardCandidate>> {
  return sendRequest('GET /awards/candidates', { query });
}

export function giveAward(body: NewAward, idempotencyKey: string): Promise<Created> {
  return sendRequest('POST /awards', { body, idempotencyKey });
}

export function deleteAward(id: string): Promise<void> {
  return sendRequest('DELETE /awards/:id', { params: { id } });
}
