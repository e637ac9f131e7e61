import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../contexts/AccountContext';
import { useOverlays } from '../../contexts/RuntimeContext';
import { listCampaignRejectedLogs, resubmitClosedLogs } from '../../services/api/corrections';

/** Takes a reopened campaign's id, and offers to count the logs that arrived while it was closed. */
export function useClosedLogsOffer(): UseMutationResult<void, Error, string> {
  const { t } = useTranslation();
  const { http } = useAccount();
  const overlays = useOverlays();
  return useMutation({
    async mutationFn(campaignId) {
      const logs = await listCampaignRejectedLogs(http, campaignId);
      const count = logs.filter(log => log.rejectionReason === 'campaign_closed').length;
      const isAccepted =
        count > 0 &&
        (await overlays.askConfirmation({
          title: t('manageCampaign.closedLogsTitle', { count }),
          message: t('manageCampaign.closedLogsMessage'),
          confirmLabel: t('manageCampaign.resubmit'),
          cancelLabel: t('manageCampaign.notNow'),
        }));
      if (isAccepted) {
        overlays.showToast(
          t('manageCampaign.resubmitted', await resubmitClosedLogs(http, campaignId)),
        );
      }
    },
  });
}
