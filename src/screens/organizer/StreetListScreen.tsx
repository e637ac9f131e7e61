import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RecordListScreen } from '../../components/organizer/RecordListScreen';
import { ListRow } from '../../components/ui/ListRow';
import { useStreets } from '../../hooks/campaigns/useStreets';
import { useLocalSearch } from '../../hooks/organizer/useLocalSearch';
import type { ScreenProps } from '../../navigation/stack';

export function StreetListScreen({ navigation, route }: ScreenProps<'StreetList'>): ReactElement {
  const { t } = useTranslation();
  return (
    <RecordListScreen
      kind="street"
      source={useLocalSearch(useStreets(route.params.campaignId), 'name')}
      renderRow={({ id, name, doorsKnocked, doorTotal }) => (
        <ListRow
          title={name}
          subtitle={t('buildings.doors', { knocked: doorsKnocked, count: doorTotal })}
          onPress={() => navigation.navigate('RenameStreet', { streetId: id, name })}
        />
      )}
    />
  );
}
