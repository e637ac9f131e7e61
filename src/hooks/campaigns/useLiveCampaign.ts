import { useEffect } from 'react';
import { useAccount } from '../../contexts/AccountContext';

/** Keeps the campaign's totals, streets and buildings live while the caller is mounted. */
export function useLiveCampaign(campaignId: string): void {
  const { live } = useAccount();
  useEffect(() => live.subscribeToCampaign(campaignId), [live, campaignId]);
}
