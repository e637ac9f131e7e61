import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Marker } from 'react-native-maps';
import type { MapMarker } from '../componentProps';
import { toLatLng, toPoint } from './mapCoordinates';

/** Google Maps anchors a marker at its bottom edge by default. Apple Maps centres it. */
const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

export const NativeMarker = memo(({ marker }: { marker: MapMarker }): ReactElement => {
  const size = { width: marker.size, height: marker.size };
  return (
    <Marker
      accessibilityLabel={marker.label}
      coordinate={toLatLng(marker.point)}
      anchor={CENTER_ANCHOR}
      draggable={Boolean(marker.onDragEnd)}
      stopPropagation
      onPress={marker.onPress}
      onDragEnd={event => marker.onDragEnd?.(toPoint(event.nativeEvent.coordinate))}
    >
      {/* Android redraws the bitmap when this child is replaced, not when its colours change. */}
      <View key={marker.viewKey} collapsable={false} style={size}>
        {marker.view}
      </View>
    </Marker>
  );
});
