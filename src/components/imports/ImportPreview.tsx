import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { radii } from '../../constants/theme';
import { useTheme } from '../../contexts/ThemeContext';
import { useSpokenMessage } from '../../hooks/useSpokenMessage';
import type { ImportResult } from '../../services/api/planning';
import { getBounds, getPolygonCorners } from '../../utils/geo';
import { BuildingsMap } from '../map/BuildingsMap';
import { NoticeRow } from '../ui/NoticeRow';
import { StatsStrip } from '../ui/StatsStrip';
import { RowReport } from './RowReport';

export const ImportPreview = memo(({ preview }: { preview: ImportResult }): ReactElement => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const corners = getPolygonCorners(preview.areaPolygon);
  const mark = { address: t('buildings.title'), status: 'todo' } as const;
  const notices = [
    { key: 'distantMerged', tone: 'warning', count: preview.distantMergedRowCount },
    { key: 'unreadSheets', tone: 'warning', count: preview.unreadSheetNames.length },
    { key: 'assumed', tone: 'neutral', count: preview.assumedDoorCount },
    { key: 'existing', tone: 'neutral', count: preview.buildingCount - preview.newBuildingCount },
    { key: 'updated', tone: 'neutral', count: preview.updatedBuildingCount },
  ] as const;
  useSpokenMessage(t('imports.found', { count: preview.buildingCount }));

  return (
    <>
      <StatsStrip
        stats={[
          { value: preview.buildingCount, label: t('teams.buildings') },
          { value: preview.streetCount, label: t('campaigns.streets') },
          { value: preview.doorCount, label: t('imports.fields.doors') },
        ]}
      />
      {preview.buildingCount > 0 && (
        <BuildingsMap
          buildings={preview.positions.map(([lng, lat]) => ({ ...mark, lat, lng }))}
          bounds={getBounds(corners)}
          polygons={[{ id: 'area', points: corners, color: colors.primary }]}
          isInteractive={false}
          style={styles.map}
        />
      )}
      {preview.unconfirmedTownName !== null && (
        <NoticeRow
          tone="warning"
          icon={TriangleAlert}
          message={t('imports.unconfirmedTown', { name: preview.unconfirmedTownName })}
        />
      )}
      <RowReport preview={preview} />
      {preview.guessedSpelling !== null && (
        <NoticeRow
          tone="warning"
          icon={TriangleAlert}
          message={t('imports.guessedSpelling', { name: preview.guessedSpelling })}
        />
      )}
      {notices
        .filter(({ count }) => count > 0)
        .map(({ key, tone, count }) => (
          <NoticeRow
            key={key}
            tone={tone}
            icon={tone === 'warning' ? TriangleAlert : Info}
            message={t(`imports.${key}`, { count, names: preview.unreadSheetNames.join(', ') })}
          />
        ))}
    </>
  );
});

const styles = StyleSheet.create({
  map: { height: 190, borderRadius: radii.card },
});
