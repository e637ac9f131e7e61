import { useTranslation } from 'react-i18next';
import { useRuntime } from '../contexts/RuntimeContext';
import { buildDirectionsUrl } from '../utils/directions';
import type { Point } from '../utils/geo';

/** Returns a function that opens the system maps app with a destination. */
export function useDirections(): (point: Point, placeName: string) => void {
  const { t } = useTranslation();
  const { device, overlays } = useRuntime();
  return (point, placeName) => {
    device.links
      .openUrl(buildDirectionsUrl(device.platform, point, placeName))
      .catch(() => overlays.showToast(t('common.noMapsApp'), 'danger'));
  };
}
