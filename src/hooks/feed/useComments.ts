import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useRef } from 'react';
import uuid from 'react-native-uuid';
import { useAccount } from '../../contexts/AccountContext';
import { createComment, listComments, type PostComment } from '../../services/api/comments';
import { commentKeys, postKeys } from '../../services/query/feedKeys';
import { restartFetches, updatePages } from '../../services/query/recordCache';
import { type PagedQuery, usePagedQuery } from '../usePagedQuery';

export function useComments(postId: string): PagedQuery<PostComment> {
  const { http } = useAccount();
  return usePagedQuery({
    queryKey: commentKeys.ofPost(postId),
    fetchPage: cursor => listComments(http, postId, cursor),
  });
}

export function useSendComment(postId: string): UseMutationResult<PostComment, Error, string> {
  const { http, queryClient } = useAccount();
  // A send that failed may have reached the server, so a retry of the same text reuses its id.
  const lastAttempt = useRef<{ id: string; text: string } | null>(null);
  return useMutation({
    mutationFn(text) {
      if (lastAttempt.current?.text !== text) {
        lastAttempt.current = { id: uuid.v4(), text };
      }
      return createComment(http, postId, lastAttempt.current);
    },
    onSuccess(comment) {
      lastAttempt.current = null;
      const queryKey = commentKeys.ofPost(postId);
      restartFetches(queryClient, queryKey);
      updatePages<PostComment>(queryClient, queryKey, (items, isLastPage) =>
        isLastPage ? [...items, comment] : items,
      );
      queryClient.invalidateQueries({ queryKey: postKeys.detail(postId) });
    },
    meta: { showsOwnError: true },
  });
}
