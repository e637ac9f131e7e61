import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NextBuildingBar } from '../components/teams/NextBuildingBar';
import { WalkMap } from '../components/teams/WalkMap';
import { Header } from '../components/ui/Header';
import { QueryView } from '../components/ui/QueryView';
import { Screen } from '../components/ui/Screen';
import { Skeleton } from '../components/ui/Skeleton';
import { useTeam } from '../hooks/teams/useTeams';
import { useWalkSection } from '../hooks/teams/useWalkSection';
import type { ScreenProps } from '../navigation/stack';

export function WalkMapScreen({ route }: ScreenProps<'WalkMap'>): ReactElement {
  const { t } = useTranslation();
  const query = useTeam(route.params.teamId);
  const { section } = useWalkSection(route.params.teamId);
  const title = section.count > 1 ? t('walk.section', { ...section }) : t('walk.map');
  return (
    <Screen header={<Header title={title} />} offlineDetail={t('doorLogs.offlineDetail')}>
      <QueryView query={query} skeleton={<Skeleton blockHeights={[520, 48]} />}>
        {team => (
          <>
            <WalkMap team={team} />
            <NextBuildingBar team={team} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
