import type { DeviceServices } from '../device/DeviceServices';
import type { Point } from './geo';

/** The destination is the coordinates, because a search for the name could find another place. */
export function buildDirectionsUrl(
  platform: DeviceServices['platform'],
  { lat, lng }: Point,
  placeName: string,
): string {
  if (platform === 'ios') {
    return `https://maps.apple.com/?daddr=${lat},${lng}`;
  }
  // Parentheses delimit the label, and Google Maps fails to parse them even when encoded.
  const label = encodeURIComponent(placeName.replace(/[()]/g, ''));
  return `geo:${lat},${lng}?q=${lat},${lng}(${label})`;
}
