import { useNavigation } from '@react-navigation/native';
import DoorOpen from 'lucide-react-native/icons/door-open';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../constants/theme';
import { useDateFormat } from '../../hooks/useDateFormat';
import type { Campaign } from '../../services/api/campaigns';
import { Card } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { Row, TextColumn } from '../ui/Layout';
import { ListRow } from '../ui/ListRow';
import { describeDates } from './campaignText';
import { CampaignTotal } from './CampaignTotal';
import { SignUpButton } from './SignUpButton';

/** A campaign that the user has not signed up to. */
export function CampaignCard({ campaign }: { campaign: Campaign }): ReactElement {
  const navigation = useNavigation();
  const dateFormat = useDateFormat();
  return (
    <Card style={styles.card}>
      <Row wrap>
        <TextColumn minWidth={160}>
          <ListRow
            leading={<IconTile icon={DoorOpen} />}
            title={campaign.name}
            subtitle={describeDates(campaign, dateFormat)}
            hasChevron={false}
            onPress={() => navigation.navigate('CampaignDetail', { campaignId: campaign.id })}
          />
        </TextColumn>
        <SignUpButton campaign={campaign} size="compact" />
      </Row>
      <CampaignTotal campaign={campaign} variant="compact" />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.xs, gap: spacing.xs },
});
