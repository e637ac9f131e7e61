import { PetitionDetailScreen } from '../../screens/PetitionDetailScreen';
import { Stack } from '../stack';

export type ActionParams = {
  PetitionDetail: { petitionId: string };
};

export const actionRoutes = <Stack.Screen name="PetitionDetail" component={PetitionDetailScreen} />;
