import { useNavigation } from '@react-navigation/native';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useLogDoors } from '../../hooks/doorLogs/useLogDoors';
import { useBuildingHistory } from '../../hooks/doorLogs/useLogHistory';
import { usePendingDoors } from '../../hooks/doorLogs/useOutboxState';
import { useIsWalkFinished, useNextBuilding } from '../../hooks/teams/useNextBuilding';
import { useUnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard';
import type { Building } from '../../services/api/buildings';
import type { DoorCounts } from '../../services/api/doorLogs';
import { hasDoorsLeft } from '../../utils/nextBuilding';
import { BuildingSummary } from '../buildings/BuildingSummary';
import { Button } from '../ui/Button';
import { Confetti } from '../ui/Confetti';
import { FieldError } from '../ui/Field';
import { NoticeRow } from '../ui/NoticeRow';
import { StickyBar } from '../ui/Screen';
import { ScrollBody } from '../ui/ScrollBody';
import { BuildingHistory } from './BuildingHistory';
import { DoorCountsInput } from './DoorCountsInput';
import { LogSavedCard } from './LogSavedCard';

const INITIAL_COUNTS: DoorCounts = { knocked: 1, answered: 0, notHome: 0, refused: 0 };

interface Props {
  building: Building;
  onNext: (building: Building) => void;
}

export function DoorLogForm({ building, onNext }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [counts, setCounts] = useState(INITIAL_COUNTS);
  const logDoors = useLogDoors(building);
  const savedLog = useBuildingHistory(building.id).find(log => log.id === logDoors.data);
  // Each submission gets a new log id, so a second tap before the next render would count twice.
  const isSubmitted = useRef(false);
  const pendingDoors = usePendingDoors();
  const nextBuilding = useNextBuilding(building.teamId ?? undefined, building.id);
  const pendingCount = pendingDoors.get(building.id) ?? 0;
  const remainingDoors = Math.max(0, building.doorCount - building.doorsKnocked - pendingCount);
  const isTeamFinished = useIsWalkFinished(building.teamId ?? undefined);
  const isCovered = !hasDoorsLeft(building, pendingDoors);
  const hasEdits = JSON.stringify(counts) !== JSON.stringify(INITIAL_COUNTS);
  useUnsavedChangesGuard(hasEdits && !logDoors.isSuccess);

  function submitLog(): void {
    if (!isSubmitted.current) {
      isSubmitted.current = true;
      Keyboard.dismiss();
      logDoors.mutate(counts, { onError: () => (isSubmitted.current = false) });
    }
  }

  function resetForm(): void {
    isSubmitted.current = false;
    setCounts(INITIAL_COUNTS);
    logDoors.reset();
  }

  function handleUndo(logId: string): void {
    if (logId === logDoors.data) {
      resetForm();
    }
  }

  const nextButton = nextBuilding
    ? {
        label: t('teams.next', { address: nextBuilding.address }),
        trailingIcon: ArrowRight,
        onPress: () => onNext(nextBuilding),
      }
    : { label: t('doorLogs.finish'), onPress: navigation.goBack };

  return (
    <>
      <ScrollBody>
        <BuildingSummary building={building} pendingCount={pendingCount} />
        {logDoors.isSuccess ? (
          <LogSavedCard
            knocked={counts.knocked}
            isRejected={savedLog?.syncState === 'rejected'}
            onLogMore={resetForm}
          />
        ) : (
          <>
            {isCovered && <Button variant="tinted" {...nextButton} />}
            <DoorCountsInput
              counts={counts}
              outcomesPrompt={t('doorLogs.outcomesPrompt')}
              onChange={setCounts}
            />
            {nextBuilding && !isCovered && !hasEdits && (
              <Button
                variant="link"
                size="compact"
                label={t('doorLogs.skip', { address: nextBuilding.address })}
                trailingIcon={ArrowRight}
                onPress={() => onNext(nextBuilding)}
              />
            )}
          </>
        )}
        <BuildingHistory buildingId={building.id} onUndo={handleUndo} />
      </ScrollBody>
      {logDoors.isSuccess ? (
        <StickyBar>
          <Button {...nextButton} />
        </StickyBar>
      ) : (
        <StickyBar>
          {counts.knocked > remainingDoors && !logDoors.isPending && (
            <NoticeRow
              isAnnounced
              tone="warning"
              icon={TriangleAlert}
              message={t('doorLogs.overcount', { count: remainingDoors })}
            />
          )}
          <FieldError message={logDoors.isError ? t('doorLogs.saveFailed') : undefined} />
          <Button
            label={t('doorLogs.log', { count: counts.knocked })}
            isLoading={logDoors.isPending}
            onPress={submitLog}
          />
        </StickyBar>
      )}
      {logDoors.isSuccess && isTeamFinished && <Confetti />}
    </>
  );
}
