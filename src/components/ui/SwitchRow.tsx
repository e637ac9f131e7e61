import type { ReactElement } from 'react';
import { StyleSheet, Switch, View } from 'react-native';
import { useTheme } from '../../contexts/ThemeContext';
import { ListRow } from './ListRow';
import { Touchable } from './Touchable';

interface Props {
  title: string;
  subtitle?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
}

/** The whole row is the control, because the native switch is smaller than a thumb. */
export function SwitchRow({ title, subtitle, value, onChange, isDisabled }: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <Touchable
      role="switch"
      label={title}
      accessibilityHint={subtitle}
      aria-checked={value}
      disabled={isDisabled}
      onPress={() => onChange(!value)}
    >
      <ListRow
        title={title}
        subtitle={subtitle}
        trailing={
          <View aria-hidden style={styles.indicator}>
            <Switch
              value={value}
              disabled={isDisabled}
              thumbColor={colors.onBlue}
              trackColor={{ true: colors.primary, false: colors.inputBorder }}
            />
          </View>
        }
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  indicator: { pointerEvents: 'none' },
});
