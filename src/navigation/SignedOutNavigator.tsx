import type { ReactElement } from 'react';
import { CodeEntryScreen } from '../screens/CodeEntryScreen';
import { WelcomeScreen } from '../screens/WelcomeScreen';
import { Stack } from './stack';

export function SignedOutNavigator(): ReactElement {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Welcome" component={WelcomeScreen} />
      <Stack.Screen name="CodeEntry" component={CodeEntryScreen} />
    </Stack.Navigator>
  );
}
