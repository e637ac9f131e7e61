import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { SplitTeam } from '../../services/api/planning';
import { TeamAvatar } from '../ui/Avatar';
import { Column } from '../ui/Layout';
import { ListRow } from '../ui/ListRow';
import { Text } from '../ui/Text';

/** `number` is the label of the territory on the map. */
export function TerritoryRow({ team, number }: { team: SplitTeam; number: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <ListRow
      leading={<TeamAvatar id={number} name={number} size={36} />}
      title={team.name}
      subtitle={t('splits.meetsAt', { place: team.meetPlace })}
      trailing={
        <Column>
          <Text variant="label" align="right">
            {t('doorLogs.doors', { count: team.doorCount })}
          </Text>
          <Text variant="meta" color="textMuted" align="right">
            {t('splits.buildings', { count: team.buildingCount })}
          </Text>
        </Column>
      }
    />
  );
}
