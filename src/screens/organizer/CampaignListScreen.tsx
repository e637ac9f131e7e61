import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { describeTotal } from '../../components/campaigns/campaignText';
import { RecordListScreen } from '../../components/organizer/RecordListScreen';
import { ListRow } from '../../components/ui/ListRow';
import { useRecordSearch } from '../../hooks/organizer/useRecordSearch';
import type { ScreenProps } from '../../navigation/stack';
import type { Campaign } from '../../services/api/campaigns';

export function CampaignListScreen({ navigation }: ScreenProps<'CampaignList'>): ReactElement {
  const { t } = useTranslation();
  return (
    <RecordListScreen
      kind="campaign"
      source={useRecordSearch<Campaign>('/campaigns')}
      action={{
        label: t('records.campaign.new'),
        onPress: () => navigation.navigate('CampaignForm', {}),
      }}
      renderRow={campaign => (
        <ListRow
          title={campaign.name}
          subtitle={describeTotal(campaign)}
          chips={[
            {
              label: t(`campaigns.status.${campaign.status}`),
              tone: campaign.status === 'open' ? 'success' : 'neutral',
            },
          ]}
          onPress={() => navigation.navigate('ManageCampaign', { campaignId: campaign.id })}
        />
      )}
    />
  );
}
