import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PetitionDetail } from '../components/actions/PetitionDetail';
import { ShareButtons } from '../components/sharing/ShareButtons';
import { Header } from '../components/ui/Header';
import { getShownData, QueryView } from '../components/ui/QueryView';
import { Screen } from '../components/ui/Screen';
import { Skeleton } from '../components/ui/Skeleton';
import { usePetition } from '../hooks/actions/usePetitions';
import type { ScreenProps } from '../navigation/stack';

export function PetitionDetailScreen({ route }: ScreenProps<'PetitionDetail'>): ReactElement {
  const { t } = useTranslation();
  const query = usePetition(route.params.petitionId);
  const shownPetition = getShownData(query);
  const header = (
    <Header title={t('petitions.detailTitle')}>
      {shownPetition && (
        <ShareButtons kind="petitions" id={shownPetition.id} title={shownPetition.title} />
      )}
    </Header>
  );
  return (
    <Screen header={header} savedAt={query.dataUpdatedAt}>
      <QueryView query={query} skeleton={<Skeleton blockHeights={[24, 68, 110, 220]} />}>
        {petition => <PetitionDetail key={petition.id} petition={petition} />}
      </QueryView>
    </Screen>
  );
}
