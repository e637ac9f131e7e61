import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { spacing } from '../../constants/theme';
import { createStyles, useTheme } from '../../contexts/ThemeContext';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useIsOnline } from '../../hooks/useIsOnline';
import { countDaysFromToday } from '../../utils/DateFormat';
import { Row } from './Layout';
import { Text } from './Text';

export interface OfflineBannerProps {
  /** The `dataUpdatedAt` of the screen's main query. */
  savedAt?: number;
  /** Replaces the time at which the data was saved. */
  offlineDetail?: string;
}

export function OfflineBanner({ savedAt, offlineDetail }: OfflineBannerProps): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const dateFormat = useDateFormat();
  if (useIsOnline()) {
    return null;
  }

  function describeSavedData(): string {
    if (!savedAt) {
      return t('offline.waiting');
    }
    return countDaysFromToday(savedAt) === 0
      ? t('offline.savedAt', { time: dateFormat.formatTime(savedAt) })
      : t('offline.savedOn', { day: dateFormat.formatDay(savedAt) });
  }

  return (
    <Row style={styles.banner}>
      <CloudOff size={18} color={colors.warning} />
      <Text variant="meta" color="warning" style={styles.text}>
        <Text variant="label" color="warning">
          {t('offline.title')}
        </Text>
        {` · ${offlineDetail ?? describeSavedData()}`}
      </Text>
    </Row>
  );
}

const useStyles = createStyles(colors => ({
  banner: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    backgroundColor: colors.warningTint,
  },
  text: { flex: 1 },
}));
