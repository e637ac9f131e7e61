import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Link from 'lucide-react-native/icons/link';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../constants/theme';
import { useSaveToCalendar } from '../../hooks/events/useSaveToCalendar';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useShare } from '../../hooks/useShare';
import type { MovementEvent } from '../../services/api/events';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { Row } from '../ui/Layout';

export function EventActions({
  event,
  isClosed,
}: {
  event: MovementEvent;
  isClosed: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const calendarSave = useSaveToCalendar();
  const { id, title } = event;
  const detail = `${useDateFormat().formatDateTime(event.startsAt)} · ${event.placeName}`;
  const { shareLink, copyLink } = useShare({
    kind: 'events',
    id,
    title,
    detail: event.cancelled ? t('errors.event_cancelled') : detail,
  });
  return (
    <Row wrap>
      {!isClosed && (
        <Button
          label={t('calendar.add')}
          icon={CalendarPlus}
          variant="outlined"
          isLoading={calendarSave.isPending}
          onPress={() => calendarSave.mutate(event)}
          style={styles.button}
        />
      )}
      <Row style={styles.sharing}>
        <Button
          label={t('sharing.share')}
          accessibilityLabel={t('sharing.shareRecord', { title })}
          icon={Share}
          variant="outlined"
          onPress={shareLink}
          style={styles.button}
        />
        <IconButton
          label={t('sharing.copyLink', { title })}
          icon={Link}
          isOutlined
          onPress={copyLink}
        />
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, flexShrink: 1, paddingHorizontal: spacing.md },
  sharing: { flexGrow: 1 },
});
