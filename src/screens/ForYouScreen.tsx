import type { ReactElement } from 'react';
import { Feed } from '../components/feed/Feed';
import { InboxButton } from '../components/notifications/InboxButton';
import { TabHeader } from '../components/ui/Header';
import { Logo } from '../components/ui/Logo';
import { QueryView } from '../components/ui/QueryView';
import { Screen } from '../components/ui/Screen';
import { Skeleton } from '../components/ui/Skeleton';
import { useFeaturedEvents } from '../hooks/events/useEvents';
import { usePosts } from '../hooks/feed/usePosts';
import { useRefetchOnFocus } from '../hooks/useRefetchOnFocus';

export function ForYouScreen(): ReactElement {
  const query = usePosts();
  const featuredQuery = useFeaturedEvents();
  useRefetchOnFocus(featuredQuery);
  return (
    <Screen
      header={
        <TabHeader title={<Logo />}>
          <InboxButton />
        </TabHeader>
      }
      savedAt={query.dataUpdatedAt}
    >
      <QueryView
        query={query}
        skeleton={<Skeleton blockHeights={[24, 160, 24, 160]} rowCount={3} />}
      >
        {posts => <Feed query={query} posts={posts} featuredEvents={featuredQuery.data ?? []} />}
      </QueryView>
    </Screen>
  );
}
