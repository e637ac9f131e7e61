import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import type { Street } from '../../services/api/streets';
import { ProgressRow } from './ProgressRow';

export const StreetRow = memo(({ street }: { street: Street }): ReactElement => {
  const navigation = useNavigation();
  return (
    <ProgressRow
      name={street.name}
      knocked={street.doorsKnocked}
      total={street.doorTotal}
      onPress={() =>
        navigation.navigate('Street', { campaignId: street.campaignId, streetId: street.id })
      }
    />
  );
});
