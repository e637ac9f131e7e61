import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { type ReactElement, type ReactNode, useContext } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../../constants/theme';
import { createStyles } from '../../contexts/ThemeContext';
import { OfflineBanner, type OfflineBannerProps } from './OfflineBanner';

interface Props extends OfflineBannerProps {
  /** Without a header, the content extends under the status bar and no banner is shown. */
  header?: ReactElement;
  children: ReactNode;
}

/** Keeps the content clear of the system bars and the keyboard. */
export function Screen({ header, children, ...bannerProps }: Props): ReactElement {
  const styles = useStyles();
  const { bottom, left, right } = useSafeAreaInsets();
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const padding = {
    paddingBottom: isAboveTabBar ? 0 : bottom,
    paddingLeft: left,
    paddingRight: right,
  };
  return (
    <View style={[styles.screen, padding]}>
      {/* Edge-to-edge Android does not resize the window, so both platforms need the padding. */}
      <KeyboardAvoidingView behavior="padding" style={styles.screen}>
        {header}
        {header && <OfflineBanner {...bannerProps} />}
        {children}
      </KeyboardAvoidingView>
    </View>
  );
}

/** A screen's main action. As the last child of a Screen it stays above the keyboard. */
export function StickyBar({ children }: { children: ReactNode }): ReactElement {
  return <View style={useStyles().stickyBar}>{children}</View>;
}

const useStyles = createStyles(colors => ({
  screen: { flex: 1, backgroundColor: colors.background },
  stickyBar: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
}));
