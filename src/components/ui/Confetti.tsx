import { type ReactElement, useMemo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import ConfettiCannon from 'react-native-confetti-cannon';
import { useTheme } from '../../contexts/ThemeContext';
import { useReduceMotion } from '../../hooks/useReduceMotion';

/** Fires once, when it mounts. */
export function Confetti(): ReactElement | null {
  const { colors } = useTheme();
  const { width } = useWindowDimensions();
  const palette = useMemo(() => [colors.blue, colors.lime, colors.pink, colors.purple], [colors]);
  if (useReduceMotion()) {
    return null;
  }
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.overlay]}>
      <ConfettiCannon count={80} origin={{ x: width / 2, y: 0 }} colors={palette} fadeOut />
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { pointerEvents: 'none', overflow: 'hidden' },
});
