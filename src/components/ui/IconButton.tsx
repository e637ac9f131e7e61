import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import type { IconComponent } from '../../constants/icon';
import { type ColorName, radii } from '../../constants/theme';
import { createStyles, useTheme } from '../../contexts/ThemeContext';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  icon: IconComponent;
  onPress: () => void;
  color?: ColorName;
  background?: ColorName;
  /** Matches an outlined Button beside it. */
  isOutlined?: boolean;
  isDisabled?: boolean;
  /** Makes the button a switch. */
  isChecked?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  label,
  icon: Icon,
  onPress,
  color = 'text',
  background = 'transparent',
  isOutlined,
  isDisabled,
  isChecked,
  style,
}: Props): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Touchable
      role={isChecked === undefined ? 'button' : 'switch'}
      label={label}
      aria-checked={isChecked}
      onPress={() => onPress()}
      disabled={isDisabled}
      style={[
        styles.button,
        { backgroundColor: colors[background] },
        isOutlined && styles.outlined,
        isDisabled && styles.disabled,
        style,
      ]}
    >
      <Icon size={22} color={colors[color]} />
    </Touchable>
  );
}

const useStyles = createStyles(colors => ({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
  outlined: {
    width: 48,
    height: 48,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.surface,
  },
  disabled: { opacity: 0.45 },
}));
