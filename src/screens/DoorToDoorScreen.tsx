import { useNavigation } from '@react-navigation/native';
import DoorOpen from 'lucide-react-native/icons/door-open';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CampaignCard } from '../components/campaigns/CampaignCard';
import { MyCampaignCard } from '../components/campaigns/MyCampaignCard';
import { PastCampaigns } from '../components/campaigns/PastCampaigns';
import { UncountedLogsNotice } from '../components/doorLogs/UncountedLogsNotice';
import { EmptyState } from '../components/ui/EmptyState';
import { TabHeader } from '../components/ui/Header';
import { QueryView } from '../components/ui/QueryView';
import { Screen } from '../components/ui/Screen';
import { ScrollBody } from '../components/ui/ScrollBody';
import { SectionTitle } from '../components/ui/SectionTitle';
import { Skeleton } from '../components/ui/Skeleton';
import { useCampaigns } from '../hooks/campaigns/useCampaigns';
import { usePullToRefresh } from '../hooks/usePullToRefresh';
import type { Campaign } from '../services/api/campaigns';

function CampaignSections({ campaigns }: { campaigns: Campaign[] }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const refreshControl = usePullToRefresh();
  // The server lists the latest start first; a campaign that is under way belongs on top.
  const earliestFirst = [...campaigns].reverse();
  const myCampaigns = earliestFirst.filter(campaign => campaign.isSignedUp);
  const otherCampaigns = earliestFirst.filter(campaign => !campaign.isSignedUp);

  return (
    <ScrollBody refreshControl={refreshControl}>
      <UncountedLogsNotice />
      {myCampaigns.map(campaign => (
        <MyCampaignCard key={campaign.id} campaign={campaign} />
      ))}
      {otherCampaigns.length > 0 && (
        <SectionTitle title={myCampaigns.length > 0 ? t('campaigns.more') : t('campaigns.open')} />
      )}
      {otherCampaigns.map(campaign => (
        <CampaignCard key={campaign.id} campaign={campaign} />
      ))}
      {campaigns.length === 0 && (
        <EmptyState
          icon={DoorOpen}
          title={t('campaigns.emptyTitle')}
          message={t('campaigns.emptyMessage')}
          action={{
            label: t('events.browse'),
            onPress: () => navigation.navigate('Tabs', { screen: 'Events' }),
          }}
        />
      )}
      <PastCampaigns />
    </ScrollBody>
  );
}

export function DoorToDoorScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useCampaigns('open');
  return (
    <Screen header={<TabHeader title={t('tabs.DoorToDoor')} />} savedAt={query.dataUpdatedAt}>
      <QueryView query={query} skeleton={<Skeleton blockHeights={[228, 134, 134]} />}>
        {campaigns => <CampaignSections campaigns={campaigns} />}
      </QueryView>
    </Screen>
  );
}
