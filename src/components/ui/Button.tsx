import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import type { IconComponent } from '../../constants/icon';
import { type ColorPair, radii, spacing, tones } from '../../constants/theme';
import { createStyles, useTheme } from '../../contexts/ThemeContext';
import { Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

export const buttonColors = {
  primary: { foreground: 'onPrimary', background: 'primary' },
  outlined: { foreground: 'text', background: 'surface' },
  tinted: tones.primary,
  completed: tones.success,
  destructive: tones.danger,
  link: { foreground: 'primary', background: 'transparent' },
  onHero: { foreground: 'blue', background: 'onBlue' },
} satisfies Record<string, ColorPair>;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  /** Replaces `label` for screen readers when several buttons share it. It must contain `label`. */
  accessibilityLabel?: string;
  variant?: keyof typeof buttonColors;
  size?: 'regular' | 'compact';
  icon?: IconComponent;
  trailingIcon?: IconComponent;
  isLoading?: boolean;
  isDisabled?: boolean;
  isSelected?: boolean;
  isExpanded?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  accessibilityLabel = label,
  variant = 'primary',
  size = 'regular',
  icon: Icon = variant === 'completed' ? Check : undefined,
  trailingIcon: TrailingIcon,
  isLoading = false,
  isDisabled = false,
  isSelected,
  isExpanded,
  style,
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const pair = isDisabled && variant !== 'completed' ? tones.neutral : buttonColors[variant];
  const iconProps = { size: size === 'compact' ? 16 : 20, color: colors[pair.foreground] };

  return (
    <Touchable
      label={accessibilityLabel}
      onPress={() => onPress()}
      disabled={isDisabled || isLoading}
      aria-busy={isLoading}
      aria-selected={isSelected}
      aria-expanded={isExpanded}
      style={[
        styles.button,
        variant !== 'link' && styles[size],
        variant === 'outlined' && (isDisabled ? styles.disabledOutline : styles.outline),
        { backgroundColor: colors[pair.background] },
        style,
      ]}
    >
      <Row style={[styles.content, isLoading && styles.hidden]}>
        {Icon && <Icon {...iconProps} />}
        <Text
          variant={size === 'compact' ? 'label' : 'row'}
          color={pair.foreground}
          align="center"
          style={styles.label}
        >
          {label}
        </Text>
        {TrailingIcon && <TrailingIcon {...iconProps} />}
      </Row>
      {isLoading && (
        <ActivityIndicator aria-hidden color={iconProps.color} style={StyleSheet.absoluteFill} />
      )}
    </Touchable>
  );
}

const useStyles = createStyles(colors => ({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
  regular: { minHeight: 48, paddingHorizontal: 20, paddingVertical: spacing.sm },
  compact: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
  outline: { borderWidth: 1, borderColor: colors.inputBorder },
  disabledOutline: { borderWidth: 1, borderColor: colors.surfaceMuted },
  content: { gap: 6, maxWidth: '100%' },
  label: { flexShrink: 1 },
  hidden: { opacity: 0 },
}));
