import { type ReactElement, useEffect, useMemo, useRef } from 'react';
import { StyleSheet } from 'react-native';
import MapView, { Polygon, Polyline } from 'react-native-maps';
import type { MapViewProps } from '../componentProps';
import { toBounds, toLatLng, toPoint, toRegion } from './mapCoordinates';
import { NativeMarker } from './NativeMarker';

const FILL_ALPHA_HEX = '1F';

export function NativeMapView({
  bounds: { north, south, east, west },
  focusBounds,
  scheme,
  isInteractive,
  markers,
  polygons,
  polylines,
  onPress,
  onVisibleBoundsChange,
}: MapViewProps): ReactElement {
  const mapRef = useRef<MapView>(null);
  const region = useMemo(() => toRegion({ north, south, east, west }), [north, south, east, west]);
  const appliedRegion = useRef(region);
  useEffect(() => {
    if (appliedRegion.current !== region) {
      appliedRegion.current = region;
      mapRef.current?.animateToRegion(region);
    }
  }, [region]);
  useEffect(() => {
    if (focusBounds) {
      mapRef.current?.animateToRegion(toRegion(focusBounds));
    }
  }, [focusBounds]);

  return (
    <MapView
      // Google Maps reads the interface style only when the view is created.
      key={scheme}
      ref={mapRef}
      style={StyleSheet.absoluteFill}
      initialRegion={region}
      userInterfaceStyle={scheme}
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      // Otherwise a tap on a shop or a park does not reach onPress on Android.
      poiClickEnabled={false}
      onPress={({ nativeEvent }) => {
        if (nativeEvent.action !== 'marker-press') {
          onPress?.(toPoint(nativeEvent.coordinate));
        }
      }}
      onRegionChangeComplete={visibleRegion => onVisibleBoundsChange?.(toBounds(visibleRegion))}
    >
      {polygons?.map(({ id, points, color }) => (
        <Polygon
          key={id}
          coordinates={points.map(toLatLng)}
          strokeColor={color}
          strokeWidth={2}
          fillColor={color + FILL_ALPHA_HEX}
        />
      ))}
      {polylines?.map(({ id, points, color }) => (
        <Polyline key={id} coordinates={points.map(toLatLng)} strokeColor={color} strokeWidth={2} />
      ))}
      {markers?.map(marker => (
        <NativeMarker key={marker.id} marker={marker} />
      ))}
    </MapView>
  );
}
