import { useNavigation } from '@react-navigation/native';
import Building2 from 'lucide-react-native/icons/building-2';
import FileText from 'lucide-react-native/icons/file-text';
import Users from 'lucide-react-native/icons/users';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useTeamBuildings } from '../../hooks/buildings/useBuildings';
import { useLiveCampaign } from '../../hooks/campaigns/useLiveCampaign';
import { useStreets } from '../../hooks/campaigns/useStreets';
import { usePendingDoors } from '../../hooks/doorLogs/useOutboxState';
import { useMaterials } from '../../hooks/materials/useMaterials';
import { useTeamMembers } from '../../hooks/teams/useTeams';
import { useWalkSection } from '../../hooks/teams/useWalkSection';
import type { Building } from '../../services/api/buildings';
import type { Material } from '../../services/api/materials';
import type { Team, TeamMember } from '../../services/api/teams';
import { sortByAddress } from '../../utils/addressOrder';
import { BuildingRow } from '../buildings/BuildingRow';
import { MaterialRow } from '../materials/MaterialRow';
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

const SEGMENTS = ['buildings', 'members', 'materials'] as const;

type TeamItem = Building | TeamMember | Material;

/** The meeting point and the totals, above the team's buildings, members or materials. */
export function TeamOverview({ team }: { team: Team }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [segment, setSegment] = useState<(typeof SEGMENTS)[number]>('buildings');
  const [isAddressOrder, setIsAddressOrder] = useState(false);
  const streets = useStreets(team.campaignId).data;
  const queries = {
    buildings: useTeamBuildings(team.id),
    members: useTeamMembers(team.id),
    materials: useMaterials(team.campaignId),
  };
  const pendingDoors = usePendingDoors();
  useLiveCampaign(team.campaignId);
  const walk = useWalkSection(team.id).buildings;
  const itemsBySegment = {
    buildings: isAddressOrder ? sortByAddress(walk, streets ?? []) : walk,
    members: queries.members.data ?? [],
    materials: queries.materials.data ?? [],
  };
  const items: TeamItem[] = itemsBySegment[segment];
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
    materials: {
      icon: FileText,
      title: t('materials.emptyTitle'),
      message: t('materials.emptyMessage'),
    },
  };

  function renderRow(item: TeamItem): ReactElement {
    if ('userId' in item) {
      return <MemberRow member={item} />;
    }
    if ('fileUrl' in item) {
      return (
        <MaterialRow
          material={item}
          onPress={() => navigation.navigate('Material', { material: item })}
        />
      );
    }
    return <BuildingRow building={item} pendingCount={pendingDoors.get(item.id)} />;
  }

  return (
    <List
      data={items}
      keyExtractor={item => ('userId' in item ? item.userId : item.id)}
      getItemType={() => segment}
      renderItem={({ item, index }) => (
        <RowGroupItem index={index} itemCount={items.length}>
          {renderRow(item)}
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
            options={SEGMENTS.map(value => ({ value, label: t(`teams.${value}`) }))}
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
