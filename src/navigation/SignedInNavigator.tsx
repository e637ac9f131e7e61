import type { ReactElement } from 'react';
import { radii } from '../constants/theme';
import { useTheme } from '../contexts/ThemeContext';
import { useProfile } from '../hooks/profile/useProfile';
import { ChoiceSheetScreen } from '../screens/ChoiceSheetScreen';
import { ProfileSetupScreen } from '../screens/ProfileSetupScreen';
import { type PendingLink, useOpenLink } from './deepLinks';
import { actionRoutes } from './routes/actionRoutes';
import { campaignRoutes } from './routes/campaignRoutes';
import { feedRoutes } from './routes/feedRoutes';
import { organizerRoutes } from './routes/organizerRoutes';
import { planningRoutes } from './routes/planningRoutes';
import { profileRoutes } from './routes/profileRoutes';
import { Stack } from './stack';
import { TabNavigator } from './TabNavigator';

export function SignedInNavigator({
  pendingLink,
}: {
  pendingLink: PendingLink | null;
}): ReactElement {
  const { colors } = useTheme();
  const profile = useProfile();
  useOpenLink(profile.displayName ? pendingLink : null);

  if (!profile.displayName) {
    return (
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="ProfileSetup" component={ProfileSetupScreen} />
      </Stack.Navigator>
    );
  }
  return (
    // From iOS 26 a swipe anywhere goes back by default, which competes with panning a map or image.
    <Stack.Navigator screenOptions={{ headerShown: false, fullScreenGestureEnabled: false }}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      {feedRoutes}
      {campaignRoutes}
      {actionRoutes}
      {profileRoutes}
      {planningRoutes}
      {profile.role === 'organizer' && organizerRoutes}
      <Stack.Screen
        name="ChoiceSheet"
        component={ChoiceSheetScreen}
        options={({ route }) => ({
          presentation: 'formSheet',
          sheetAllowedDetents: route.params.isLongList ? [0.9] : 'fitToContents',
          sheetCornerRadius: radii.tabBar,
          contentStyle: { backgroundColor: colors.surface },
        })}
      />
    </Stack.Navigator>
  );
}
