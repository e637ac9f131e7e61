import { AnnounceScreen } from '../../screens/AnnounceScreen';
import { BuildingLogScreen } from '../../screens/BuildingLogScreen';
import { CampaignDetailScreen } from '../../screens/CampaignDetailScreen';
import { CampaignMapScreen } from '../../screens/CampaignMapScreen';
import { CorrectLogScreen } from '../../screens/CorrectLogScreen';
import { JoinTeamScreen } from '../../screens/JoinTeamScreen';
import { MaterialScreen } from '../../screens/MaterialScreen';
import { StreetScreen } from '../../screens/StreetScreen';
import { TeamLogsScreen } from '../../screens/TeamLogsScreen';
import { TeamScreen } from '../../screens/TeamScreen';
import { UncountedLogsScreen } from '../../screens/UncountedLogsScreen';
import type { Audience } from '../../services/api/announcements';
import type { DoorLog } from '../../services/api/doorLogs';
import type { Material } from '../../services/api/materials';
import { Stack } from '../stack';

export type CampaignParams = {
  CampaignDetail: { campaignId: string };
  CampaignMap: { campaignId: string };
  Street: { campaignId: string; streetId: string };
  JoinTeam: { campaignId: string };
  Team: { teamId: string };
  BuildingLog: { campaignId: string; teamId: string | null; buildingId: string };
  UncountedLogs: undefined;
  TeamLogs: { teamId: string };
  CorrectLog: { log: DoorLog };
  Material: { material: Material };
  Announce: Audience;
};

export const campaignRoutes = (
  <Stack.Group>
    <Stack.Screen name="CampaignDetail" component={CampaignDetailScreen} />
    <Stack.Screen name="CampaignMap" component={CampaignMapScreen} />
    <Stack.Screen name="Street" component={StreetScreen} />
    <Stack.Screen name="JoinTeam" component={JoinTeamScreen} />
    <Stack.Screen name="Team" component={TeamScreen} />
    <Stack.Screen name="BuildingLog" component={BuildingLogScreen} />
    <Stack.Screen name="UncountedLogs" component={UncountedLogsScreen} />
    <Stack.Screen name="TeamLogs" component={TeamLogsScreen} />
    <Stack.Screen name="CorrectLog" component={CorrectLogScreen} />
    <Stack.Screen name="Material" component={MaterialScreen} />
    <Stack.Screen name="Announce" component={AnnounceScreen} />
  </Stack.Group>
);
