import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Building } from '../../services/api/buildings';
import type { Team } from '../../services/api/teams';
import { StatsStrip } from '../ui/StatsStrip';

interface Props {
  team: Team;
  buildings: Building[];
}

export function TeamStats({ team, buildings }: Props): ReactElement {
  const { t } = useTranslation();
  const doorTotal = buildings.reduce((sum, building) => sum + building.doorCount, 0);
  const doorsKnocked = buildings.reduce((sum, building) => sum + building.doorsKnocked, 0);
  const doneCount = buildings.filter(building => building.status === 'done').length;
  return (
    <StatsStrip
      stats={[
        { value: doorsKnocked, label: t('campaigns.ofDoors', { count: doorTotal }) },
        { value: doneCount, label: t('teams.ofBuildings', { count: buildings.length }) },
        { value: team.memberCount, label: t('teams.ofMembers', { count: team.capacity }) },
      ]}
    />
  );
}
