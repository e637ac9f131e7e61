import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CampaignActionBar } from '../components/campaigns/CampaignActionBar';
import { CampaignMenuButton } from '../components/campaigns/CampaignMenuButton';
import { CampaignOverview } from '../components/campaigns/CampaignOverview';
import { CampaignShareButton } from '../components/campaigns/CampaignShareButton';
import { LiveBadge } from '../components/campaigns/LiveBadge';
import { Header } from '../components/ui/Header';
import { getShownData, QueryView } from '../components/ui/QueryView';
import { Screen } from '../components/ui/Screen';
import { Skeleton } from '../components/ui/Skeleton';
import { useCampaign } from '../hooks/campaigns/useCampaigns';
import type { ScreenProps } from '../navigation/stack';

export function CampaignDetailScreen({ route }: ScreenProps<'CampaignDetail'>): ReactElement {
  const { t } = useTranslation();
  const query = useCampaign(route.params.campaignId);
  const shownCampaign = getShownData(query);
  return (
    <Screen
      header={
        <Header title={shownCampaign?.name ?? t('campaigns.title')}>
          {shownCampaign && <LiveBadge status={shownCampaign.status} />}
          {shownCampaign && <CampaignMenuButton campaign={shownCampaign} />}
        </Header>
      }
      savedAt={query.dataUpdatedAt}
    >
      <QueryView query={query} skeleton={<Skeleton blockHeights={[270, 64, 46]} rowCount={4} />}>
        {campaign => (
          <>
            <CampaignOverview campaign={campaign} />
            <CampaignActionBar
              campaign={campaign}
              trailing={campaign.status === 'open' && <CampaignShareButton campaign={campaign} />}
            />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
