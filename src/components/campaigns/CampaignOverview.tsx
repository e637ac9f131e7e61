import { useNavigation } from '@react-navigation/native';
import Signpost from 'lucide-react-native/icons/signpost';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStreets } from '../../hooks/campaigns/useStreets';
import { useTeams } from '../../hooks/teams/useTeams';
import { useIsKeyboardOpen } from '../../hooks/useIsKeyboardOpen';
import type { Campaign } from '../../services/api/campaigns';
import type { Street } from '../../services/api/streets';
import type { Team } from '../../services/api/teams';
import { matchesSearch } from '../../utils/text';
import { NoTeams } from '../teams/NoTeams';
import { TeamRow } from '../teams/TeamRow';
import { RowGroupItem } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';
import { Column } from '../ui/Layout';
import { List } from '../ui/List';
import { NoMatches } from '../ui/NoMatches';
import { QueryView } from '../ui/QueryView';
import { SearchField } from '../ui/SearchField';
import { Segments } from '../ui/Segments';
import { Skeleton } from '../ui/Skeleton';
import { CampaignMapPreview } from './CampaignMapPreview';
import { CampaignTotal } from './CampaignTotal';
import { StatusLegend } from './StatusLegend';
import { StreetRow } from './StreetRow';

/** The map and the total, above the campaign's streets or teams. */
export function CampaignOverview({ campaign }: { campaign: Campaign }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [segment, setSegment] = useState<'streets' | 'teams'>('streets');
  const [search, setSearch] = useState('');
  const queries = { streets: useStreets(campaign.id), teams: useTeams(campaign.id) };
  const isSearching = segment === 'streets' && search !== '';
  const isKeyboardOpen = useIsKeyboardOpen();
  const hasGeometry = campaign.areaPolygon !== null || campaign.doorTotal > 0;
  // During a search the map is hidden, so that the field and the matches fit above the keyboard.
  const showsMap = hasGeometry && !isSearching && !isKeyboardOpen;
  const nonEmptyStreets = queries.streets.data?.filter(street => street.doorTotal > 0);
  const allItems: (Street | Team)[] =
    (segment === 'teams' ? queries.teams.data : nonEmptyStreets) ?? [];
  const items = isSearching ? allItems.filter(item => matchesSearch(item.name, search)) : allItems;

  function renderEmptyState(): ReactElement {
    if (segment === 'teams') {
      return <NoTeams />;
    }
    return isSearching ? (
      <NoMatches />
    ) : (
      <EmptyState
        icon={Signpost}
        title={t('campaigns.noStreetsTitle')}
        message={t('campaigns.noStreetsMessage')}
      />
    );
  }

  return (
    <List
      data={items}
      keyExtractor={item => item.id}
      getItemType={() => segment}
      renderItem={({ item, index }) =>
        'capacity' in item ? (
          <RowGroupItem index={index} itemCount={items.length}>
            <TeamRow
              campaign={campaign}
              team={item}
              onOpen={teamId => navigation.navigate('Team', { teamId })}
            />
          </RowGroupItem>
        ) : (
          <StreetRow street={item} />
        )
      }
      ListHeaderComponent={
        <Column gap="md">
          {showsMap && (
            <Column gap="md">
              <CampaignMapPreview campaignId={campaign.id} areaPolygon={campaign.areaPolygon} />
              <StatusLegend />
            </Column>
          )}
          <CampaignTotal campaign={campaign} />
          <Segments
            value={segment}
            onChange={setSegment}
            options={[
              { value: 'streets', label: t('campaigns.streets') },
              { value: 'teams', label: t('campaigns.teams') },
            ]}
          />
          {segment === 'streets' && allItems.length > 0 && (
            <SearchField label={t('campaigns.searchStreets')} value={search} onChange={setSearch} />
          )}
        </Column>
      }
      ListEmptyComponent={
        <QueryView<unknown> query={queries[segment]} skeleton={<Skeleton rowCount={4} isInset />}>
          {renderEmptyState}
        </QueryView>
      }
    />
  );
}
