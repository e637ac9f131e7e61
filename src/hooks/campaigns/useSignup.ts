import type { UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../contexts/AccountContext';
import { useOverlays } from '../../contexts/RuntimeContext';
import { createSignup, deleteSignup } from '../../services/api/campaigns';
import { useCampaignMutation } from './useCampaignMutation';

export function useSignUp(
  campaignId: string,
  onSignedUp: () => void,
): UseMutationResult<void, Error, void> {
  const { t } = useTranslation();
  const overlays = useOverlays();
  return useCampaignMutation(campaignId, async http => {
    await createSignup(http, campaignId);
    overlays.showToast(t('campaigns.signedUp'));
    onSignedUp();
  });
}

export function useWithdraw(campaignId: string): UseMutationResult<void, Error, void> {
  const { outbox } = useAccount();
  return useCampaignMutation(campaignId, async http => {
    // The server rejects the logs of a user who is no longer signed up.
    await outbox.flushEntries();
    await deleteSignup(http, campaignId);
  });
}
