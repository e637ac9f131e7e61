import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccountStats } from '../../hooks/profile/useAccountStats';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import { NoticeRow } from '../ui/NoticeRow';
import { Skeleton } from '../ui/Skeleton';
import { StatsStrip } from '../ui/StatsStrip';

/** A failure takes one row, because the rest of Profile works without the totals. */
export function ProfileStats(): ReactElement {
  const { t } = useTranslation();
  const query = useAccountStats();
  useRefetchOnFocus(query);

  if (!query.data) {
    return query.error ? (
      <NoticeRow
        message={t('profile.retryStats')}
        icon={RefreshCw}
        tone="neutral"
        onPress={query.refetch}
      />
    ) : (
      <Skeleton blockHeights={[68]} isInset />
    );
  }
  const { doorsKnocked, upcomingRsvpCount, teamCount } = query.data;
  return (
    <StatsStrip
      stats={[
        { value: doorsKnocked, label: t('profile.doors', { count: doorsKnocked }) },
        { value: upcomingRsvpCount, label: t('profile.rsvps', { count: upcomingRsvpCount }) },
        { value: teamCount, label: t('profile.teams', { count: teamCount }) },
      ]}
    />
  );
}
