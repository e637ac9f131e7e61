import { useNavigation } from '@react-navigation/native';
import Newspaper from 'lucide-react-native/icons/newspaper';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import type { PagedQuery } from '../../hooks/usePagedQuery';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import type { MovementEvent } from '../../services/api/events';
import type { Post } from '../../services/api/posts';
import { getEventPhase, isClosedPhase } from '../../utils/agenda';
import { FeaturedEvents } from '../events/FeaturedEvents';
import { Divider } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';
import { Column } from '../ui/Layout';
import { PagedList } from '../ui/PagedList';
import { ScrollBody } from '../ui/ScrollBody';
import { SectionTitle } from '../ui/SectionTitle';
import { PostCard } from './PostCard';

interface Props {
  query: PagedQuery<Post>;
  posts: Post[];
  featuredEvents: MovementEvent[];
}

export function Feed({ query, posts, featuredEvents }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useCurrentTime();
  const refreshControl = usePullToRefresh();
  const openEvents = featuredEvents.filter(event => !isClosedPhase(getEventPhase(event, now)));
  const pinnedEvents = openEvents.length > 0 && <FeaturedEvents events={openEvents} />;

  if (posts.length === 0) {
    return (
      <ScrollBody refreshControl={refreshControl}>
        {pinnedEvents}
        <EmptyState
          icon={Newspaper}
          title={t('feed.emptyTitle')}
          message={t('feed.emptyMessage')}
          action={{
            label: t('events.browse'),
            onPress: () => navigation.navigate('Tabs', { screen: 'Events' }),
          }}
        />
      </ScrollBody>
    );
  }
  return (
    <PagedList
      query={query}
      data={posts}
      keyExtractor={post => post.id}
      renderItem={({ item }) => <PostCard post={item} />}
      ItemSeparatorComponent={Divider}
      ListHeaderComponentStyle={styles.header}
      ListHeaderComponent={
        <Column gap="lg">
          {pinnedEvents}
          <SectionTitle title={t('feed.latestNews')} />
        </Column>
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: 0 },
});
