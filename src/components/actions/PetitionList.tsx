import PenLine from 'lucide-react-native/icons/pen-line';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { PagedQuery } from '../../hooks/usePagedQuery';
import type { Petition } from '../../services/api/petitions';
import { EmptyState } from '../ui/EmptyState';
import { CardGap } from '../ui/List';
import { PagedList } from '../ui/PagedList';
import { QueryView } from '../ui/QueryView';
import { Skeleton } from '../ui/Skeleton';
import { PetitionCard } from './PetitionCard';

interface Props {
  query: PagedQuery<Petition>;
  onShowStreetActions: () => void;
}

export function PetitionList({ query, onShowStreetActions }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <QueryView query={query} skeleton={<Skeleton blockHeights={[130, 130, 130, 130]} />}>
      {petitions => (
        <PagedList
          query={query}
          data={petitions}
          keyExtractor={petition => petition.id}
          renderItem={({ item }) => <PetitionCard petition={item} />}
          ItemSeparatorComponent={CardGap}
          ListEmptyComponent={
            <EmptyState
              icon={PenLine}
              title={t('petitions.emptyTitle')}
              message={t('petitions.emptyMessage')}
              action={{ label: t('petitions.seeStreetActions'), onPress: onShowStreetActions }}
            />
          }
        />
      )}
    </QueryView>
  );
}
