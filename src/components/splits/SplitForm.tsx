import dayjs from 'dayjs';
import Info from 'lucide-react-native/icons/info';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useOverlays } from '../../contexts/RuntimeContext';
import type { JobProgress } from '../../hooks/planning/useJobProgress';
import { useSplitPreview } from '../../hooks/planning/useSplit';
import type { Campaign } from '../../services/api/campaigns';
import { countDaysFromToday } from '../../utils/DateFormat';
import { Button } from '../ui/Button';
import { RowGroupItem } from '../ui/Card';
import { FailureNotice } from '../ui/FailureNotice';
import { Column } from '../ui/Layout';
import { List } from '../ui/List';
import { NoticeRow } from '../ui/NoticeRow';
import { ProgressBar } from '../ui/ProgressBar';
import { StickyBar } from '../ui/Screen';
import { Skeleton } from '../ui/Skeleton';
import { Text } from '../ui/Text';
import { MAX_TEAM_COUNT, SplitOptions, type SplitValues } from './SplitOptions';
import { TerritoryMap } from './TerritoryMap';
import { TerritoryRow } from './TerritoryRow';

const DEFAULT_CAPACITY = 12;
/** About two shifts. */
const DOORS_PER_VOLUNTEER = 75;
const DEFAULT_MEETING_HOUR = 10;

interface Props {
  campaign: Campaign;
  existingTeamCount: number;
  progress: JobProgress;
  isSubmitting: boolean;
  onSubmit: (values: SplitValues) => void;
}

function suggestValues(campaign: Campaign, existingTeamCount: number): SplitValues {
  const neededTeamCount = Math.ceil(campaign.doorTotal / DOORS_PER_VOLUNTEER / DEFAULT_CAPACITY);
  const meetingDay = dayjs().add(Math.max(1, countDaysFromToday(campaign.startsOn)), 'day');
  return {
    teamCount: existingTeamCount || Math.min(neededTeamCount, MAX_TEAM_COUNT),
    capacity: DEFAULT_CAPACITY,
    meetAt: meetingDay.hour(DEFAULT_MEETING_HOUR).startOf('hour').toISOString(),
  };
}

export function SplitForm({
  campaign,
  existingTeamCount,
  progress,
  isSubmitting,
  onSubmit,
}: Props): ReactElement {
  const { t } = useTranslation();
  const overlays = useOverlays();
  const [values, setValues] = useState(() => suggestValues(campaign, existingTeamCount));
  const preview = useSplitPreview(campaign.id, values, progress);
  const teams = preview.data?.teams ?? [];
  const hasTeams = existingTeamCount > 0;
  const submitLabel = t(hasTeams ? 'splits.share' : 'splits.create', { count: values.teamCount });

  function confirmNewTerritories(): Promise<boolean> {
    const removedNames = preview.data?.removedTeamNames ?? [];
    return overlays.askConfirmation({
      title: t('splits.confirmTitle'),
      message: t('splits.confirmMessage', {
        count: removedNames.length,
        name: removedNames[0] ?? '',
      }),
      confirmLabel: t('splits.confirm'),
      isDestructive: removedNames.length > 0,
    });
  }

  async function submitSplit(): Promise<void> {
    if (!hasTeams || (await confirmNewTerritories())) {
      onSubmit(values);
    }
  }

  return (
    <>
      <List
        data={teams}
        keyExtractor={team => team.id ?? team.name}
        refreshControl={undefined}
        renderItem={({ item, index }) => (
          <RowGroupItem index={index} itemCount={teams.length}>
            <TerritoryRow team={item} number={String(index + 1)} />
          </RowGroupItem>
        )}
        ListHeaderComponent={
          <Column gap="sm">
            {preview.isPending && <Skeleton blockHeights={[330]} isInset />}
            {preview.data && <TerritoryMap teams={teams} />}
            {preview.error && <FailureNotice error={preview.error} onRetry={preview.refetch} />}
            <SplitOptions
              values={values}
              remainingDoors={preview.data?.doorCount ?? campaign.doorTotal - campaign.doorsKnocked}
              existingTeamCount={existingTeamCount}
              onChange={setValues}
            />
            {hasTeams && <NoticeRow tone="neutral" icon={Info} message={t('splits.keepsTeams')} />}
          </Column>
        }
      />
      <StickyBar>
        {(preview.isFetching || isSubmitting) && (
          <Column gap="xs" aria-busy>
            <Text variant="meta" color="textMuted">
              {t('splits.computing', { percent: Math.floor(progress.share * 100) })}
            </Text>
            <ProgressBar value={progress.share} total={1} />
          </Column>
        )}
        <Button
          label={submitLabel}
          isDisabled={preview.isFetching || !preview.isSuccess}
          isLoading={isSubmitting}
          onPress={submitSplit}
        />
      </StickyBar>
    </>
  );
}
