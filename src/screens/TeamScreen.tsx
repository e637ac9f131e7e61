import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MemberAvatars } from '../components/teams/MemberAvatars';
import { NextBuildingBar } from '../components/teams/NextBuildingBar';
import { TeamMenuButton } from '../components/teams/TeamMenuButton';
import { TeamOverview } from '../components/teams/TeamOverview';
import { Header } from '../components/ui/Header';
import { getShownData, QueryView } from '../components/ui/QueryView';
import { Screen } from '../components/ui/Screen';
import { Skeleton } from '../components/ui/Skeleton';
import { useTeam } from '../hooks/teams/useTeams';
import type { ScreenProps } from '../navigation/stack';

export function TeamScreen({ route }: ScreenProps<'Team'>): ReactElement {
  const { t } = useTranslation();
  const query = useTeam(route.params.teamId);
  const shownTeam = getShownData(query);
  return (
    <Screen
      header={
        <Header title={shownTeam?.name ?? t('teams.title')}>
          {shownTeam && <MemberAvatars teamId={shownTeam.id} />}
          {shownTeam && <TeamMenuButton team={shownTeam} />}
        </Header>
      }
      offlineDetail={t('doorLogs.offlineDetail')}
    >
      <QueryView query={query} skeleton={<Skeleton blockHeights={[190, 68, 46]} rowCount={5} />}>
        {team => (
          <>
            <TeamOverview team={team} />
            <NextBuildingBar team={team} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
