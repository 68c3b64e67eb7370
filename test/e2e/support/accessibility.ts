import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

const FAILING_IMPACTS = ['serious', 'critical'];
const MIN_TARGET_SIZE = 44;

const TARGET_SELECTOR = [
  ...['button', 'checkbox', 'link', 'radio', 'slider', 'tab'].map(
    role => `[role="${role}"]`,
  ),
  'button',
  'input',
  'select',
  'textarea',
].join();

// React Navigation's browser markup. It leaves an unfocused tab, or the screen
// below a sheet, focusable inside `aria-hidden`; a phone has no such focus.
const INACTIVE_SCREEN_SELECTOR =
  '[aria-hidden="true"][style^="background-color"]:has(h1)';

// The browser's back link, which stands in for the native header's button.
const BACK_LINK_SELECTOR = 'a[aria-label$="back"]';

/** Returns one line for each element with a serious or critical axe violation. */
export async function listAxeViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    // The default mode opens a page for each scan, to support cross-origin frames.
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    // In a browser, React Navigation copies an empty header title to the document.
    .disableRules('document-title')
    .exclude(INACTIVE_SCREEN_SELECTOR)
    .analyze();
  return violations
    .filter(({ impact }) => FAILING_IMPACTS.includes(impact ?? ''))
    .flatMap(({ id, nodes }) =>
      nodes.map(node => `${id}: ${node.html} ${node.failureSummary}`),
    );
}

/** Returns one line for each control that is narrower or shorter than 44 points. */
export function listSmallTargets(page: Page) {
  return page.locator(TARGET_SELECTOR).evaluateAll(
    (elements, { minSize, ignoredSelector }) =>
      elements
        .filter(element => !element.closest(ignoredSelector))
        .flatMap(element => {
          const { width, height } = element.getBoundingClientRect();
          const size = Math.round(Math.min(width, height));
          const name = element.ariaLabel ?? element.textContent;
          return size > 0 && size < minSize
            ? [`${name}: ${width}x${height}`]
            : [];
        }),
    {
      minSize: MIN_TARGET_SIZE,
      ignoredSelector: `[aria-hidden="true"], ${BACK_LINK_SELECTOR}`,
    },
  );
}
