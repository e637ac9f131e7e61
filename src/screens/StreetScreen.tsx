import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BuildingRow } from '../components/buildings/BuildingRow';
import { DoorProgress } from '../components/campaigns/DoorProgress';
import { RowGroupItem } from '../components/ui/Card';
import { Header } from '../components/ui/Header';
import { List } from '../components/ui/List';
import { GoneState, QueryView } from '../components/ui/QueryView';
import { Screen } from '../components/ui/Screen';
import { Skeleton } from '../components/ui/Skeleton';
import { useBuildingsOfStreet } from '../hooks/buildings/useBuildings';
import { useStreets } from '../hooks/campaigns/useStreets';
import { usePendingDoors } from '../hooks/doorLogs/useOutboxState';
import type { ScreenProps } from '../navigation/stack';
import { sortNaturally } from '../utils/text';

/** The buildings of one street: the text alternative to the map's markers. */
export function StreetScreen({ route }: ScreenProps<'Street'>): ReactElement {
  const { campaignId, streetId } = route.params;
  const { t } = useTranslation();
  const street = useStreets(campaignId).data?.find(({ id }) => id === streetId);
  const query = useBuildingsOfStreet(campaignId, streetId);
  const pendingDoors = usePendingDoors();
  const buildings = sortNaturally(
    query.data?.filter(building => building.streetId === streetId) ?? [],
    building => building.address,
  );

  return (
    <Screen
      header={<Header title={street?.name ?? t('records.building.street')} />}
      savedAt={query.dataUpdatedAt}
    >
      <QueryView query={query} skeleton={<Skeleton blockHeights={[42]} rowCount={10} />}>
        {() => (
          <List
            data={buildings}
            keyExtractor={building => building.id}
            renderItem={({ item, index }) => (
              <RowGroupItem index={index} itemCount={buildings.length}>
                <BuildingRow building={item} pendingCount={pendingDoors.get(item.id)} />
              </RowGroupItem>
            )}
            ListHeaderComponent={
              street && <DoorProgress knocked={street.doorsKnocked} total={street.doorTotal} />
            }
            ListEmptyComponent={<GoneState />}
          />
        )}
      </QueryView>
    </Screen>
  );
}
