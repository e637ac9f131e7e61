import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { radii } from '../../constants/theme';
import { createStyles } from '../../contexts/ThemeContext';

export function UnreadDot({ style }: Pick<ViewProps, 'style'>): ReactElement {
  return <View aria-hidden style={[useStyles().dot, style]} />;
}

const useStyles = createStyles(colors => ({
  dot: {
    width: 12,
    height: 12,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.background,
    backgroundColor: colors.pink,
    pointerEvents: 'none',
  },
}));
