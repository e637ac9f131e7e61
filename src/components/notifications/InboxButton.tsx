import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useUnreadCount } from '../../hooks/notifications/useInbox';
import { IconButton } from '../ui/IconButton';
import { UnreadDot } from './UnreadDot';

export function InboxButton(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const unreadCount = useUnreadCount();
  return (
    <View>
      <IconButton
        label={t('notifications.bell', { count: unreadCount })}
        icon={Bell}
        onPress={() => navigation.navigate('Inbox')}
      />
      {unreadCount > 0 && <UnreadDot style={styles.dot} />}
    </View>
  );
}

const styles = StyleSheet.create({
  dot: { position: 'absolute', top: 9, right: 9 },
});
