import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { StackParams } from '../../navigation/stack';
import type { NotificationTarget } from '../../services/notifications/target';
import { useMarkRead } from './useInbox';

/** Returns a function that marks a notification read and opens its subject. */
export function useOpenNotification(): (target: NotificationTarget) => void {
  // `navigate` would reuse an open screen of the same kind, with the text typed into it.
  const navigation = useNavigation<NativeStackNavigationProp<StackParams>>();
  const markRead = useMarkRead();
  return ({ subjectKind, subjectId, notificationId }) => {
    if (notificationId) {
      markRead.mutate(notificationId);
    }
    switch (subjectKind) {
      case 'post':
        return navigation.push('PostDetail', { postId: subjectId });
      case 'event':
        return navigation.push('EventDetail', { eventId: subjectId });
      case 'campaign':
        return navigation.push('CampaignDetail', { campaignId: subjectId });
      case 'team':
        return navigation.push('Team', { teamId: subjectId });
      case 'team_logs':
        return navigation.push('TeamLogs', { teamId: subjectId });
    }
  };
}
