import type { NewPost, Post, PropsAward } from '../../contract/posts';
import * as postsApi from '../api/posts';
import { usePagedList, type PagedList } from './usePagedList';
import { useWrite, type Write } from './useWrite';

export type ReviewSection = 'pending' | 'props';

export function useSubmitPost(): Write<NewPost> {
  return useWrite(postsApi.submitPost, ['feed'], 'Sent to your teacher');
}

export function useReviewList(section: ReviewSection): PagedList<Post | PropsAward> {
  const fetchPage = section === 'pending' ? postsApi.fetchPendingPosts : postsApi.fetchPropsAwards;
  return usePagedList<Post | PropsAward>(['posts', section], fetchPage);
}

export function useDecidePost(postId: string): Write<postsApi.PostDecision> {
  return useWrite(
    (decision) => postsApi.decidePost(postId, decision),
    ['posts', 'feed', 'account', 'roster'],
  );
}
