import { BlockedPeopleScreen } from '../../screens/BlockedPeopleScreen';
import { EditProfileScreen } from '../../screens/EditProfileScreen';
import { InboxScreen } from '../../screens/InboxScreen';
import { LegalScreen } from '../../screens/LegalScreen';
import { MyRsvpsScreen } from '../../screens/MyRsvpsScreen';
import { MyTeamsScreen } from '../../screens/MyTeamsScreen';
import { NotificationSettingsScreen } from '../../screens/NotificationSettingsScreen';
import { PrivacyScreen } from '../../screens/PrivacyScreen';
import type { LegalSlug } from '../../services/api/legal';
import { Stack } from '../stack';

export type ProfileParams = {
  EditProfile: undefined;
  MyRsvps: undefined;
  MyTeams: undefined;
  Inbox: undefined;
  NotificationSettings: undefined;
  Privacy: undefined;
  BlockedPeople: undefined;
  Legal: { slug: LegalSlug };
};

export const profileRoutes = (
  <Stack.Group>
    <Stack.Screen name="EditProfile" component={EditProfileScreen} />
    <Stack.Screen name="MyRsvps" component={MyRsvpsScreen} />
    <Stack.Screen name="MyTeams" component={MyTeamsScreen} />
    <Stack.Screen name="Inbox" component={InboxScreen} />
    <Stack.Screen name="NotificationSettings" component={NotificationSettingsScreen} />
    <Stack.Screen name="Privacy" component={PrivacyScreen} />
    <Stack.Screen name="BlockedPeople" component={BlockedPeopleScreen} />
    <Stack.Screen name="Legal" component={LegalScreen} />
  </Stack.Group>
);
