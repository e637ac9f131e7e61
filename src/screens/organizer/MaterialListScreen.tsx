import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MaterialRow } from '../../components/materials/MaterialRow';
import { RecordListScreen } from '../../components/organizer/RecordListScreen';
import { useMaterials } from '../../hooks/materials/useMaterials';
import { useLocalSearch } from '../../hooks/organizer/useLocalSearch';
import type { ScreenProps } from '../../navigation/stack';

export function MaterialListScreen({
  navigation,
  route,
}: ScreenProps<'MaterialList'>): ReactElement {
  const { campaignId } = route.params;
  const { t } = useTranslation();
  return (
    <RecordListScreen
      kind="material"
      source={useLocalSearch(useMaterials(campaignId), 'title')}
      action={{
        label: t('records.material.new'),
        onPress: () => navigation.navigate('MaterialForm', { campaignId }),
      }}
      renderRow={material => (
        <MaterialRow
          material={material}
          onPress={() => navigation.navigate('MaterialForm', { campaignId, id: material.id })}
        />
      )}
    />
  );
}
