import Trash2 from 'lucide-react-native/icons/trash-2';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DoorCountsInput } from '../components/doorLogs/DoorCountsInput';
import { describeAuthor } from '../components/doorLogs/logText';
import { Avatar } from '../components/ui/Avatar';
import { Button } from '../components/ui/Button';
import { RowGroup } from '../components/ui/Card';
import { Header } from '../components/ui/Header';
import { IconButton } from '../components/ui/IconButton';
import { ListRow } from '../components/ui/ListRow';
import { NoticeRow } from '../components/ui/NoticeRow';
import { Screen, StickyBar } from '../components/ui/Screen';
import { ScrollBody } from '../components/ui/ScrollBody';
import { useAccount } from '../contexts/AccountContext';
import { useRemoveLog } from '../hooks/lead/useRemoveLog';
import { useServerCommand } from '../hooks/useServerCommand';
import { useUnsavedChangesGuard } from '../hooks/useUnsavedChangesGuard';
import type { ScreenProps } from '../navigation/stack';
import { correctDoorLog } from '../services/api/corrections';
import type { DoorCounts } from '../services/api/doorLogs';

export function CorrectLogScreen({ navigation, route }: ScreenProps<'CorrectLog'>): ReactElement {
  const { log } = route.params;
  const { knocked, answered, notHome, refused } = log;
  const { t } = useTranslation();
  const { userId } = useAccount();
  const [editedCounts, setEditedCounts] = useState<DoorCounts | null>(null);
  const leaveScreen = useUnsavedChangesGuard(editedCounts !== null);
  const closeScreen = (): void => leaveScreen(navigation.goBack);
  const removeLog = useRemoveLog(log, closeScreen);
  const { runCommand, isPending } = useServerCommand();
  const counts = editedCounts ?? { knocked, answered, notHome, refused };
  const otherLogsDoors = log.buildingDoorsKnocked - (log.syncState === 'synced' ? knocked : 0);
  const availableDoors = log.buildingDoorCount - otherLogsDoors;

  function saveCorrection(): void {
    runCommand({
      sendRequest: http => correctDoorLog(http, log.id, counts),
      successMessage: t('lead.corrected'),
      onSuccess: closeScreen,
    });
  }

  return (
    <Screen
      header={
        <Header title={t('lead.correctTitle')}>
          <IconButton label={t('lead.remove')} icon={Trash2} color="danger" onPress={removeLog} />
        </Header>
      }
    >
      <ScrollBody>
        <RowGroup>
          <ListRow
            leading={<Avatar id={log.userId ?? ''} name={log.authorName ?? ''} />}
            title={log.address}
            subtitle={t('lead.loggedBy', {
              author: describeAuthor(log, userId),
              doors: t('doorLogs.doors', { count: knocked }),
            })}
          />
        </RowGroup>
        <DoorCountsInput
          counts={counts}
          outcomesPrompt={t('lead.outcomesPrompt')}
          onChange={setEditedCounts}
        />
      </ScrollBody>
      <StickyBar>
        {counts.knocked > availableDoors && (
          <NoticeRow
            isAnnounced
            tone="warning"
            icon={TriangleAlert}
            message={t('lead.maxDoors', { count: availableDoors })}
          />
        )}
        <Button label={t('lead.saveCorrection')} isLoading={isPending} onPress={saveCorrection} />
      </StickyBar>
    </Screen>
  );
}
