import { StackActions, useNavigation } from '@react-navigation/native';
import type { PendingLink } from '../../navigation/deepLinks';
import type { NotificationTarget } from '../../services/notifications/target';
import { useMarkRead } from './useInbox';

function getSubjectRoute({ subjectKind, subjectId }: NotificationTarget): PendingLink['route'] {
  switch (subjectKind) {
    case 'post':
      return { name: 'PostDetail', params: { postId: subjectId } };
    case 'event':
      return { name: 'EventDetail', params: { eventId: subjectId } };
    case 'campaign':
      return { name: 'CampaignDetail', params: { campaignId: subjectId } };
    case 'team':
      return { name: 'Team', params: { teamId: subjectId } };
    case 'team_logs':
      return { name: 'TeamLogs', params: { teamId: subjectId } };
  }
}

/** Returns a function that marks a notification read and opens its subject. */
export function useOpenNotification(): (target: NotificationTarget) => void {
  const navigation = useNavigation();
  const markRead = useMarkRead();
  return target => {
    if (target.notificationId) {
      markRead.mutate(target.notificationId);
    }
    const { name, params } = getSubjectRoute(target);
    const currentRoute = navigation.getState()?.routes.at(-1);
    const isAlreadyOpen =
      currentRoute?.name === name &&
      Object.values(currentRoute.params ?? {}).includes(target.subjectId);
    if (!isAlreadyOpen) {
      navigation.dispatch(StackActions.push(name, params));
    }
  };
}
