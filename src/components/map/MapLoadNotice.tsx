import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { radii, spacing } from '../../constants/theme';
import { createStyles, useTheme } from '../../contexts/ThemeContext';
import { Row } from '../ui/Layout';
import { NoticeRow } from '../ui/NoticeRow';
import { Text } from '../ui/Text';

interface Props {
  hasFailed: boolean;
  onRetry: () => void;
}

/** Floats above a map that has no buildings yet, so that it does not read as an empty area. */
export function MapLoadNotice({ hasFailed, onRetry }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={styles.frame}>
      {hasFailed ? (
        <NoticeRow
          isAnnounced
          tone="warning"
          icon={RefreshCw}
          message={t('campaigns.retryBuildings')}
          onPress={onRetry}
        />
      ) : (
        <Row
          accessible
          role="progressbar"
          aria-label={t('campaigns.loadingBuildings')}
          style={styles.progress}
        >
          <ActivityIndicator aria-hidden color={colors.primary} />
          <Text variant="label" maxFontSizeMultiplier={1.4}>
            {t('campaigns.loadingBuildings')}
          </Text>
        </Row>
      )}
    </View>
  );
}

const useStyles = createStyles(colors => ({
  frame: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    // Above the map provider's logo, which must stay visible.
    bottom: spacing.xl * 1.5,
    pointerEvents: 'box-none',
  },
  progress: {
    alignSelf: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
    boxShadow: `0 1px 4px ${colors.shadow}`,
  },
}));
