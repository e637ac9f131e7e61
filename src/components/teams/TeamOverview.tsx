import Building2 from 'lucide-react-native/icons/building-2';
import Users from 'lucide-react-native/icons/users';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useTeamBuildings } from '../../hooks/buildings/useBuildings';
import { useLiveCampaign } from '../../hooks/campaigns/useLiveCampaign';
import { useStreets } from '../../hooks/campaigns/useStreets';
import { usePendingDoors } from '../../hooks/doorLogs/useOutboxState';
import { useTeamMembers } from '../../hooks/teams/useTeams';
import { useWalkSection } from '../../hooks/teams/useWalkSection';
import type { Building } from '../../services/api/buildings';
import type { Team, TeamMember } from '../../services/api/teams';
import { sortByAddress } from '../../utils/addressOrder';
import { BuildingRow } from '../buildings/BuildingRow';
import { RowGroupItem } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';
import { Column } from '../ui/Layout';
import { List } from '../ui/List';
import { QueryView } from '../ui/QueryView';
import { Segments } from '../ui/Segments';
import { Skeleton } from '../ui/Skeleton';
import { LeadLinks } from './LeadLinks';
import { MeetingCard } from './MeetingCard';
import { MemberRow } from './MemberRow';
import { TeamStats } from './TeamStats';
import { WalkOptions } from './WalkOptions';

/** The meeting point and the totals, above the team's buildings or members. */
export function TeamOverview({ team }: { team: Team }): ReactElement {
  const { t } = useTranslation();
  const [segment, setSegment] = useState<'buildings' | 'members'>('buildings');
  const [isAddressOrder, setIsAddressOrder] = useState(false);
  const streets = useStreets(team.campaignId).data;
  const queries = { buildings: useTeamBuildings(team.id), members: useTeamMembers(team.id) };
  const pendingDoors = usePendingDoors();
  useLiveCampaign(team.campaignId);
  const walk = useWalkSection(team.id).buildings;
  const itemsBySegment = {
    buildings: isAddressOrder ? sortByAddress(walk, streets ?? []) : walk,
    members: queries.members.data ?? [],
  };
  const items: (Building | TeamMember)[] = itemsBySegment[segment];
  const emptyStates = {
    buildings: {
      icon: Building2,
      title: t('teams.noBuildingsTitle'),
      message: t('teams.noBuildingsMessage'),
    },
    members: {
      icon: Users,
      title: t('teams.noMembersTitle'),
      message: t('teams.noMembersMessage'),
    },
  };

  return (
    <List
      data={items}
      keyExtractor={item => ('userId' in item ? item.userId : item.id)}
      getItemType={() => segment}
      renderItem={({ item, index }) => (
        <RowGroupItem index={index} itemCount={items.length}>
          {'userId' in item ? (
            <MemberRow member={item} />
          ) : (
            <BuildingRow building={item} pendingCount={pendingDoors.get(item.id)} />
          )}
        </RowGroupItem>
      )}
      ListHeaderComponent={
        <Column gap="md">
          <MeetingCard team={team} />
          {queries.buildings.data && <TeamStats team={team} buildings={queries.buildings.data} />}
          <LeadLinks team={team} />
          <Segments
            value={segment}
            onChange={setSegment}
            options={[
              { value: 'buildings', label: t('teams.buildings') },
              { value: 'members', label: t('teams.members') },
            ]}
          />
          {segment === 'buildings' && walk.length > 0 && (
            <WalkOptions
              teamId={team.id}
              isAddressOrder={isAddressOrder}
              onAddressOrderChange={setIsAddressOrder}
            />
          )}
        </Column>
      }
      ListEmptyComponent={
        <QueryView<unknown> query={queries[segment]} skeleton={<Skeleton rowCount={5} isInset />}>
          {() => <EmptyState {...emptyStates[segment]} />}
        </QueryView>
      }
    />
  );
}
