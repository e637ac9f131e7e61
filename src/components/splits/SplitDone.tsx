import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useOpenCampaign } from '../../hooks/planning/useSplit';
import type { Campaign } from '../../services/api/campaigns';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { StickyBar } from '../ui/Screen';

interface Props {
  campaign: Campaign;
  teamCount: number;
  onClose: () => void;
}

export function SplitDone({ campaign, teamCount, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const opening = useOpenCampaign(campaign.id);
  const message = t(`splits.doneMessage.${campaign.status}`, { name: campaign.name });
  return (
    <>
      <EmptyState
        isAnnounced
        icon={CircleCheck}
        title={t('splits.doneTitle', { count: teamCount })}
        message={message}
      />
      <StickyBar>
        {campaign.status === 'draft' ? (
          <>
            <Button
              label={t('splits.openCampaign')}
              isLoading={opening.isPending}
              onPress={opening.mutate}
            />
            <Button variant="link" label={t('splits.later')} onPress={onClose} />
          </>
        ) : (
          <Button label={t('splits.done')} onPress={onClose} />
        )}
      </StickyBar>
    </>
  );
}
