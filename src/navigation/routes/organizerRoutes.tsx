import { AssignBuildingsScreen } from '../../screens/organizer/AssignBuildingsScreen';
import { BuildingFormScreen } from '../../screens/organizer/BuildingFormScreen';
import { BuildingListScreen } from '../../screens/organizer/BuildingListScreen';
import { CampaignFormScreen } from '../../screens/organizer/CampaignFormScreen';
import { CampaignListScreen } from '../../screens/organizer/CampaignListScreen';
import { CampaignRecountsScreen } from '../../screens/organizer/CampaignRecountsScreen';
import { EventFormScreen } from '../../screens/organizer/EventFormScreen';
import { EventListScreen } from '../../screens/organizer/EventListScreen';
import { ManageCampaignScreen } from '../../screens/organizer/ManageCampaignScreen';
import { MaterialFormScreen } from '../../screens/organizer/MaterialFormScreen';
import { MaterialListScreen } from '../../screens/organizer/MaterialListScreen';
import { MemberListScreen } from '../../screens/organizer/MemberListScreen';
import { ModerationScreen } from '../../screens/organizer/ModerationScreen';
import { OrganizerToolsScreen } from '../../screens/organizer/OrganizerToolsScreen';
import { PetitionFormScreen } from '../../screens/organizer/PetitionFormScreen';
import { PetitionListScreen } from '../../screens/organizer/PetitionListScreen';
import { PostFormScreen } from '../../screens/organizer/PostFormScreen';
import { PostListScreen } from '../../screens/organizer/PostListScreen';
import { RenameStreetScreen } from '../../screens/organizer/RenameStreetScreen';
import { StreetActionFormScreen } from '../../screens/organizer/StreetActionFormScreen';
import { StreetActionListScreen } from '../../screens/organizer/StreetActionListScreen';
import { StreetListScreen } from '../../screens/organizer/StreetListScreen';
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
  StreetList: CampaignScope;
  RenameStreet: { streetId: string; name: string };
  MaterialList: CampaignScope;
  MaterialForm: CampaignScope & FormParams;
  PostList: undefined;
  PostForm: FormParams;
  EventList: undefined;
  EventForm: FormParams;
  PetitionList: undefined;
  PetitionForm: FormParams;
  StreetActionList: undefined;
  StreetActionForm: FormParams;
  MemberList: undefined;
  Moderation: undefined;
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
    <Stack.Screen name="StreetList" component={StreetListScreen} />
    <Stack.Screen name="RenameStreet" component={RenameStreetScreen} />
    <Stack.Screen name="MaterialList" component={MaterialListScreen} />
    <Stack.Screen name="MaterialForm" component={MaterialFormScreen} />
    <Stack.Screen name="PostList" component={PostListScreen} />
    <Stack.Screen name="PostForm" component={PostFormScreen} />
    <Stack.Screen name="EventList" component={EventListScreen} />
    <Stack.Screen name="EventForm" component={EventFormScreen} />
    <Stack.Screen name="PetitionList" component={PetitionListScreen} />
    <Stack.Screen name="PetitionForm" component={PetitionFormScreen} />
    <Stack.Screen name="StreetActionList" component={StreetActionListScreen} />
    <Stack.Screen name="StreetActionForm" component={StreetActionFormScreen} />
    <Stack.Screen name="MemberList" component={MemberListScreen} />
    <Stack.Screen name="Moderation" component={ModerationScreen} />
  </Stack.Group>
);
