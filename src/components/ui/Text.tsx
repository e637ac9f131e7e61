import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';
import {
  type ColorName,
  MAX_FONT_SCALE,
  type TextVariant,
  typography,
} from '../../constants/theme';
import { useTheme } from '../../contexts/ThemeContext';

export interface Props extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'center' | 'right';
}

export function Text({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...props
}: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[typography[variant], { color: colors[color], textAlign: align }, style]}
      {...props}
    />
  );
}
