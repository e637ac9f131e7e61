import { avatarColors } from '../constants/theme';

export function getPaletteColor(index: number): string {
  return avatarColors[index % avatarColors.length] ?? avatarColors[0];
}

export function getColorForId(id: string): string {
  return getPaletteColor(Array.from(id).reduce((sum, letter) => sum + letter.charCodeAt(0), 0));
}
