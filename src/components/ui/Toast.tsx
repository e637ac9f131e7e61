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

/** iOS presents sheets and modals above the root view, where they would cover the toast. */
function TopLayer({ children }: { children: ReactElement }): ReactElement {
  return Platform.OS === 'ios' ? (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal={false}>
      {children}
    </FullWindowOverlay>
  ) : (
    children
  );
}

export function Toast(): ReactElement | null {
  const styles = useStyles();
  const { store } = useOverlays();
  const toast = useStore(store, state => state.toast);
  const top = useSafeAreaInsets().top + HEADER_HEIGHT + spacing.sm;

  useEffect(() => {
    if (toast) {
      AccessibilityInfo.announceForAccessibility(toast.message);
      const timer = setTimeout(() => store.setState({ toast: null }), DURATIONS_MS[toast.tone]);
      return () => clearTimeout(timer);
    }
  }, [store, toast]);

  return (
    toast && (
      <TopLayer>
        <View accessible role="alert" style={[styles.toast, { top }]}>
          <NoticeRow
            message={toast.message}
            tone={toast.tone}
            icon={toast.tone === 'success' ? CircleCheck : CircleAlert}
          />
        </View>
      </TopLayer>
    )
  );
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
