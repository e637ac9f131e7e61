import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { IconComponent } from '../../constants/icon';
import { radii, spacing, type Tone, tones } from '../../constants/theme';
import { useTheme } from '../../contexts/ThemeContext';
import { Row } from './Layout';
import { Text } from './Text';

export interface ChipProps {
  label: string;
  tone?: Tone;
  icon?: IconComponent;
}

export function Chip({ label, tone = 'primary', icon: Icon }: ChipProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = tones[tone];
  return (
    <Row gap="xs" style={[styles.chip, { backgroundColor: colors[background] }]}>
      {Icon && <Icon size={14} color={colors[foreground]} />}
      <Text variant="chip" color={foreground} style={styles.label}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  chip: {
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
  label: { flexShrink: 1 },
});
