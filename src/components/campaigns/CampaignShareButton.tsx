import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useShare } from '../../hooks/useShare';
import type { Campaign } from '../../services/api/campaigns';
import { IconButton } from '../ui/IconButton';

export function CampaignShareButton({ campaign }: { campaign: Campaign }): ReactElement {
  const { t } = useTranslation();
  const { id, name: title } = campaign;
  const { shareLink } = useShare({
    kind: 'campaigns',
    id,
    title,
    detail: t('campaigns.invitation'),
  });
  return (
    <IconButton
      label={t('sharing.shareRecord', { title })}
      icon={Share}
      isOutlined
      onPress={shareLink}
    />
  );
}
