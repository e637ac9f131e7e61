import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { SwitchRow } from '../ui/SwitchRow';
import { WalkSectionPicker } from './WalkSectionPicker';

interface Props {
  teamId: string;
  isAddressOrder: boolean;
  onAddressOrderChange: (isAddressOrder: boolean) => void;
}

export function WalkOptions({ teamId, isAddressOrder, onAddressOrderChange }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <RowGroup>
      <WalkSectionPicker teamId={teamId} />
      <ListRow title={t('walk.map')} onPress={() => navigation.navigate('WalkMap', { teamId })} />
      <SwitchRow
        title={t('walk.addressOrder')}
        value={isAddressOrder}
        onChange={onAddressOrderChange}
      />
    </RowGroup>
  );
}
