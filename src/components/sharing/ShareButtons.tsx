import Link from 'lucide-react-native/icons/link';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ColorName } from '../../constants/theme';
import { type SharedRecord, useShare } from '../../hooks/useShare';
import { IconButton } from '../ui/IconButton';

/** Copy link and Share, for a header or a row of actions. */
export function ShareButtons({
  color,
  ...record
}: SharedRecord & { color?: ColorName }): ReactElement {
  const { t } = useTranslation();
  const { shareLink, copyLink } = useShare(record);
  const { title } = record;
  return (
    <>
      <IconButton
        label={t('sharing.copyLink', { title })}
        icon={Link}
        color={color}
        onPress={copyLink}
      />
      <IconButton
        label={t('sharing.shareRecord', { title })}
        icon={Share}
        color={color}
        onPress={shareLink}
      />
    </>
  );
}
