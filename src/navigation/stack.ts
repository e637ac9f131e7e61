import type { NavigatorScreenParams } from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { ActionParams } from './routes/actionRoutes';
import type { CampaignParams } from './routes/campaignRoutes';
import type { FeedParams } from './routes/feedRoutes';
import type { OrganizerParams } from './routes/organizerRoutes';
import type { PlanningParams } from './routes/planningRoutes';
import type { ProfileParams } from './routes/profileRoutes';

export type TabParams = {
  ForYou: undefined;
  Events: undefined;
  DoorToDoor: undefined;
  Actions: undefined;
  Profile: undefined;
};

type ShellParams = {
  Welcome: undefined;
  CodeEntry: { email: string; resendAt: number };
  ProfileSetup: undefined;
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  ChoiceSheet: { isLongList: boolean };
};

export type StackParams = ShellParams &
  ActionParams &
  CampaignParams &
  FeedParams &
  OrganizerParams &
  PlanningParams &
  ProfileParams;

export type ScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackParams {}
  }
}

export const Stack = createNativeStackNavigator<StackParams>();
