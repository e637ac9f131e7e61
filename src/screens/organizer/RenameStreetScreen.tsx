import Merge from 'lucide-react-native/icons/merge';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SingleFieldForm } from '../../components/form/SingleFieldForm';
import { Header } from '../../components/ui/Header';
import { NoticeRow } from '../../components/ui/NoticeRow';
import { Screen } from '../../components/ui/Screen';
import type { ScreenProps } from '../../navigation/stack';
import { renameStreet } from '../../services/api/streets';

export function RenameStreetScreen({ route }: ScreenProps<'RenameStreet'>): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen header={<Header title={t('records.street.edit')} />}>
      <SingleFieldForm
        field={{ label: t('records.building.streetName'), autoCapitalize: 'words' }}
        initialText={route.params.name}
        maxLength={120}
        submitLabel={t('forms.save')}
        sendText={(http, name) => renameStreet(http, route.params.streetId, name)}
      >
        <NoticeRow tone="primary" icon={Merge} message={t('records.street.mergeHint')} />
      </SingleFieldForm>
    </Screen>
  );
}
