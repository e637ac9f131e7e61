import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Newspaper from 'lucide-react-native/icons/newspaper';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { IconComponent } from '../../constants/icon';
import { spacing } from '../../constants/theme';
import { useOpenNotification } from '../../hooks/notifications/useOpenNotification';
import { useDateFormat } from '../../hooks/useDateFormat';
import type { InboxNotification, SubjectKind } from '../../services/api/notifications';
import { IconTile } from '../ui/IconTile';
import { Column } from '../ui/Layout';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { UnreadDot } from './UnreadDot';

const SUBJECT_ICONS: Record<SubjectKind, IconComponent> = {
  post: Newspaper,
  event: CalendarDays,
  campaign: Megaphone,
  team: Users,
  team_logs: TriangleAlert,
};

export function NotificationRow({
  notification,
}: {
  notification: InboxNotification;
}): ReactElement {
  const { t } = useTranslation();
  const openNotification = useOpenNotification();
  const { id, title, body, subjectKind, subjectId, createdAt, isRead } = notification;
  const age = useDateFormat().formatAge(createdAt);
  return (
    <Touchable
      label={[title, !isRead && t('notifications.unread'), body, age].filter(Boolean).join(', ')}
      onPress={() => openNotification({ subjectKind, subjectId, notificationId: id })}
      style={styles.row}
    >
      <IconTile icon={SUBJECT_ICONS[subjectKind]} tone={isRead ? 'neutral' : 'primary'} />
      <Column fill style={styles.texts}>
        <Text variant="row" color={isRead ? 'textMuted' : 'text'}>
          {title}
        </Text>
        <Text
          variant="meta"
          color="textMuted"
          numberOfLines={subjectKind === 'post' ? 2 : undefined}
        >
          {body}
        </Text>
        <Text variant="caption" color={isRead ? 'textMuted' : 'primary'}>
          {age}
        </Text>
      </Column>
      {!isRead && <UnreadDot style={styles.dot} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md, paddingVertical: spacing.md },
  texts: { gap: 2 },
  dot: { marginTop: 5 },
});
