import Megaphone from 'lucide-react-native/icons/megaphone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../components/ui/EmptyState';
import { TabHeader } from '../components/ui/Header';
import { Screen } from '../components/ui/Screen';

export function ActionsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen header={<TabHeader title={t('tabs.Actions')} />}>
      <EmptyState
        icon={Megaphone}
        title={t('actions.emptyTitle')}
        message={t('actions.emptyMessage')}
      />
    </Screen>
  );
}
