import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { radii, spacing, themes } from '../../constants/theme';
import { createStyles, ThemeContext } from '../../contexts/ThemeContext';

/** Brand blue in both themes, so what is placed on it always uses the light theme. */
export function HeroCard({ style, ...props }: ViewProps): ReactElement {
  const styles = useStyles();
  return (
    <ThemeContext value={themes.light}>
      <View style={[styles.card, style]} {...props} />
    </ThemeContext>
  );
}

const useStyles = createStyles(colors => ({
  card: {
    padding: spacing.lg,
    gap: spacing.md,
    borderRadius: radii.hero,
    backgroundColor: colors.blue,
    overflow: 'hidden',
  },
}));
