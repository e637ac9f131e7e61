import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { radii, spacing } from '../../constants/theme';
import { createStyles } from '../../contexts/ThemeContext';
import { useIsLive } from '../../hooks/campaigns/useIsLive';
import type { Campaign } from '../../services/api/campaigns';
import { Chip } from '../ui/Chip';
import { Row } from '../ui/Layout';
import { Text } from '../ui/Text';

/** "Live" while totals are arriving, or the status of a campaign that is not open. */
export function LiveBadge({ status }: Pick<Campaign, 'status'>): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const isLive = useIsLive();
  if (status !== 'open') {
    return <Chip label={t(`campaigns.status.${status}`)} tone="neutral" />;
  }
  return isLive ? (
    <Row style={styles.badge}>
      <View style={styles.dot} />
      <Text variant="chip" color="onLime" maxFontSizeMultiplier={1.4}>
        {t('campaigns.live')}
      </Text>
    </Row>
  ) : null;
}

const useStyles = createStyles(colors => ({
  badge: {
    gap: 5,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.lime,
  },
  dot: { width: 7, height: 7, borderRadius: radii.pill, backgroundColor: colors.onLime },
}));
