import { useNavigation } from '@react-navigation/native';
import DoorClosed from 'lucide-react-native/icons/door-closed';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCampaigns } from '../../hooks/campaigns/useCampaigns';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import { RowGroup } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { SectionTitle } from '../ui/SectionTitle';
import { describeTotal } from './campaignText';

/** The closed campaigns that the user signed up to. */
export function PastCampaigns(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useCampaigns('closed');
  useRefetchOnFocus(query);

  const campaigns = query.data?.filter(campaign => campaign.isSignedUp) ?? [];
  return campaigns.length === 0 ? null : (
    <>
      <SectionTitle title={t('campaigns.past')} />
      <RowGroup>
        {campaigns.map(campaign => (
          <ListRow
            key={campaign.id}
            leading={<IconTile icon={DoorClosed} tone="neutral" />}
            title={campaign.name}
            subtitle={describeTotal(campaign)}
            onPress={() => navigation.navigate('CampaignDetail', { campaignId: campaign.id })}
          />
        ))}
      </RowGroup>
    </>
  );
}
