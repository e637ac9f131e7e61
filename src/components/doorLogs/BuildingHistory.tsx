import type { ReactElement } from 'react';
import { useBuildingHistory } from '../../hooks/doorLogs/useLogHistory';
import { RowGroup } from '../ui/Card';
import { HistoryRow } from './HistoryRow';

interface Props {
  buildingId: string;
  onUndo?: (logId: string) => void;
}

export function BuildingHistory({ buildingId, onUndo }: Props): ReactElement | null {
  const logs = useBuildingHistory(buildingId);
  return logs.length === 0 ? null : (
    <RowGroup>
      {logs.map(log => (
        <HistoryRow key={log.id} log={log} onUndo={onUndo} />
      ))}
    </RowGroup>
  );
}
