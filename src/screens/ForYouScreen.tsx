import Newspaper from 'lucide-react-native/icons/newspaper';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../components/ui/EmptyState';
import { TabHeader } from '../components/ui/Header';
import { Logo } from '../components/ui/Logo';
import { Screen } from '../components/ui/Screen';

export function ForYouScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen header={<TabHeader title={<Logo />} />}>
      <EmptyState icon={Newspaper} title={t('feed.emptyTitle')} message={t('feed.emptyMessage')} />
    </Screen>
  );
}
