import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useLiveCampaign } from '../../hooks/campaigns/useLiveCampaign';
import { usePendingDoors } from '../../hooks/doorLogs/useOutboxState';
import type { Campaign } from '../../services/api/campaigns';
import { getProgressPercent } from '../../utils/progress';
import { Column, Row } from '../ui/Layout';
import { ProgressBar } from '../ui/ProgressBar';
import { RollingCount } from '../ui/RollingCount';
import { Text } from '../ui/Text';
import { describeTotal } from './campaignText';

const VARIANTS = {
  large: {
    countVariant: 'display',
    countColor: 'text',
    textColor: 'textMuted',
    barColor: 'primary',
    trackColor: 'surfaceMuted',
  },
  compact: {
    countVariant: 'subsection',
    countColor: 'primary',
    textColor: 'textMuted',
    barColor: 'primary',
    trackColor: 'surfaceMuted',
  },
  onHero: {
    countVariant: 'display',
    countColor: 'onBlue',
    textColor: 'onBlue',
    barColor: 'lime',
    trackColor: 'blueTrack',
  },
} as const;

interface Props {
  campaign: Campaign;
  variant?: keyof typeof VARIANTS;
}

/** The live door count. It is not a live region, so a screen reader does not speak each change. */
export function CampaignTotal({ campaign, variant = 'large' }: Props): ReactElement {
  const { t } = useTranslation();
  const { id, doorsKnocked, doorTarget } = campaign;
  const { countVariant, countColor, textColor, barColor, trackColor } = VARIANTS[variant];
  const pendingCount = usePendingDoors().get(id) ?? 0;
  useLiveCampaign(id);

  return (
    <Column gap="sm">
      <Row accessible aria-label={describeTotal(campaign)} gap="xs" wrap style={styles.figures}>
        <RollingCount
          count={doorsKnocked}
          variant={countVariant}
          color={countColor}
          maxFontSizeMultiplier={1.5}
        />
        <Text variant="excerpt" color={textColor}>
          {t('campaigns.ofDoors', { count: doorTarget })}
        </Text>
        <Text variant="label" color={countColor} style={styles.percent}>
          {getProgressPercent(doorsKnocked, doorTarget)}%
        </Text>
      </Row>
      <ProgressBar
        value={doorsKnocked}
        pendingValue={pendingCount}
        total={doorTarget}
        color={barColor}
        trackColor={trackColor}
      />
      {pendingCount > 0 && (
        <Text variant="meta" color={textColor}>
          {t('campaigns.pendingDoors', { count: pendingCount })}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  figures: { alignItems: 'baseline' },
  percent: { marginLeft: 'auto' },
});
