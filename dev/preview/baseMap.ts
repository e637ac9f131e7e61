import axios from 'axios';
import * as L from 'leaflet';
import type { ColorScheme } from '../../src/constants/theme';

const COLORS = {
  light: { road: '#FFFFFF', park: '#CDEBD3' },
  dark: { road: '#2F3952', park: '#17352A' },
};

type BaseMap = Record<'streets' | 'avenues' | 'parks', L.LatLngTuple[][]>;

const baseMapRequest = axios.get<BaseMap>('/control/base-map');

/** Draws the seed's street grid, in place of tiles. */
export function createBaseLayer(scheme: ColorScheme, zoom: number): L.LayerGroup {
  const layer = L.layerGroup();
  const { road, park } = COLORS[scheme];
  const options = { pane: 'tilePane', interactive: false };
  const weight = Math.max(1, 2 ** (zoom - 13.5));
  baseMapRequest.then(({ data }) => {
    L.polyline(data.streets, { ...options, color: road, weight }).addTo(layer);
    L.polyline(data.avenues, { ...options, color: road, weight: weight * 2 }).addTo(layer);
    for (const outline of data.parks) {
      L.polygon(outline, { ...options, stroke: false, fillColor: park, fillOpacity: 1 }).addTo(
        layer,
      );
    }
  });
  return layer;
}
