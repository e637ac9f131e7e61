import { memo, type ReactElement, useEffect, useState } from 'react';
import { Marker } from 'react-native-maps';
import type { MapMarker } from '../componentProps';
import { toLatLng, toPoint } from './mapCoordinates';

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };
const VIEW_TRACKING_DURATION_MS = 500;

export const NativeMarker = memo(({ marker }: { marker: MapMarker }): ReactElement => {
  // Tracking redraws the bitmap on every frame, so it runs only briefly after the view changes.
  const [drawnViewKey, setDrawnViewKey] = useState<string | null>(null);
  useEffect(() => {
    const timer = setTimeout(() => setDrawnViewKey(marker.viewKey), VIEW_TRACKING_DURATION_MS);
    return () => clearTimeout(timer);
  }, [marker.viewKey]);

  return (
    <Marker
      accessibilityLabel={marker.label}
      coordinate={toLatLng(marker.point)}
      anchor={CENTER_ANCHOR}
      tracksViewChanges={drawnViewKey !== marker.viewKey}
      draggable={Boolean(marker.onDragEnd)}
      stopPropagation
      onPress={marker.onPress}
      onDragEnd={event => marker.onDragEnd?.(toPoint(event.nativeEvent.coordinate))}
    >
      {marker.view}
    </Marker>
  );
});
