import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AttentionList } from '../../components/organizer/AttentionList';
import { ManageGrid } from '../../components/organizer/ManageGrid';
import { Header } from '../../components/ui/Header';
import { QueryView } from '../../components/ui/QueryView';
import { Screen } from '../../components/ui/Screen';
import { ScrollBody } from '../../components/ui/ScrollBody';
import { SectionTitle } from '../../components/ui/SectionTitle';
import { Skeleton } from '../../components/ui/Skeleton';
import { useOverview } from '../../hooks/organizer/useOverview';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';

export function OrganizerToolsScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useOverview();
  const refreshControl = usePullToRefresh();
  return (
    <Screen header={<Header title={t('organizer.title')} />} savedAt={query.dataUpdatedAt}>
      <QueryView query={query} skeleton={<Skeleton blockHeights={[200, 126, 126, 126]} />}>
        {overview => (
          <ScrollBody refreshControl={refreshControl}>
            <SectionTitle title={t('organizer.needsAttention')} />
            <AttentionList overview={overview} />
            <SectionTitle title={t('organizer.manage')} />
            <ManageGrid overview={overview} />
          </ScrollBody>
        )}
      </QueryView>
    </Screen>
  );
}
