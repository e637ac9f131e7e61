import { useNavigation } from '@react-navigation/native';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsLive } from '../../hooks/campaigns/useIsLive';
import { useDateFormat } from '../../hooks/useDateFormat';
import type { Campaign } from '../../services/api/campaigns';
import { TeamAvatar } from '../ui/Avatar';
import { RowGroup } from '../ui/Card';
import { HeroCard } from '../ui/HeroCard';
import { IconTile } from '../ui/IconTile';
import { Column, Row } from '../ui/Layout';
import { ListRow } from '../ui/ListRow';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { describeDates, describeMeeting, describeTotal } from './campaignText';
import { CampaignTotal } from './CampaignTotal';
import { LiveBadge } from './LiveBadge';

export function MyCampaignCard({ campaign }: { campaign: Campaign }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dateFormat = useDateFormat();
  const { id: campaignId, name, myTeam } = campaign;
  const dates = describeDates(campaign, dateFormat);
  const labelParts = [name, dates, useIsLive() && t('campaigns.live'), describeTotal(campaign)];

  return (
    <HeroCard>
      <Touchable
        label={labelParts.filter(Boolean).join(', ')}
        onPress={() => navigation.navigate('CampaignDetail', { campaignId })}
      >
        <Column gap="sm">
          <Row>
            <Column fill>
              <Text variant="section" color="onBlue">
                {name}
              </Text>
              <Text variant="meta" color="onBlue">
                {dates}
              </Text>
            </Column>
            <LiveBadge status={campaign.status} />
          </Row>
          <CampaignTotal campaign={campaign} variant="onHero" />
        </Column>
      </Touchable>
      <RowGroup>
        {myTeam ? (
          <ListRow
            leading={<TeamAvatar id={myTeam.id} name={myTeam.name} />}
            title={t('teams.myTeam', { name: myTeam.name })}
            subtitle={describeMeeting(myTeam.meetAt, dateFormat)}
            onPress={() => navigation.navigate('Team', { teamId: myTeam.id })}
          />
        ) : (
          <ListRow
            leading={<IconTile icon={Users} />}
            title={t('teams.joinATeam')}
            subtitle={t('teams.joinPrompt')}
            onPress={() => navigation.navigate('JoinTeam', { campaignId })}
          />
        )}
      </RowGroup>
    </HeroCard>
  );
}
