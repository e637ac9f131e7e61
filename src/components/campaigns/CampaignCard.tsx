import { useNavigation } from '@react-navigation/native';
import DoorOpen from 'lucide-react-native/icons/door-open';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../constants/theme';
import { useSignUp } from '../../hooks/campaigns/useSignup';
import { useDateFormat } from '../../hooks/useDateFormat';
import type { Campaign } from '../../services/api/campaigns';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { Row, TextColumn } from '../ui/Layout';
import { ListRow } from '../ui/ListRow';
import { describeDates } from './campaignText';
import { CampaignTotal } from './CampaignTotal';

/** A campaign that the user has not signed up to. */
export function CampaignCard({ campaign }: { campaign: Campaign }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dateFormat = useDateFormat();
  const signUp = useSignUp(campaign.id);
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
        <Button
          label={t('campaigns.signUp')}
          accessibilityLabel={t('campaigns.signUpFor', { name: campaign.name })}
          size="compact"
          isLoading={signUp.isPending}
          onPress={signUp.mutate}
        />
      </Row>
      <CampaignTotal campaign={campaign} variant="compact" />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.xs, gap: spacing.xs },
});
