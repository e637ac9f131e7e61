import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Building } from '../../services/api/buildings';
import { formatNumber } from '../../utils/text';
import { Chip } from '../ui/Chip';
import { Column, Row } from '../ui/Layout';
import { NoticeRow } from '../ui/NoticeRow';
import { ProgressBar } from '../ui/ProgressBar';
import { Text } from '../ui/Text';
import { accessIcons } from './accessIcons';

const statusTones = { todo: 'neutral', started: 'warning', done: 'success' } as const;

interface Props {
  building: Building;
  pendingCount: number;
}

export function BuildingSummary({ building, pendingCount }: Props): ReactElement {
  const { t } = useTranslation();
  const { doorsKnocked, doorCount, status, accessStatus } = building;
  return (
    <Column gap="sm">
      <Row spread wrap>
        <Text variant="meta" color="textMuted">
          <Text variant="section">{formatNumber(doorsKnocked)}</Text>{' '}
          {t('buildings.ofDoorsKnocked', { count: doorCount })}
        </Text>
        {pendingCount > 0 ? (
          <Chip label={t('buildings.pending', { count: pendingCount })} tone="warning" />
        ) : (
          <Chip label={t(`buildings.status.${status}`)} tone={statusTones[status]} />
        )}
      </Row>
      <ProgressBar value={doorsKnocked} pendingValue={pendingCount} total={doorCount} />
      {accessStatus && (
        <NoticeRow
          tone="neutral"
          icon={accessIcons[accessStatus]}
          message={t('buildings.accessNotice', { access: t(`buildings.access.${accessStatus}`) })}
        />
      )}
    </Column>
  );
}
