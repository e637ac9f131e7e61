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

const looks = {
  large: {
    size: 'display',
    count: 'text',
    text: 'textMuted',
    bar: 'primary',
    track: 'surfaceMuted',
  },
  compact: {
    size: 'subsection',
    count: 'primary',
    text: 'textMuted',
    bar: 'primary',
    track: 'surfaceMuted',
  },
  onHero: { size: 'display', count: 'onBlue', text: 'onBlue', bar: 'lime', track: 'blueTrack' },
} as const;

interface Props {
  campaign: Campaign;
  variant?: keyof typeof looks;
}

/** The live door count. It is not a live region, so a screen reader does not speak each change. */
export function CampaignTotal({ campaign, variant = 'large' }: Props): ReactElement {
  const { t } = useTranslation();
  const { id, doorsKnocked, doorTarget } = campaign;
  const look = looks[variant];
  const pendingCount = usePendingDoors().get(id) ?? 0;
  useLiveCampaign(id);

  return (
    <Column gap="sm">
      <Row accessible aria-label={describeTotal(campaign)} gap="xs" wrap style={styles.figures}>
        <RollingCount
          count={doorsKnocked}
          variant={look.size}
          color={look.count}
          maxFontSizeMultiplier={1.5}
        />
        <Text variant="excerpt" color={look.text} style={styles.target}>
          {t('campaigns.ofDoors', { count: doorTarget })}
        </Text>
        <Text variant="label" color={look.count}>
          {getProgressPercent(doorsKnocked, doorTarget)}%
        </Text>
      </Row>
      <ProgressBar
        value={doorsKnocked}
        pendingValue={pendingCount}
        total={doorTarget}
        color={look.bar}
        trackColor={look.track}
      />
      {pendingCount > 0 && (
        <Text variant="meta" color={look.text}>
          {t('campaigns.pendingDoors', { count: pendingCount })}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  figures: { alignItems: 'baseline' },
  target: { flexGrow: 1 },
});
