import type { ReactElement } from 'react';
import { useBuildingHistory } from '../../hooks/doorLogs/useLogHistory';
import { RowGroup } from '../ui/Card';
import { HistoryRow } from './HistoryRow';

export function BuildingHistory({ buildingId }: { buildingId: string }): ReactElement | null {
  const logs = useBuildingHistory(buildingId);
  return logs.length === 0 ? null : (
    <RowGroup>
      {logs.map(log => (
        <HistoryRow key={log.id} log={log} />
      ))}
    </RowGroup>
  );
}
