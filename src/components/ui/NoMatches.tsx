import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from './EmptyState';

export function NoMatches(): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      isAnnounced
      icon={SearchX}
      title={t('common.noMatches')}
      message={t('common.noMatchesMessage')}
    />
  );
}
