import type { Created, Page } from '../../contract/common';
import type { NewPost, Post, PropsAward } from '../../contract/posts';
import { sendRequest } from './client';

export type PostDecision = 'approve' | 'reject' | 'undo-approval';

export function submitPost(body: NewPost, idempotencyKey: string): Promise<Created> {
  return sendRequest('POST /posts', { body, idempotencyKey });
}

export function fetchPendingPosts(cursor: string | undefined): Promise<Page<Post>> {
  return sendRequest('GET /posts/pending', { query: { cursor } });
}

export function decidePost(id: string, decision: PostDecision): Promise<void> {
  return sendRequest(`POST /posts/:id/${decision}`, { params: { id } });
}

export function fetchPropsAwards(cursor: string | undefined): Promise<Page<PropsAward>> {
  return sendRequest('GET /props', { query: { cursor } });
}
