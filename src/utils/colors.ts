import { avatarColors } from '../constants/theme';

type Palette = readonly [string, ...string[]];

export function getPaletteColor(index: number, palette: Palette = avatarColors): string {
  return palette[index % palette.length] ?? palette[0];
}

export function getColorForId(id: string): string {
  return getPaletteColor(Array.from(id).reduce((sum, letter) => sum + letter.charCodeAt(0), 0));
}
