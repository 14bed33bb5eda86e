import type { NewPost, Post, PropsAward } from '../../contract/posts';
import * as postsApi from '../api/posts';
import { usePagedList, type PagedList } from './usePagedList';
import { useWrite, type Write } from './useWrite';

export function useSubmitPost(): Write<NewPost> {
  return useWrite(postsApi.submitPost, ['feed'], 'Sent to your teacher');
}

export function usePendingPosts(): PagedList<Post> {
  return usePagedList(['posts', 'pending'], postsApi.fetchPendingPosts);
}

export function usePropsAwards(): PagedList<PropsAward> {
  return usePagedList(['posts', 'props'], postsApi.fetchPropsAwards);
}

export function useDecidePost(postId: string): Write<postsApi.PostDecision> {
  return useWrite(
    (decision) => postsApi.decidePost(postId, decision),
    ['posts', 'feed', 'account', 'roster'],
  );
}
