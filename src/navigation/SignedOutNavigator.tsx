import { QueryClientProvider } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useOverlays } from '../contexts/RuntimeContext';
import { CodeEntryScreen } from '../screens/CodeEntryScreen';
import { LegalScreen } from '../screens/LegalScreen';
import { WelcomeScreen } from '../screens/WelcomeScreen';
import { createQueryClient } from '../services/query/queryClient';
import { Stack } from './stack';

export function SignedOutNavigator(): ReactElement {
  const overlays = useOverlays();
  const [queryClient] = useState(() => createQueryClient(error => overlays.showError(error)));
  return (
    <QueryClientProvider client={queryClient}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Welcome" component={WelcomeScreen} />
        <Stack.Screen name="CodeEntry" component={CodeEntryScreen} />
        <Stack.Screen name="Legal" component={LegalScreen} />
      </Stack.Navigator>
    </QueryClientProvider>
  );
}
