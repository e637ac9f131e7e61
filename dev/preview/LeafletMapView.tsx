import * as L from 'leaflet';
import {
  type ReactElement,
  useCallback,
  useEffect,
  useEffectEvent,
  useMemo,
  useState,
} from 'react';
import type { MapViewProps } from '../../src/device/componentProps';
import type { Bounds } from '../../src/utils/geo';
import { createBaseLayer } from './baseMap';
import { LeafletMarker } from './LeafletMarker';

function fitBounds(map: L.Map | null, { north, south, east, west }: Bounds): void {
  map?.fitBounds(L.latLngBounds([south, west], [north, east]), { animate: false });
}

function useLayer(map: L.Map | null, layer: L.Layer): void {
  useEffect(() => {
    map?.addLayer(layer);
    return () => {
      layer.remove();
    };
  }, [map, layer]);
}

export function LeafletMapView(props: MapViewProps): ReactElement {
  const { scheme, focusBounds, markers, polygons, polylines } = props;
  const { north, south, east, west } = props.bounds;
  const [map, setMap] = useState<L.Map | null>(null);
  const [zoom, setZoom] = useState(0);
  const [width, setWidth] = useState(0);

  const attachMap = useCallback((element: HTMLDivElement) => {
    const newMap = L.map(element, {
      zoomControl: false,
      attributionControl: false,
      zoomSnap: 0,
      trackResize: false,
      maxZoom: 20,
    });
    // A map on a screen that is not yet visible has no size, and cannot fit bounds.
    const observer = new ResizeObserver(() => {
      if (element.clientWidth > 0) {
        setMap(newMap.invalidateSize({ animate: false }));
        setWidth(element.clientWidth);
      }
    });
    observer.observe(element);
    return () => {
      observer.disconnect();
      newMap.remove();
    };
  }, []);

  const handleClick = useEffectEvent(({ lat, lng }: L.LatLng) => props.onPress?.({ lat, lng }));
  const handleMoveEnd = useEffectEvent((movedMap: L.Map) => {
    const bounds = movedMap.getBounds();
    setZoom(movedMap.getZoom());
    props.onVisibleBoundsChange?.({
      north: bounds.getNorth(),
      south: bounds.getSouth(),
      east: bounds.getEast(),
      west: bounds.getWest(),
    });
  });

  useEffect(() => {
    map?.on('click', event => handleClick(event.latlng)).on('moveend', () => handleMoveEnd(map));
  }, [map]);
  useEffect(
    () => fitBounds(map, { north, south, east, west }),
    [map, width, north, south, east, west],
  );
  useEffect(() => {
    if (focusBounds) {
      fitBounds(map, focusBounds);
    }
  }, [map, focusBounds]);

  const baseLayer = useMemo(() => createBaseLayer(scheme, zoom), [scheme, zoom]);
  const shapeLayer = useMemo(() => {
    const style = { weight: 2, fillOpacity: 0.12, interactive: false };
    return L.layerGroup([
      ...(polygons ?? []).map(({ points, color }) => L.polygon(points, { ...style, color })),
      ...(polylines ?? []).map(({ points, color }) => L.polyline(points, { ...style, color })),
    ]);
  }, [polygons, polylines]);
  useLayer(map, baseLayer);
  useLayer(map, shapeLayer);

  return (
    <div ref={attachMap} className="fill">
      {map && markers?.map(marker => <LeafletMarker key={marker.id} map={map} marker={marker} />)}
    </div>
  );
}
