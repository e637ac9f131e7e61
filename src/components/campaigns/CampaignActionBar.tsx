import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSignUp } from '../../hooks/campaigns/useSignup';
import type { Campaign } from '../../services/api/campaigns';
import { Button } from '../ui/Button';
import { StickyBar } from '../ui/Screen';

/** The user's next step in a campaign: sign up, join a team, or open their team. */
export function CampaignActionBar({ campaign }: { campaign: Campaign }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: campaignId, myTeam } = campaign;
  const signUp = useSignUp(campaignId);

  if (myTeam) {
    return (
      <StickyBar>
        <Button
          label={t('teams.myTeam', { name: myTeam.name })}
          onPress={() => navigation.navigate('Team', { teamId: myTeam.id })}
        />
      </StickyBar>
    );
  }
  if (campaign.status !== 'open') {
    return null;
  }
  return (
    <StickyBar>
      {campaign.isSignedUp ? (
        <Button
          label={t('teams.joinATeam')}
          onPress={() => navigation.navigate('JoinTeam', { campaignId })}
        />
      ) : (
        <Button
          label={t('campaigns.signUp')}
          isLoading={signUp.isPending}
          onPress={signUp.mutate}
        />
      )}
    </StickyBar>
  );
}
