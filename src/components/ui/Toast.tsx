import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';
import { useStore } from 'zustand';
import { HEADER_HEIGHT, radii, spacing, themes } from '../../constants/theme';
import { useOverlays } from '../../contexts/RuntimeContext';
import { createStyles, ThemeContext, useTheme } from '../../contexts/ThemeContext';
import type { ToastTone } from '../../store/Overlays';
import { Row } from './Layout';
import { Text } from './Text';

const DURATIONS_MS = { success: 2500, warning: 6000, danger: 6000 };

function ToastCard({ message, tone }: { message: string; tone: ToastTone }): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const Icon = tone === 'success' ? CircleCheck : CircleAlert;
  return (
    <Row accessible role="alert" style={styles.card}>
      <Icon size={20} color={colors[tone]} />
      <Text variant="label" style={styles.message}>
        {message}
      </Text>
    </Row>
  );
}

/** Drawn in the opposite theme, so that it stands apart from the content and its notices. */
function ToastMessage(): ReactElement | null {
  const styles = useStyles();
  const { scheme } = useTheme();
  const toast = useStore(useOverlays().store, state => state.toast);
  const top = useSafeAreaInsets().top + HEADER_HEIGHT + spacing.sm;
  return (
    toast && (
      <View style={[styles.frame, { top }]}>
        <ThemeContext value={scheme === 'dark' ? themes.light : themes.dark}>
          <ToastCard {...toast} />
        </ThemeContext>
      </View>
    )
  );
}

/** Shows, announces and dismisses `overlays.showToast`. It is mounted once, at the root. */
export function Toast(): ReactElement | null {
  const { store } = useOverlays();
  const toast = useStore(store, state => state.toast);

  useEffect(() => {
    if (toast) {
      AccessibilityInfo.announceForAccessibility(toast.message);
      const timer = setTimeout(() => store.setState({ toast: null }), DURATIONS_MS[toast.tone]);
      return () => clearTimeout(timer);
    }
  }, [store, toast]);

  // iOS presents sheets and modals above the root view, where they would cover the toast.
  return toast && Platform.OS === 'ios' ? (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal={false}>
      <ToastMessage />
    </FullWindowOverlay>
  ) : (
    <ToastMessage />
  );
}

/** The last child of a Modal. On Android a Modal is a separate window, which covers the root's toast. */
export function ModalToast(): ReactElement | null {
  return Platform.OS === 'ios' ? null : <ToastMessage />;
}

const useStyles = createStyles(colors => ({
  frame: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  card: {
    maxWidth: '100%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.tabBar,
    backgroundColor: colors.surfaceMuted,
    boxShadow: `0 4px 16px ${colors.shadow}`,
  },
  message: { flexShrink: 1 },
}));
