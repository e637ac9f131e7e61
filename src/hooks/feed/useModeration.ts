import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../contexts/AccountContext';
import { createBlock } from '../../services/api/blocks';
import { deleteComment, type PostComment, reportComment } from '../../services/api/comments';
import { commentKeys, postKeys } from '../../services/query/feedKeys';
import { replaceListItem, restartFetches, updatePages } from '../../services/query/recordCache';

export function useDeleteComment(): UseMutationResult<void, Error, PostComment> {
  const { http, queryClient } = useAccount();
  return useMutation({
    mutationFn: comment => deleteComment(http, comment.id),
    onSuccess(_result, comment) {
      const queryKey = commentKeys.ofPost(comment.postId);
      restartFetches(queryClient, queryKey);
      replaceListItem(queryClient, queryKey, { ...comment, deleted: true, text: '' });
      queryClient.invalidateQueries({ queryKey: postKeys.detail(comment.postId) });
    },
  });
}

export function useReportComment(): UseMutationResult<void, Error, string> {
  const { t } = useTranslation();
  const { http, runtime } = useAccount();
  return useMutation({
    mutationFn: commentId => reportComment(http, commentId),
    onSuccess: () => runtime.overlays.showToast(t('comments.reported')),
  });
}

export function useBlockUser(): UseMutationResult<void, Error, string> {
  const { t } = useTranslation();
  const { http, queryClient, runtime } = useAccount();
  return useMutation({
    mutationFn: userId => createBlock(http, userId),
    onSuccess(_result, userId) {
      restartFetches(queryClient, commentKeys.all);
      updatePages<PostComment>(queryClient, commentKeys.all, comments =>
        comments.filter(comment => comment.userId !== userId),
      );
      runtime.overlays.showToast(t('comments.blocked'));
    },
  });
}
