import type { ReactElement } from 'react';
import { View } from 'react-native';
import { radii, spacing } from '../../constants/theme';
import { createStyles } from '../../contexts/ThemeContext';
import { TabList } from './TabList';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props<Value> {
  options: { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function Segments<Value extends string>({
  options,
  value,
  onChange,
}: Props<Value>): ReactElement {
  const styles = useStyles();
  return (
    <TabList style={styles.track}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            label={option.label}
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.segment}
          >
            <View style={[styles.face, isSelected && styles.selectedFace]}>
              <Text
                variant="label"
                color={isSelected ? 'text' : 'textMuted'}
                align="center"
                maxFontSizeMultiplier={1.4}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </TabList>
  );
}

const useStyles = createStyles(colors => ({
  track: {
    flexDirection: 'row',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.hero,
    backgroundColor: colors.surfaceMuted,
  },
  segment: { flex: 1, minHeight: 46, paddingVertical: spacing.xs },
  face: { flexGrow: 1, justifyContent: 'center', borderRadius: radii.card },
  selectedFace: { backgroundColor: colors.surfaceRaised, boxShadow: `0 1px 3px ${colors.shadow}` },
}));
