import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { formatNumber } from '../../utils/text';
import { Column, Row } from '../ui/Layout';
import { ProgressBar } from '../ui/ProgressBar';
import { Text } from '../ui/Text';

interface Props {
  knocked: number;
  total: number;
  pendingCount?: number;
  trailing?: ReactNode;
}

/** The doors knocked of a building or a street, at the top of its screen. */
export function DoorProgress({ knocked, total, pendingCount, trailing }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Column gap="sm">
      <Row spread wrap>
        <Text variant="section" style={styles.count}>
          {formatNumber(knocked)}{' '}
          <Text variant="meta" color="textMuted">
            {t('buildings.ofDoorsKnocked', { count: total })}
          </Text>
        </Text>
        {trailing}
      </Row>
      <ProgressBar value={knocked} pendingValue={pendingCount} total={total} />
    </Column>
  );
}

const styles = StyleSheet.create({
  count: { flexShrink: 1 },
});
