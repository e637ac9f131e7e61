import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBar, View } from 'react-native';
import { useStore } from 'zustand';
import { EmptyState } from '../components/ui/EmptyState';
import { Screen } from '../components/ui/Screen';
import { AccountProvider } from '../contexts/AccountContext';
import { useRuntime } from '../contexts/RuntimeContext';
import { createStyles, useTheme } from '../contexts/ThemeContext';
import { usePendingLink } from './deepLinks';
import { SignedInNavigator } from './SignedInNavigator';
import { SignedOutNavigator } from './SignedOutNavigator';

export function RootNavigator(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const runtime = useRuntime();
  const { status, account } = useStore(runtime.sessionStore);
  const pendingLink = usePendingLink();
  const { scheme, colors } = useTheme();
  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: scheme === 'dark',
      colors: { ...DefaultTheme.colors, background: colors.background, card: colors.surface },
    }),
    [scheme, colors],
  );

  // The native launch background stays visible until the stored appearance is known.
  if (status === 'restoring') {
    return <StatusBar barStyle="light-content" />;
  }
  if (status === 'failed') {
    return (
      <Screen>
        <EmptyState
          icon={CircleAlert}
          title={t('failure.storageTitle')}
          message={t('failure.storageMessage')}
          action={{ label: t('common.retry'), onPress: () => runtime.restoreSession() }}
        />
      </Screen>
    );
  }
  return (
    <View style={styles.root}>
      <NavigationContainer key={account?.userId} theme={navigationTheme}>
        {account ? (
          <AccountProvider account={account}>
            <SignedInNavigator pendingLink={pendingLink} />
          </AccountProvider>
        ) : (
          <SignedOutNavigator />
        )}
      </NavigationContainer>
    </View>
  );
}

const useStyles = createStyles(colors => ({
  // Covers the native launch background, which would show through during screen transitions.
  root: { flex: 1, backgroundColor: colors.background },
}));
