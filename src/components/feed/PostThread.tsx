import type { FlashListRef } from '@shopify/flash-list';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { type ReactElement, useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { useOverlays } from '../../contexts/RuntimeContext';
import { useCommentMenu } from '../../hooks/feed/useCommentMenu';
import { useComments } from '../../hooks/feed/useComments';
import type { PostComment } from '../../services/api/comments';
import type { Post } from '../../services/api/posts';
import { orderComments } from '../../utils/comments';
import { EmptyState } from '../ui/EmptyState';
import { CardGap } from '../ui/List';
import { PagedList } from '../ui/PagedList';
import { QueryView } from '../ui/QueryView';
import { Skeleton } from '../ui/Skeleton';
import { CommentComposer } from './CommentComposer';
import { CommentRow } from './CommentRow';
import { PostArticle } from './PostArticle';

/** A post, its comments and the composer. */
export function PostThread({ post }: { post: Post }): ReactElement {
  const { t } = useTranslation();
  const overlays = useOverlays();
  const query = useComments(post.id);
  const showMenu = useCommentMenu();
  const comments = useMemo(() => orderComments(query.data ?? []), [query.data]);
  const listRef = useRef<FlashListRef<PostComment>>(null);
  const inputRef = useRef<TextInput>(null);
  const [sentCount, setSentCount] = useState(0);

  // An effect, so that the list already holds the new comment.
  useEffect(() => {
    if (sentCount > 0) {
      listRef.current?.scrollToEnd({ animated: false });
    }
  }, [sentCount]);

  function handleSent(): void {
    setSentCount(count => count + 1);
    overlays.showToast(t('comments.sent'));
  }

  return (
    <>
      <PagedList
        ref={listRef}
        query={query}
        data={comments}
        keyExtractor={comment => comment.id}
        renderItem={({ item }) => <CommentRow comment={item} onPressOptions={showMenu} />}
        ItemSeparatorComponent={CardGap}
        ListHeaderComponent={
          <PostArticle post={post} onPressComment={() => inputRef.current?.focus()} />
        }
        ListEmptyComponent={
          <QueryView
            query={query}
            errorTitle={t('comments.loadFailed')}
            skeleton={<Skeleton rowCount={3} isInset />}
          >
            {() => (
              <EmptyState
                icon={MessageCircle}
                title={t('comments.emptyTitle')}
                message={t('comments.emptyMessage')}
              />
            )}
          </QueryView>
        }
      />
      <CommentComposer postId={post.id} inputRef={inputRef} onSent={handleSent} />
    </>
  );
}
