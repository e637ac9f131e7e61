import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RecordListScreen } from '../../components/organizer/RecordListScreen';
import { ListRow } from '../../components/ui/ListRow';
import { StatusMark } from '../../components/ui/StatusMark';
import { useBuildingDirectory } from '../../hooks/organizer/useBuildingDirectory';
import type { ScreenProps } from '../../navigation/stack';

export function BuildingListScreen({
  navigation,
  route,
}: ScreenProps<'BuildingList'>): ReactElement {
  const { campaignId } = route.params;
  const { t } = useTranslation();
  const { source, describeBuilding } = useBuildingDirectory(campaignId);
  return (
    <RecordListScreen
      kind="building"
      source={source}
      action={{
        label: t('records.building.new'),
        onPress: () => navigation.navigate('BuildingForm', { campaignId }),
      }}
      emptyAction={{
        label: t('manageCampaign.import'),
        onPress: () => navigation.navigate('ImportBuildings', { campaignId }),
      }}
      renderRow={building => (
        <ListRow
          leading={<StatusMark status={building.status} />}
          title={building.address}
          subtitle={describeBuilding(building)}
          extraLabel={t(`buildings.status.${building.status}`)}
          onPress={() => navigation.navigate('BuildingForm', { campaignId, id: building.id })}
        />
      )}
    />
  );
}
