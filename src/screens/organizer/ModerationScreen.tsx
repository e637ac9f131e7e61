import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ReportCard } from '../../components/organizer/ReportCard';
import { EmptyState } from '../../components/ui/EmptyState';
import { Header } from '../../components/ui/Header';
import { CardGap } from '../../components/ui/List';
import { PagedList } from '../../components/ui/PagedList';
import { QueryView } from '../../components/ui/QueryView';
import { Screen } from '../../components/ui/Screen';
import { Skeleton } from '../../components/ui/Skeleton';
import { useReportedComments } from '../../hooks/organizer/useReportedComments';

export function ModerationScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useReportedComments();
  return (
    <Screen header={<Header title={t('moderation.title')} />} savedAt={query.dataUpdatedAt}>
      <QueryView query={query} skeleton={<Skeleton blockHeights={[220, 220]} />}>
        {comments => (
          <PagedList
            query={query}
            data={comments}
            keyExtractor={comment => comment.id}
            renderItem={({ item }) => <ReportCard key={item.id} comment={item} />}
            ItemSeparatorComponent={CardGap}
            ListEmptyComponent={
              <EmptyState
                icon={ShieldCheck}
                title={t('moderation.emptyTitle')}
                message={t('moderation.emptyMessage')}
              />
            }
          />
        )}
      </QueryView>
    </Screen>
  );
}
