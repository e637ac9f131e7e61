import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Building } from '../../services/api/buildings';
import type { ChipProps } from '../ui/Chip';
import { ListRow } from '../ui/ListRow';
import { StatusMark } from '../ui/StatusMark';
import { accessIcons } from './accessIcons';

interface Props {
  building: Building;
  pendingCount: number | undefined;
}

export const BuildingRow = memo(({ building, pendingCount }: Props): ReactElement => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: buildingId, campaignId, teamId, status, accessStatus } = building;
  const chips: ChipProps[] = [];
  if (pendingCount) {
    chips.push({ label: t('buildings.pending', { count: pendingCount }), tone: 'warning' });
  }
  if (accessStatus) {
    chips.push({
      label: t(`buildings.access.${accessStatus}`),
      tone: 'neutral',
      icon: accessIcons[accessStatus],
    });
  }
  return (
    <ListRow
      leading={<StatusMark status={status} />}
      title={building.address}
      subtitle={t('buildings.doors', { knocked: building.doorsKnocked, count: building.doorCount })}
      extraLabel={t(`buildings.status.${status}`)}
      chips={chips}
      onPress={() => navigation.navigate('BuildingLog', { campaignId, teamId, buildingId })}
    />
  );
});
