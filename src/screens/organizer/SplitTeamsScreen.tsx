import Building2 from 'lucide-react-native/icons/building-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SplitDone } from '../../components/splits/SplitDone';
import { SplitForm } from '../../components/splits/SplitForm';
import { EmptyState } from '../../components/ui/EmptyState';
import { Header } from '../../components/ui/Header';
import { QueryView } from '../../components/ui/QueryView';
import { Screen } from '../../components/ui/Screen';
import { Skeleton } from '../../components/ui/Skeleton';
import { useCampaign } from '../../hooks/campaigns/useCampaigns';
import { useJobProgress } from '../../hooks/planning/useJobProgress';
import { useSplit } from '../../hooks/planning/useSplit';
import { useTeams } from '../../hooks/teams/useTeams';
import type { ScreenProps } from '../../navigation/stack';
import type { Campaign } from '../../services/api/campaigns';

export function SplitTeamsScreen({ navigation, route }: ScreenProps<'SplitTeams'>): ReactElement {
  const { campaignId } = route.params;
  const { t } = useTranslation();
  const campaignQuery = useCampaign(campaignId);
  const teamsQuery = useTeams(campaignId);
  const progress = useJobProgress();
  const split = useSplit(campaignId, progress);
  const skeleton = <Skeleton blockHeights={[330]} rowCount={4} />;

  function renderStep(campaign: Campaign): ReactElement {
    if (split.data) {
      return (
        <SplitDone
          campaign={campaign}
          teamCount={split.data.teams.length}
          onClose={navigation.goBack}
        />
      );
    }
    if (campaign.doorTotal === 0) {
      return (
        <EmptyState
          icon={Building2}
          title={t('teams.noBuildingsTitle')}
          message={t('splits.noBuildingsMessage')}
          action={{
            label: t('manageCampaign.import'),
            onPress: () => navigation.replace('ImportBuildings', { campaignId }),
          }}
        />
      );
    }
    return (
      <QueryView query={teamsQuery} skeleton={skeleton}>
        {teams => (
          <SplitForm
            campaign={campaign}
            existingTeamCount={teams.length}
            progress={progress}
            isSubmitting={split.isPending}
            onSubmit={split.mutate}
          />
        )}
      </QueryView>
    );
  }

  return (
    <Screen header={<Header title={t('manageCampaign.split')} />}>
      <QueryView query={campaignQuery} skeleton={skeleton}>
        {renderStep}
      </QueryView>
    </Screen>
  );
}
