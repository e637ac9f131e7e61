import type { UseQueryResult } from '@tanstack/react-query';
import { useAccount } from '../../contexts/AccountContext';
import { getPost, listPosts, type Post } from '../../services/api/posts';
import { postKeys } from '../../services/query/feedKeys';
import { type PagedQuery, usePagedQuery } from '../usePagedQuery';
import { useRecordQuery } from '../useRecordQuery';

export function usePosts(): PagedQuery<Post> {
  const { http } = useAccount();
  return usePagedQuery({ queryKey: postKeys.feed(), fetchPage: cursor => listPosts(http, cursor) });
}

export function usePost(postId: string): UseQueryResult<Post> {
  const { http } = useAccount();
  return useRecordQuery(postKeys, postId, () => getPost(http, postId));
}
