import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSignUp } from '../../hooks/campaigns/useSignup';
import type { Campaign } from '../../services/api/campaigns';
import { Button, type ButtonProps } from '../ui/Button';

interface Props extends Pick<ButtonProps, 'size'> {
  campaign: Campaign;
}

/** Signs the user up, then opens the campaign's teams. */
export function SignUpButton({ campaign, size }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: campaignId, name } = campaign;
  const signUp = useSignUp(campaignId, () => navigation.navigate('JoinTeam', { campaignId }));
  return (
    <Button
      label={t('campaigns.signUp')}
      accessibilityLabel={t('campaigns.signUpFor', { name })}
      size={size}
      isLoading={signUp.isPending}
      onPress={signUp.mutate}
    />
  );
}
