import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { LiveBadge } from '../components/campaigns/LiveBadge';
import { ResultsReport } from '../components/results/ResultsReport';
import { Header } from '../components/ui/Header';
import { QueryView } from '../components/ui/QueryView';
import { Screen } from '../components/ui/Screen';
import { Skeleton } from '../components/ui/Skeleton';
import { spacing } from '../constants/theme';
import { useCampaign } from '../hooks/campaigns/useCampaigns';
import { useResults } from '../hooks/planning/useResults';
import type { ScreenProps } from '../navigation/stack';

export function ResultsScreen({ route }: ScreenProps<'Results'>): ReactElement {
  const { campaignId, teamId } = route.params;
  const { t } = useTranslation();
  const campaignQuery = useCampaign(campaignId);
  const resultsQuery = useResults(campaignId, teamId);
  const team = resultsQuery.data?.teams.find(({ id }) => id === teamId);
  const skeleton = <Skeleton blockHeights={[58, 200, 110]} rowCount={3} />;
  return (
    <Screen
      header={
        <Header title={team ? t('results.teamTitle', { name: team.name }) : t('results.title')}>
          <View style={styles.badge}>
            {campaignQuery.data && <LiveBadge status={campaignQuery.data.status} />}
          </View>
        </Header>
      }
      savedAt={resultsQuery.dataUpdatedAt}
    >
      <QueryView query={campaignQuery} skeleton={skeleton}>
        {campaign => (
          <QueryView query={resultsQuery} skeleton={skeleton}>
            {results => <ResultsReport campaign={campaign} results={results} team={team} />}
          </QueryView>
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  badge: { paddingRight: spacing.md },
});
