import {
  getContrastRatio,
  MIN_GRAPHIC_CONTRAST,
  MIN_TEXT_CONTRAST,
} from '../../e2e/support/contrast';
import { buttonColors } from '../../src/components/ui/Button';
import { avatarColors, themes, tones } from '../../src/constants/theme';

const SURFACES = ['background', 'surface', 'surfaceMuted'];

function combineColors(foregrounds, backgrounds) {
  return foregrounds.flatMap(foreground =>
    backgrounds.map(background => ({ foreground, background })),
  );
}

const TEXT_PAIRS = [
  ...combineColors(['text', 'textMuted', 'primary', 'success', 'warning', 'danger'], SURFACES),
  ...combineColors(['onBlue', 'lime'], ['blue', 'blueTrack']),
  ...new Set([...Object.values(tones), ...Object.values(buttonColors)]),
  { foreground: 'text', background: 'surfaceRaised' },
  { foreground: 'onLime', background: 'lime' },
].filter(pair => pair.background !== 'transparent');

const GRAPHIC_PAIRS = combineColors(
  ['inputBorder', 'statusTodo', 'statusStarted', 'statusDone'],
  SURFACES,
);

it('computes the contrast ratio of a known pair', () => {
  expect(getContrastRatio('#767676', 'rgb(255, 255, 255)')).toBeCloseTo(4.54);
});

describe.each(Object.values(themes))('the $scheme theme', ({ colors }) => {
  it.each(TEXT_PAIRS)('meets AA for $foreground text on $background', pair => {
    const ratio = getContrastRatio(colors[pair.foreground], colors[pair.background]);
    expect(ratio).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  it.each(GRAPHIC_PAIRS)('meets AA for a $foreground graphic on $background', pair => {
    const ratio = getContrastRatio(colors[pair.foreground], colors[pair.background]);
    expect(ratio).toBeGreaterThanOrEqual(MIN_GRAPHIC_CONTRAST);
  });

  it.each(avatarColors)('meets AA for an initial on the avatar colour %s', background => {
    expect(getContrastRatio(colors.onBlue, background)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });
});
