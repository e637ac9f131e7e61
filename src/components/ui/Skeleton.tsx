import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { radii, spacing } from '../../constants/theme';
import { createStyles } from '../../contexts/ThemeContext';
import { Column, Row } from './Layout';

interface Props {
  /** The height of each card at the top of the content. */
  blockHeights?: number[];
  /** The number of list rows below them. */
  rowCount?: number;
  /** For a skeleton that is already inside the gutter. */
  isInset?: boolean;
}

export function Skeleton({ blockHeights = [], rowCount = 0, isInset }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Column
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      gap="md"
      style={!isInset && styles.screen}
    >
      {blockHeights.map((height, index) => (
        <View key={index} style={[styles.shape, { height }]} />
      ))}
      {Array.from({ length: rowCount }, (_, index) => (
        <Row key={index} gap="md">
          <View style={[styles.shape, styles.tile]} />
          <Column fill gap="sm">
            <View style={[styles.shape, styles.titleLine]} />
            <View style={[styles.shape, styles.metaLine]} />
          </Column>
        </Row>
      ))}
    </Column>
  );
}

const useStyles = createStyles(colors => ({
  screen: { flex: 1, padding: spacing.lg, overflow: 'hidden' },
  shape: { borderRadius: radii.card, backgroundColor: colors.surfaceMuted },
  tile: { width: 44, height: 44, marginVertical: spacing.xs },
  titleLine: { width: '70%', height: 14 },
  metaLine: { width: '40%', height: 12 },
}));
