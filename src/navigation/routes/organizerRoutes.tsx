import { AssignBuildingsScreen } from '../../screens/organizer/AssignBuildingsScreen';
import { BuildingFormScreen } from '../../screens/organizer/BuildingFormScreen';
import { BuildingListScreen } from '../../screens/organizer/BuildingListScreen';
import { CampaignFormScreen } from '../../screens/organizer/CampaignFormScreen';
import { CampaignListScreen } from '../../screens/organizer/CampaignListScreen';
import { CampaignRecountsScreen } from '../../screens/organizer/CampaignRecountsScreen';
import { ManageCampaignScreen } from '../../screens/organizer/ManageCampaignScreen';
import { MemberListScreen } from '../../screens/organizer/MemberListScreen';
import { OrganizerToolsScreen } from '../../screens/organizer/OrganizerToolsScreen';
import { TeamFormScreen } from '../../screens/organizer/TeamFormScreen';
import { TeamListScreen } from '../../screens/organizer/TeamListScreen';
import { VolunteersScreen } from '../../screens/organizer/VolunteersScreen';
import { Stack } from '../stack';

type CampaignScope = { campaignId: string };
/** Without `id`, the form creates a record. */
type FormParams = { id?: string };

export type OrganizerParams = {
  OrganizerTools: undefined;
  CampaignList: undefined;
  CampaignForm: FormParams;
  ManageCampaign: CampaignScope;
  CampaignRecounts: CampaignScope;
  Volunteers: CampaignScope & { teamId?: string; unassigned?: boolean };
  TeamList: CampaignScope;
  TeamForm: CampaignScope & FormParams & { isForBuilding?: boolean };
  BuildingList: CampaignScope;
  BuildingForm: CampaignScope & FormParams & { createdTeamId?: string };
  AssignBuildings: CampaignScope;
  MemberList: undefined;
};

export const organizerRoutes = (
  <Stack.Group>
    <Stack.Screen name="OrganizerTools" component={OrganizerToolsScreen} />
    <Stack.Screen name="CampaignList" component={CampaignListScreen} />
    <Stack.Screen name="CampaignForm" component={CampaignFormScreen} />
    <Stack.Screen name="ManageCampaign" component={ManageCampaignScreen} />
    <Stack.Screen name="CampaignRecounts" component={CampaignRecountsScreen} />
    <Stack.Screen name="Volunteers" component={VolunteersScreen} />
    <Stack.Screen name="TeamList" component={TeamListScreen} />
    <Stack.Screen name="TeamForm" component={TeamFormScreen} />
    <Stack.Screen name="BuildingList" component={BuildingListScreen} />
    <Stack.Screen name="BuildingForm" component={BuildingFormScreen} />
    <Stack.Screen name="AssignBuildings" component={AssignBuildingsScreen} />
    <Stack.Screen name="MemberList" component={MemberListScreen} />
  </Stack.Group>
);
