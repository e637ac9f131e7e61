import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { CampaignMap } from '../components/campaigns/CampaignMap';
import { CampaignTotal } from '../components/campaigns/CampaignTotal';
import { StatusLegend } from '../components/campaigns/StatusLegend';
import { Header } from '../components/ui/Header';
import { QueryView } from '../components/ui/QueryView';
import { Screen, StickyBar } from '../components/ui/Screen';
import { Skeleton } from '../components/ui/Skeleton';
import { useCampaign } from '../hooks/campaigns/useCampaigns';
import type { ScreenProps } from '../navigation/stack';

export function CampaignMapScreen({ route }: ScreenProps<'CampaignMap'>): ReactElement {
  const { t } = useTranslation();
  const query = useCampaign(route.params.campaignId);
  return (
    <Screen
      header={<Header title={query.data?.name ?? t('campaigns.title')} />}
      savedAt={query.dataUpdatedAt}
    >
      <QueryView query={query} skeleton={<Skeleton blockHeights={[520, 64]} />}>
        {campaign => (
          <>
            <CampaignMap
              campaignId={campaign.id}
              areaPolygon={campaign.areaPolygon}
              isInteractive
              style={styles.map}
            />
            <StickyBar>
              <StatusLegend />
              <CampaignTotal campaign={campaign} variant="compact" />
            </StickyBar>
          </>
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1 },
});
