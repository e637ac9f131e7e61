import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PostThread } from '../components/feed/PostThread';
import { ShareButtons } from '../components/sharing/ShareButtons';
import { Header } from '../components/ui/Header';
import { getShownData, QueryView } from '../components/ui/QueryView';
import { Screen } from '../components/ui/Screen';
import { Skeleton } from '../components/ui/Skeleton';
import { usePost } from '../hooks/feed/usePosts';
import type { ScreenProps } from '../navigation/stack';

export function PostDetailScreen({ route }: ScreenProps<'PostDetail'>): ReactElement {
  const { t } = useTranslation();
  const query = usePost(route.params.postId);
  const shownPost = getShownData(query);
  return (
    <Screen
      header={
        <Header title={t('feed.postTitle')}>
          {shownPost && <ShareButtons kind="posts" id={shownPost.id} title={shownPost.title} />}
        </Header>
      }
      savedAt={query.dataUpdatedAt}
    >
      <QueryView query={query} skeleton={<Skeleton blockHeights={[160, 30, 96]} rowCount={3} />}>
        {post => <PostThread key={post.id} post={post} />}
      </QueryView>
    </Screen>
  );
}
