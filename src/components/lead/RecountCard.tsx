import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../constants/theme';
import { useAccount } from '../../contexts/AccountContext';
import { useRemoveLog } from '../../hooks/lead/useRemoveLog';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useServerCommand } from '../../hooks/useServerCommand';
import { resubmitDoorLog } from '../../services/api/corrections';
import type { DoorLog } from '../../services/api/doorLogs';
import { describeAuthor, getStateChip } from '../doorLogs/logText';
import { Avatar } from '../ui/Avatar';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { Card } from '../ui/Card';
import { Chip } from '../ui/Chip';
import { Row } from '../ui/Layout';
import { ListRow } from '../ui/ListRow';
import { StatsStrip } from '../ui/StatsStrip';
import { Text } from '../ui/Text';

export function RecountCard({ log }: { log: DoorLog }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { userId } = useAccount();
  const dateFormat = useDateFormat();
  const removeLog = useRemoveLog(log);
  const { runCommand, isPending } = useServerCommand();
  const neededDoorCount = log.buildingDoorsKnocked + log.knocked;
  const excessDoors = Math.max(0, neededDoorCount - log.buildingDoorCount);
  const details = [
    t('lead.loggedBy', {
      author: describeAuthor(log, userId),
      doors: t('doorLogs.doors', { count: log.knocked }),
    }),
    log.rejectionReason === 'campaign_closed' && t('doorLogs.reasons.campaign_closed'),
  ];

  function acceptLog(): void {
    runCommand({
      sendRequest: http =>
        resubmitDoorLog(http, log.id, { doorCount: excessDoors > 0 ? neededDoorCount : null }),
      successMessage: t('lead.accepted'),
    });
  }

  return (
    <Card style={styles.card}>
      <Row spread wrap>
        <Chip {...getStateChip(log)} />
        <Text variant="meta" color="textMuted">
          {dateFormat.formatNearDateTime(log.loggedAt)}
        </Text>
      </Row>
      <ListRow
        leading={<Avatar id={log.userId ?? ''} name={log.authorName ?? ''} />}
        title={log.address}
        subtitle={details.filter(Boolean).join(' · ')}
      />
      <StatsStrip
        stats={[
          { value: log.buildingDoorCount, label: t('lead.inBuilding') },
          { value: log.buildingDoorsKnocked, label: t('lead.knocked') },
          { value: excessDoors, label: t('lead.tooMany') },
        ]}
      />
      <Button
        label={
          excessDoors > 0 ? t('lead.raiseAndAccept', { count: neededDoorCount }) : t('lead.accept')
        }
        isLoading={isPending}
        onPress={acceptLog}
      />
      <ButtonRow
        buttons={[
          {
            label: t('lead.correct'),
            icon: Pencil,
            variant: 'outlined',
            onPress: () => navigation.navigate('CorrectLog', { log }),
          },
          { label: t('lead.remove'), icon: Trash2, variant: 'destructive', onPress: removeLog },
        ]}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
});
