import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RecordListScreen } from '../../components/organizer/RecordListScreen';
import { ListRow } from '../../components/ui/ListRow';
import { useRecordSearch } from '../../hooks/organizer/useRecordSearch';
import type { ScreenProps } from '../../navigation/stack';
import type { Schemas } from '../../services/api/types';

export function PetitionListScreen({ navigation }: ScreenProps<'PetitionList'>): ReactElement {
  const { t } = useTranslation();
  return (
    <RecordListScreen
      kind="petition"
      source={useRecordSearch<Schemas['PetitionRead']>('/petitions')}
      action={{
        label: t('records.petition.new'),
        onPress: () => navigation.navigate('PetitionForm', {}),
      }}
      renderRow={petition => (
        <ListRow
          title={petition.title}
          subtitle={t('records.petition.progress', petition)}
          chips={[petition.isClosed && { label: t('campaigns.status.closed'), tone: 'neutral' }]}
          onPress={() => navigation.navigate('PetitionForm', { id: petition.id })}
        />
      )}
    />
  );
}
