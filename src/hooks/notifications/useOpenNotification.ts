import { useNavigation } from '@react-navigation/native';
import type { NotificationTarget } from '../../services/notifications/target';
import { useMarkRead } from './useInbox';

/** Returns a function that marks a notification read and opens its subject. */
export function useOpenNotification(): (target: NotificationTarget) => void {
  const navigation = useNavigation();
  const markRead = useMarkRead();
  return ({ subjectKind, subjectId, notificationId }) => {
    if (notificationId) {
      markRead.mutate(notificationId);
    }
    switch (subjectKind) {
      case 'post':
        return navigation.navigate('Tabs', { screen: 'ForYou' });
      case 'event':
        return navigation.navigate('Tabs', { screen: 'Events' });
      case 'campaign':
        return navigation.navigate('CampaignDetail', { campaignId: subjectId });
      case 'team':
      case 'team_logs':
        return navigation.navigate('Team', { teamId: subjectId });
    }
  };
}
