import ChartColumn from 'lucide-react-native/icons/chart-column';
import Eye from 'lucide-react-native/icons/eye';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Pencil from 'lucide-react-native/icons/pencil';
import Split from 'lucide-react-native/icons/split';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CampaignTotal } from '../../components/campaigns/CampaignTotal';
import { LiveBadge } from '../../components/campaigns/LiveBadge';
import { recordIcons } from '../../components/organizer/recordKinds';
import { RowGroup } from '../../components/ui/Card';
import { Header } from '../../components/ui/Header';
import { IconButton } from '../../components/ui/IconButton';
import { ListRow } from '../../components/ui/ListRow';
import { getShownData, QueryView } from '../../components/ui/QueryView';
import { Screen } from '../../components/ui/Screen';
import { ScrollBody } from '../../components/ui/ScrollBody';
import { SectionTitle } from '../../components/ui/SectionTitle';
import { Skeleton } from '../../components/ui/Skeleton';
import { useCampaign } from '../../hooks/campaigns/useCampaigns';
import type { ScreenProps } from '../../navigation/stack';

const SECTIONS = [
  {
    title: 'manageCampaign.setUp',
    links: [
      { screen: 'ImportBuildings', icon: FileSpreadsheet, label: 'manageCampaign.import' },
      { screen: 'SplitTeams', icon: Split, label: 'manageCampaign.split' },
      { screen: 'AssignBuildings', icon: ListChecks, label: 'assignBuildings.title' },
    ],
  },
  {
    title: 'manageCampaign.run',
    links: [
      { screen: 'Results', icon: ChartColumn, label: 'results.title' },
      { screen: 'Volunteers', icon: recordIcons.volunteer, label: 'records.volunteer.list' },
      { screen: 'CampaignRecounts', icon: TriangleAlert, label: 'lead.recountsTitle' },
      { screen: 'Announce', icon: Megaphone, label: 'announce.title' },
    ],
  },
  {
    title: 'manageCampaign.records',
    links: [
      { screen: 'TeamList', icon: recordIcons.team, label: 'records.team.list' },
      { screen: 'BuildingList', icon: recordIcons.building, label: 'records.building.list' },
      { screen: 'StreetList', icon: recordIcons.street, label: 'records.street.list' },
      { screen: 'MaterialList', icon: recordIcons.material, label: 'records.material.list' },
    ],
  },
] as const;

export function ManageCampaignScreen({
  navigation,
  route,
}: ScreenProps<'ManageCampaign'>): ReactElement {
  const { campaignId } = route.params;
  const { t } = useTranslation();
  const query = useCampaign(campaignId);
  const shownCampaign = getShownData(query);
  return (
    <Screen
      header={
        <Header title={shownCampaign?.name ?? t('manageCampaign.title')}>
          {shownCampaign && <LiveBadge status={shownCampaign.status} />}
          <IconButton
            label={t('manageCampaign.view')}
            icon={Eye}
            onPress={() => navigation.navigate('CampaignDetail', { campaignId })}
          />
        </Header>
      }
      savedAt={query.dataUpdatedAt}
    >
      <QueryView query={query} skeleton={<Skeleton blockHeights={[58, 50, 150, 200]} />}>
        {campaign => (
          <ScrollBody>
            <CampaignTotal campaign={campaign} />
            <RowGroup>
              <ListRow
                icon={Pencil}
                title={t('manageCampaign.details')}
                onPress={() => navigation.navigate('CampaignForm', { id: campaignId })}
              />
            </RowGroup>
            {SECTIONS.map(({ title, links }) => (
              <Fragment key={title}>
                <SectionTitle title={t(title)} />
                <RowGroup>
                  {links.map(({ screen, icon, label }) => (
                    <ListRow
                      key={screen}
                      icon={icon}
                      title={t(label)}
                      onPress={() => navigation.navigate(screen, { campaignId })}
                    />
                  ))}
                </RowGroup>
              </Fragment>
            ))}
          </ScrollBody>
        )}
      </QueryView>
    </Screen>
  );
}
