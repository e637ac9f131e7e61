import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Campaign } from '../../services/api/campaigns';
import { Button } from '../ui/Button';
import { Column, Row } from '../ui/Layout';
import { StickyBar } from '../ui/Screen';
import { SignUpButton } from './SignUpButton';

function NextStepButton({ campaign }: { campaign: Campaign }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: campaignId, myTeam } = campaign;
  if (myTeam) {
    return (
      <Button
        label={t('teams.title')}
        onPress={() => navigation.navigate('Team', { teamId: myTeam.id })}
      />
    );
  }
  return campaign.isSignedUp ? (
    <Button
      label={t('teams.joinATeam')}
      onPress={() => navigation.navigate('JoinTeam', { campaignId })}
    />
  ) : (
    <SignUpButton campaign={campaign} />
  );
}

interface Props {
  campaign: Campaign;
  /** Shown after the button. */
  trailing?: ReactNode;
}

/** The user's next step in a campaign: sign up, join a team, or open their team. */
export function CampaignActionBar({ campaign, trailing }: Props): ReactElement | null {
  return campaign.myTeam || campaign.status === 'open' ? (
    <StickyBar>
      <Row>
        <Column fill>
          <NextStepButton campaign={campaign} />
        </Column>
        {trailing}
      </Row>
    </StickyBar>
  ) : null;
}
