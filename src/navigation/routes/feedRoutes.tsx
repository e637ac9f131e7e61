import { EventDetailScreen } from '../../screens/EventDetailScreen';
import { PostDetailScreen } from '../../screens/PostDetailScreen';
import { Stack } from '../stack';

export type FeedParams = {
  PostDetail: { postId: string };
  EventDetail: { eventId: string };
};

export const feedRoutes = (
  <Stack.Group>
    <Stack.Screen name="PostDetail" component={PostDetailScreen} />
    <Stack.Screen name="EventDetail" component={EventDetailScreen} />
  </Stack.Group>
);
