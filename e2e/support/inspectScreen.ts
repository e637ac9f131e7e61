import type { Page } from '@playwright/test';

const CONTROLS = 'button, input, textarea, [role=link], [role=tab], [role=switch], [tabindex="0"]';
/** The DOM has no `accessible` attribute, so each accessible view has one of these. */
const ACCESSIBLE_VIEWS = '[aria-label], [role=alert], [role=group], [role=heading]';
/** The map is one image to a screen reader, and its DOM belongs to the preview. */
const EXCLUDED =
  '[aria-hidden=true], [aria-hidden=true] *, .leaflet-container, .leaflet-container *';

/** Describes each control that a screen reader can reach. */
export function listControls(page: Page) {
  const controls = page.locator(`:is(${CONTROLS}):not(${EXCLUDED})`).filter({ visible: true });
  return controls.evaluateAll(
    (elements, accessibleViews) =>
      elements.map(element => ({
        role: element.role ?? element.type,
        label: element.ariaLabel ?? (element.role === 'link' ? element.innerText : ''),
        textLines: element.innerText.split('\n'),
        state: element.ariaSelected ?? element.ariaChecked,
        size: Math.min(element.offsetWidth, element.offsetHeight),
        isNested: element.parentElement.closest(accessibleViews) !== null,
      })),
    ACCESSIBLE_VIEWS,
  );
}

/** Lists the colour of each text and outline icon, with the nearest opaque colour behind it. */
export function listColorPairs(page: Page) {
  return page.locator('body *').evaluateAll(elements => {
    function getBackground(element) {
      const color = getComputedStyle(element).backgroundColor;
      return color.startsWith('rgba') ? getBackground(element.parentElement) : color;
    }
    const hasText = element => [...element.childNodes].some(node => node instanceof Text);
    return elements
      .filter(element => hasText(element) || element.matches('svg[stroke]'))
      .filter(element => element.checkVisibility())
      .map(element => ({
        text: element.textContent,
        foreground: getComputedStyle(element)[hasText(element) ? 'color' : 'stroke'],
        background: getBackground(element),
      }));
  });
}
