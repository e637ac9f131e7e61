import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import type { IconComponent } from '../../constants/icon';
import { spacing } from '../../constants/theme';
import { useTheme } from '../../contexts/ThemeContext';
import { Field, FieldBox } from './Field';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  valueText: string;
  onPress: () => void;
  icon?: IconComponent;
  isExpanded?: boolean;
  error?: string;
}

/** A field whose value is set in a picker. */
export function FieldButton({
  label,
  valueText,
  onPress,
  icon: Icon,
  isExpanded,
  error,
}: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <Field label={label} error={error}>
      <Touchable
        label={`${label}, ${valueText}`}
        aria-expanded={isExpanded}
        onPress={() => {
          Keyboard.dismiss();
          onPress();
        }}
      >
        <FieldBox isFocused={Boolean(isExpanded)} hasError={Boolean(error)}>
          {Icon && <Icon size={20} color={colors.textMuted} />}
          <Text style={styles.value}>{valueText}</Text>
          <ChevronDown size={20} color={colors.textMuted} />
        </FieldBox>
      </Touchable>
    </Field>
  );
}

const styles = StyleSheet.create({
  value: { flex: 1, paddingVertical: spacing.sm },
});
