import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Building } from '../../services/api/buildings';
import { DoorProgress } from '../campaigns/DoorProgress';
import { Chip } from '../ui/Chip';
import { Column } from '../ui/Layout';
import { NoticeRow } from '../ui/NoticeRow';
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
      <DoorProgress
        knocked={doorsKnocked}
        total={doorCount}
        pendingCount={pendingCount}
        trailing={
          pendingCount > 0 ? (
            <Chip label={t('buildings.pending', { count: pendingCount })} tone="warning" />
          ) : (
            <Chip label={t(`buildings.status.${status}`)} tone={statusTones[status]} />
          )
        }
      />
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
