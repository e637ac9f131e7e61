import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement, type ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { useTheme } from '../../contexts/ThemeContext';
import { useCampaignBuildings, useFirstBuildingPage } from '../../hooks/buildings/useBuildings';
import type { Campaign } from '../../services/api/campaigns';
import { getBounds, getPolygonCorners } from '../../utils/geo';
import { BuildingsMap } from '../map/BuildingsMap';
import { MapLoadNotice } from '../map/MapLoadNotice';

interface Props extends Pick<Campaign, 'areaPolygon'> {
  campaignId: string;
  isInteractive: boolean;
  style: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export const CampaignMap = memo(
  ({ campaignId, areaPolygon, children, ...frameProps }: Props): ReactElement | null => {
    const navigation = useNavigation();
    const { colors } = useTheme();
    const query = useCampaignBuildings(campaignId);
    const firstPage = useFirstBuildingPage(campaignId);
    const buildings = query.data ?? firstPage ?? [];
    const corners = getPolygonCorners(areaPolygon);
    const framedPoints = areaPolygon ? corners : buildings;
    if (framedPoints.length === 0) {
      return null;
    }
    return (
      <BuildingsMap
        buildings={buildings}
        bounds={getBounds(framedPoints)}
        polygons={areaPolygon ? [{ id: 'area', points: corners, color: colors.primary }] : []}
        onBuildingPress={({ id, teamId }) =>
          navigation.navigate('BuildingLog', { campaignId, teamId, buildingId: id })
        }
        {...frameProps}
      >
        {children}
        {!query.data && <MapLoadNotice hasFailed={query.isError} onRetry={query.refetch} />}
      </BuildingsMap>
    );
  },
);
