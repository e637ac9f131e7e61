import * as L from 'leaflet';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { createPortal } from 'react-dom';
import type { MapMarker } from '../../src/device/componentProps';

export function LeafletMarker({ map, marker }: { map: L.Map; marker: MapMarker }): ReactElement {
  const [element] = useState(() => document.createElement('div'));
  const { point, size, label } = marker;
  const draggable = Boolean(marker.onDragEnd);
  const handlePress = useEffectEvent(() => marker.onPress?.());
  const handleDragEnd = useEffectEvent(({ lat, lng }: L.LatLng) =>
    marker.onDragEnd?.({ lat, lng }),
  );

  useEffect(() => {
    const icon = L.divIcon({ html: element, className: '', iconSize: [size, size] });
    const layer = L.marker([point.lat, point.lng], {
      icon,
      draggable,
      title: label,
      keyboard: false,
    });
    layer
      .on('click', () => handlePress())
      .on('dragend', () => handleDragEnd(layer.getLatLng()))
      .addTo(map);
    return () => {
      layer.remove();
    };
  }, [map, element, point.lat, point.lng, size, label, draggable]);

  return createPortal(marker.view, element);
}
