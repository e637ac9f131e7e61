import { StackActions, useNavigation } from '@react-navigation/native';
import Download from 'lucide-react-native/icons/download';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useBuildingsExport } from '../../hooks/exports/useCsvExports';
import type { Campaign } from '../../services/api/campaigns';
import type { Results } from '../../services/api/planning';
import { CampaignTotal } from '../campaigns/CampaignTotal';
import { ProgressRow } from '../campaigns/ProgressRow';
import { ButtonRow } from '../ui/ButtonRow';
import { Column } from '../ui/Layout';
import { List } from '../ui/List';
import { NoticeRow } from '../ui/NoticeRow';
import { StickyBar } from '../ui/Screen';
import { SectionTitle } from '../ui/SectionTitle';
import { DailyDoorsCard } from './DailyDoorsCard';
import { OutcomesCard } from './OutcomesCard';

interface Props {
  campaign: Campaign;
  results: Results;
  /** The one team that `results` covers, if it does not cover the campaign. */
  team: Results['teams'][number] | undefined;
}

export function ResultsReport({ campaign, results, team }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const campaignId = campaign.id;
  const { doorsKnocked, doorTarget, recountCount } = results;
  const buildingsExport = useBuildingsExport(campaignId, (team ?? campaign).name, team?.id);
  const listedTeams = team ? [] : results.teams;

  function openRecounts(): void {
    if (team) {
      navigation.navigate('TeamLogs', { teamId: team.id });
    } else {
      navigation.navigate('CampaignRecounts', { campaignId });
    }
  }

  return (
    <>
      <List
        data={listedTeams}
        keyExtractor={item => item.id}
        renderItem={({ item }) => (
          <ProgressRow
            name={item.name}
            knocked={item.doorsKnocked}
            total={item.doorTotal}
            onPress={() =>
              navigation.dispatch(StackActions.push('Results', { campaignId, teamId: item.id }))
            }
          />
        )}
        ListHeaderComponent={
          <Column gap="md">
            <CampaignTotal campaign={team ? { ...campaign, doorsKnocked, doorTarget } : campaign} />
            <DailyDoorsCard results={results} />
            {doorsKnocked > 0 && <OutcomesCard outcomes={results.outcomes} />}
            {recountCount > 0 && (
              <NoticeRow
                tone="danger"
                icon={TriangleAlert}
                message={t('organizer.recounts', { count: recountCount })}
                onPress={openRecounts}
              />
            )}
            {listedTeams.length > 0 && <SectionTitle title={t('campaigns.teams')} />}
          </Column>
        }
      />
      <StickyBar>
        <ButtonRow
          buttons={[
            {
              label: t('exports.export'),
              icon: Download,
              variant: 'outlined',
              isLoading: buildingsExport.isPending,
              onPress: buildingsExport.saveFile,
            },
            {
              label: t('announce.title'),
              onPress: () => navigation.navigate('Announce', { campaignId, teamId: team?.id }),
            },
          ]}
        />
      </StickyBar>
    </>
  );
}
