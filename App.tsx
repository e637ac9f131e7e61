import { type ReactElement, useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { ConfirmDialog } from './src/components/ui/ConfirmDialog';
import { ErrorBoundary } from './src/components/ui/ErrorBoundary';
import { Toast } from './src/components/ui/Toast';
import { RuntimeContext } from './src/contexts/RuntimeContext';
import { ThemeProvider } from './src/contexts/ThemeContext';
import type { DeviceServices } from './src/device/DeviceServices';
import './src/i18n';
import { RootNavigator } from './src/navigation/RootNavigator';
import { AppRuntime } from './src/services/runtime/AppRuntime';

interface Props {
  device: DeviceServices;
  apiUrl: string;
}

export function App({ device, apiUrl }: Props): ReactElement {
  const [runtime] = useState(() => new AppRuntime(device, apiUrl));
  useEffect(() => runtime.start(), [runtime]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <RuntimeContext value={runtime}>
          <ThemeProvider>
            <ErrorBoundary onReset={() => runtime.recoverFromRenderError()}>
              <RootNavigator />
              <ConfirmDialog />
              <Toast />
            </ErrorBoundary>
          </ThemeProvider>
        </RuntimeContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
