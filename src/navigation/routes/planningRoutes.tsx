import { ImportBuildingsScreen } from '../../screens/organizer/ImportBuildingsScreen';
import { SplitTeamsScreen } from '../../screens/organizer/SplitTeamsScreen';
import { ResultsScreen } from '../../screens/ResultsScreen';
import { WalkMapScreen } from '../../screens/WalkMapScreen';
import { Stack } from '../stack';

export type PlanningParams = {
  ImportBuildings: { campaignId: string };
  SplitTeams: { campaignId: string };
  Results: { campaignId: string; teamId?: string };
  WalkMap: { teamId: string };
};

export const planningRoutes = (
  <Stack.Group>
    <Stack.Screen name="ImportBuildings" component={ImportBuildingsScreen} />
    <Stack.Screen name="SplitTeams" component={SplitTeamsScreen} />
    <Stack.Screen name="Results" component={ResultsScreen} />
    <Stack.Screen name="WalkMap" component={WalkMapScreen} />
  </Stack.Group>
);
