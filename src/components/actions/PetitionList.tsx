import PenLine from 'lucide-react-native/icons/pen-line';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { PagedQuery } from '../../hooks/usePagedQuery';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import type { Petition } from '../../services/api/petitions';
import { EmptyState } from '../ui/EmptyState';
import { CardGap } from '../ui/List';
import { PagedList } from '../ui/PagedList';
import { QueryView } from '../ui/QueryView';
import { ScrollBody } from '../ui/ScrollBody';
import { Skeleton } from '../ui/Skeleton';
import { PetitionCard } from './PetitionCard';

interface Props {
  query: PagedQuery<Petition>;
  onShowStreetActions: () => void;
}

export function PetitionList({ query, onShowStreetActions }: Props): ReactElement {
  const { t } = useTranslation();
  const refreshControl = usePullToRefresh();
  return (
    <QueryView query={query} skeleton={<Skeleton blockHeights={[130, 130, 130, 130]} />}>
      {petitions =>
        petitions.length === 0 ? (
          <ScrollBody refreshControl={refreshControl}>
            <EmptyState
              icon={PenLine}
              title={t('petitions.emptyTitle')}
              message={t('petitions.emptyMessage')}
              action={{ label: t('petitions.seeStreetActions'), onPress: onShowStreetActions }}
            />
          </ScrollBody>
        ) : (
          <PagedList
            query={query}
            data={petitions}
            keyExtractor={petition => petition.id}
            renderItem={({ item }) => <PetitionCard petition={item} />}
            ItemSeparatorComponent={CardGap}
          />
        )
      }
    </QueryView>
  );
}
