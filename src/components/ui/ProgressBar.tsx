import type { ReactElement } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { type ColorName, radii } from '../../constants/theme';
import { useTheme } from '../../contexts/ThemeContext';
import { useEasedValue } from '../../hooks/useEasedValue';

interface Props {
  value: number;
  total: number;
  /** Drawn as a lighter segment after `value`. */
  pendingValue?: number;
  color?: ColorName;
  trackColor?: ColorName;
}

function useEasedWidth(value: number, total: number): Animated.AnimatedInterpolation<string> {
  return useEasedValue(total > 0 ? Math.min(1, value / total) : 0).interpolate({
    inputRange: [0, 1],
    outputRange: ['0%', '100%'],
  });
}

/** Hidden from screen readers, because its numbers always stand beside it as text. */
export function ProgressBar({
  value,
  total,
  pendingValue = 0,
  color = 'primary',
  trackColor = 'surfaceMuted',
}: Props): ReactElement {
  const { colors } = useTheme();
  const backgroundColor = colors[color];
  const width = useEasedWidth(value, total);
  const pendingWidth = useEasedWidth(value + pendingValue, total);
  return (
    <View aria-hidden style={[styles.track, { backgroundColor: colors[trackColor] }]}>
      <Animated.View
        style={[styles.fill, styles.pending, { width: pendingWidth, backgroundColor }]}
      />
      <Animated.View style={[styles.fill, { width, backgroundColor }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 8, borderRadius: radii.pill, overflow: 'hidden' },
  fill: { position: 'absolute', height: '100%', borderRadius: radii.pill },
  pending: { opacity: 0.35 },
});
