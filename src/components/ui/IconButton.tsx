import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import type { IconComponent } from '../../constants/icon';
import { type ColorName, radii } from '../../constants/theme';
import { useTheme } from '../../contexts/ThemeContext';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  icon: IconComponent;
  onPress: () => void;
  color?: ColorName;
  background?: ColorName;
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
  isDisabled,
  isChecked,
  style,
}: Props): ReactElement {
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
        isDisabled && styles.disabled,
        style,
      ]}
    >
      <Icon size={22} color={colors[color]} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
  disabled: { opacity: 0.45 },
});
