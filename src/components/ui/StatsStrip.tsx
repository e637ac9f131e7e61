import type { ReactElement } from 'react';
import { View } from 'react-native';
import { spacing } from '../../constants/theme';
import { createStyles } from '../../contexts/ThemeContext';
import { formatNumber } from '../../utils/text';
import { Card } from './Card';
import { Text } from './Text';

interface Props {
  stats: { value: number; label: string }[];
}

export function StatsStrip({ stats }: Props): ReactElement {
  const styles = useStyles();
  const hasWideValue = stats.some(({ value }) => value >= 100_000);
  return (
    <Card style={styles.strip}>
      {stats.map(({ value, label }, index) => (
        <View
          key={label}
          accessible
          aria-label={`${formatNumber(value)} ${label}`}
          style={[styles.stat, index > 0 && styles.divided]}
        >
          <Text
            variant={hasWideValue ? 'row' : 'section'}
            align="center"
            maxFontSizeMultiplier={1.3}
          >
            {formatNumber(value)}
          </Text>
          <Text variant="meta" color="textMuted" align="center" maxFontSizeMultiplier={1.4}>
            {label}
          </Text>
        </View>
      ))}
    </Card>
  );
}

const useStyles = createStyles(colors => ({
  strip: { flexDirection: 'row', gap: 0, paddingHorizontal: 0, paddingVertical: 10 },
  stat: { flex: 1, paddingHorizontal: spacing.xs },
  divided: { borderLeftWidth: 1, borderColor: colors.border },
}));
