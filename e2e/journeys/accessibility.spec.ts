import { expect } from '@playwright/test';
import { MIN_TOUCH_SIZE } from '../../src/constants/theme';
import { CATALOGUE } from '../support/catalogue';
import { getContrastRatio, MIN_GRAPHIC_CONTRAST, MIN_TEXT_CONTRAST } from '../support/contrast';
import { DEMO_EMAILS, resetServer, test } from '../support/fixtures';
import { listColorPairs, listControls } from '../support/inspectScreen';

/** A single character, such as an avatar's initial, is not a word. */
function splitWords(text) {
  return text.toLowerCase().match(/[\p{L}\p{N}]{2,}/gu) ?? [];
}

function hasTextInLabel({ role, label, textLines }) {
  // The second line of a switch is its accessibility hint.
  const words = splitWords(role === 'switch' ? textLines[0] : textLines.join(' '));
  return words.every(word => splitWords(label).includes(word));
}

const CONTROL_RULES = {
  'has a role and a label': ({ role, label }) => Boolean(role && label),
  'has its visible text in its label': hasTextInLabel,
  'reports its state': ({ role, state }) => !['tab', 'switch'].includes(role) || state !== null,
  'has no accessible parent': ({ isNested }) => !isNested,
  // WCAG exempts a link inside a sentence.
  'has a 44-point target': ({ role, size }) => role === 'link' || size >= MIN_TOUCH_SIZE,
};

function hasLowContrast({ text, foreground, background }) {
  const minContrast = text ? MIN_TEXT_CONTRAST : MIN_GRAPHIC_CONTRAST;
  return getContrastRatio(foreground, background) < minContrast;
}

// The narrowest phone has the smallest targets, and a tall window renders more of each list.
test.use({ viewport: { width: 320, height: 900 } });

test.beforeAll(({ request }) => resetServer(request, { isSeeded: true }));

for (const { name, role, steps } of CATALOGUE) {
  test(`${name} is accessible`, async ({ createPhone }) => {
    const phone = await createPhone();
    await phone.launchApp(DEMO_EMAILS[role]);
    await phone.performSteps(steps);
    await phone.waitUntilLoaded();

    const controls = await listControls(phone.page);
    expect(controls).not.toEqual([]);
    for (const [rule, isSatisfied] of Object.entries(CONTROL_RULES)) {
      const violations = controls.filter(control => !isSatisfied(control));
      expect.soft(violations, `every control ${rule}`).toEqual([]);
    }
    for (const scheme of ['light', 'dark']) {
      await phone.setDeviceState({ scheme });
      const violations = (await listColorPairs(phone.page)).filter(hasLowContrast);
      expect.soft(violations, `every ${scheme} colour pair meets AA`).toEqual([]);
    }
  });
}
