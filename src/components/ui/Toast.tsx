import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';
import { useStore } from 'zustand';
import { HEADER_HEIGHT, radii, spacing } from '../../constants/theme';
import { useOverlays } from '../../contexts/RuntimeContext';
import { createStyles } from '../../contexts/ThemeContext';
import { NoticeRow } from './NoticeRow';

const DURATIONS_MS = { success: 2500, warning: 6000, danger: 6000 };

function ToastMessage(): ReactElement | null {
  const styles = useStyles();
  const toast = useStore(useOverlays().store, state => state.toast);
  const top = useSafeAreaInsets().top + HEADER_HEIGHT + spacing.sm;
  return (
    toast && (
      <View accessible role="alert" style={[styles.toast, { top }]}>
        <NoticeRow
          message={toast.message}
          tone={toast.tone}
          icon={toast.tone === 'success' ? CircleCheck : CircleAlert}
        />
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
  toast: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    pointerEvents: 'none',
    borderRadius: radii.card,
    boxShadow: `0 4px 16px ${colors.shadow}`,
  },
}));
