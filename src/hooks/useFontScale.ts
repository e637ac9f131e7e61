import { useWindowDimensions } from 'react-native';
import { MAX_FONT_SCALE } from '../constants/theme';

/** The factor by which the system's text size enlarges the app's text. */
export function useFontScale(): number {
  return Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
}
