import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../constants/theme';
import type { BuildingStatus } from '../../services/api/buildings';
import { formatNumber } from '../../utils/text';
import { Column, Row } from '../ui/Layout';
import { ProgressBar } from '../ui/ProgressBar';
import { StatusMark } from '../ui/StatusMark';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface Props {
  name: string;
  knocked: number;
  total: number;
  onPress: () => void;
}

function getStatus(knocked: number, total: number): BuildingStatus {
  if (knocked === 0) {
    return 'todo';
  }
  return knocked < total ? 'started' : 'done';
}

/** The doors knocked of a street or a team. */
export function ProgressRow({ name, knocked, total, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  const status = getStatus(knocked, total);
  return (
    <Touchable label={t('campaigns.progressLabel', { name, knocked, total })} onPress={onPress}>
      <Row gap="md" style={styles.row}>
        <StatusMark status={status} />
        <Column fill gap="xs">
          <Row spread wrap>
            <Text variant="row" style={styles.name}>
              {name}
            </Text>
            <Text variant="meta" color="textMuted">
              <Text variant="label">{formatNumber(knocked)}</Text> / {formatNumber(total)}
            </Text>
          </Row>
          <ProgressBar
            key={name}
            value={knocked}
            total={total}
            color={status === 'done' ? 'statusDone' : 'primary'}
          />
        </Column>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.sm },
  name: { flexShrink: 1 },
});
