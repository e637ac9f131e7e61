import { InboxScreen } from '../../screens/InboxScreen';
import { Stack } from '../stack';

export type ProfileParams = {
  Inbox: undefined;
};

export const profileRoutes = <Stack.Screen name="Inbox" component={InboxScreen} />;
