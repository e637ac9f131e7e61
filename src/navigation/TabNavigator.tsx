import { type BottomTabBarProps, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { NotificationHandlers } from '../components/notifications/NotificationHandlers';
import { OfflineTeamData } from '../components/teams/OfflineTeamData';
import { ActionsScreen } from '../screens/ActionsScreen';
import { DoorToDoorScreen } from '../screens/DoorToDoorScreen';
import { EventsScreen } from '../screens/EventsScreen';
import { ForYouScreen } from '../screens/ForYouScreen';
import { ProfileScreen } from '../screens/ProfileScreen';
import type { TabParams } from './stack';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParams>();

function renderTabBar(props: BottomTabBarProps): ReactElement {
  return <TabBar {...props} />;
}

export function TabNavigator(): ReactElement {
  return (
    <>
      <OfflineTeamData />
      <NotificationHandlers />
      <Tab.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
        <Tab.Screen name="ForYou" component={ForYouScreen} />
        <Tab.Screen name="Events" component={EventsScreen} />
        <Tab.Screen name="DoorToDoor" component={DoorToDoorScreen} />
        <Tab.Screen name="Actions" component={ActionsScreen} />
        <Tab.Screen name="Profile" component={ProfileScreen} />
      </Tab.Navigator>
    </>
  );
}
