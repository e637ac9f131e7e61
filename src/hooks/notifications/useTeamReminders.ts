import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useCampaigns } from '../campaigns/useCampaigns';
import { useProfile } from '../profile/useProfile';
import { useDateFormat } from '../useDateFormat';
import { useReminders } from './useReminders';

export function useTeamReminders(): void {
  const { t } = useTranslation();
  const dateFormat = useDateFormat();
  const { pushEnabled, notifyTeam } = useProfile();
  const { data: campaigns, isFetchedAfterMount } = useCampaigns('open');
  const reminders = useMemo(
    () =>
      campaigns
        ?.flatMap(campaign => campaign.myTeam ?? [])
        .map(({ id, name, meetAt, meetPlace }) => ({
          subjectId: id,
          title: t('notifications.teamReminder', { name, time: dateFormat.formatTime(meetAt) }),
          body: meetPlace,
          startsAt: meetAt,
        })),
    [campaigns, t, dateFormat],
  );
  useReminders({
    kind: 'team',
    reminders,
    isEnabled: pushEnabled && notifyTeam,
    isFetched: isFetchedAfterMount,
  });
}
