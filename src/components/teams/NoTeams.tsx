import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../ui/EmptyState';

export function NoTeams(): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState icon={Users} title={t('teams.emptyTitle')} message={t('teams.emptyMessage')} />
  );
}
