import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check-big';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { recordIcons } from '../../components/organizer/recordKinds';
import { RecordListScreen } from '../../components/organizer/RecordListScreen';
import { ButtonRow } from '../../components/ui/ButtonRow';
import { ListRow } from '../../components/ui/ListRow';
import { useStreets } from '../../hooks/campaigns/useStreets';
import { useBuildingDirectory } from '../../hooks/organizer/useBuildingDirectory';
import { useTeamChoices } from '../../hooks/organizer/useTeamChoices';
import { useChoiceSheet } from '../../hooks/useChoiceSheet';
import { useServerCommand } from '../../hooks/useServerCommand';
import type { ScreenProps } from '../../navigation/stack';
import { assignBuildings } from '../../services/api/assignments';

export function AssignBuildingsScreen({
  navigation,
  route,
}: ScreenProps<'AssignBuildings'>): ReactElement {
  const { campaignId } = route.params;
  const { t } = useTranslation();
  const askChoice = useChoiceSheet();
  const { source, allBuildings, describeBuilding } = useBuildingDirectory(campaignId);
  const streets = useStreets(campaignId).data ?? [];
  const teamChoices = useTeamChoices(campaignId);
  const { runCommand, isPending } = useServerCommand();
  const [selectedIds, setSelectedIds] = useState(new Set<string>());
  const clearSelection = (): void => setSelectedIds(new Set());

  function toggleBuilding(buildingId: string): void {
    const nextIds = new Set(selectedIds);
    if (!nextIds.delete(buildingId)) {
      nextIds.add(buildingId);
    }
    setSelectedIds(nextIds);
  }

  async function selectStreet(): Promise<void> {
    const streetId = await askChoice(
      t('assignBuildings.selectStreet'),
      streets.map(street => ({ value: street.id, label: street.name })),
    );
    const streetBuildings = allBuildings.filter(building => building.streetId === streetId);
    setSelectedIds(new Set([...selectedIds, ...streetBuildings.map(building => building.id)]));
  }

  async function assignSelection(): Promise<void> {
    const teamId = await askChoice<string | null>(t('assignBuildings.chooseTeam'), [
      ...teamChoices,
      { value: null, label: t('records.building.noTeam') },
    ]);
    if (teamId !== undefined) {
      runCommand({
        sendRequest: http =>
          assignBuildings(http, campaignId, { teamId, buildingIds: [...selectedIds] }),
        onSuccess: clearSelection,
      });
    }
  }

  return (
    <RecordListScreen
      kind="building"
      title={t('assignBuildings.title')}
      source={source}
      filters={
        <ButtonRow
          buttons={[
            {
              label: t('assignBuildings.selectStreet'),
              variant: 'tinted',
              size: 'compact',
              isDisabled: streets.length === 0,
              onPress: selectStreet,
            },
            {
              label: t('assignBuildings.clear'),
              variant: 'tinted',
              size: 'compact',
              isDisabled: selectedIds.size === 0,
              onPress: clearSelection,
            },
          ]}
        />
      }
      action={{
        label: t('assignBuildings.assign', { count: selectedIds.size }),
        icon: recordIcons.team,
        isDisabled: selectedIds.size === 0,
        isLoading: isPending,
        onPress: assignSelection,
      }}
      emptyAction={{
        label: t('manageCampaign.import'),
        onPress: () => navigation.navigate('ImportBuildings', { campaignId }),
      }}
      renderRow={building => (
        <ListRow
          icon={selectedIds.has(building.id) ? SquareCheck : Square}
          title={building.address}
          subtitle={describeBuilding(building)}
          isSelected={selectedIds.has(building.id)}
          hasChevron={false}
          onPress={() => toggleBuilding(building.id)}
        />
      )}
    />
  );
}
