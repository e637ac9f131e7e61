export const MIN_TEXT_CONTRAST = 4.5;
export const MIN_GRAPHIC_CONTRAST = 3;

/** `color` is `#RRGGBB` or `rgb(R, G, B)`. */
function getLuminance(color) {
  const channels = color.startsWith('#')
    ? color.match(/\w\w/g).map(digits => parseInt(digits, 16))
    : color.match(/\d+/g).map(Number);
  const [red, green, blue] = channels
    .map(channel => channel / 255)
    .map(value => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** The WCAG 2 contrast ratio, from 1 to 21. */
export function getContrastRatio(foreground, background) {
  const luminances = [getLuminance(foreground), getLuminance(background)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}
