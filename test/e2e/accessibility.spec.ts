import { SCREEN_SCENARIOS } from './catalog';
import { listAxeViolations, listSmallTargets } from './support/accessibility';
import { waitForAnimations } from './support/controls';
import { expect, test } from './support/fixtures';

for (const scenario of SCREEN_SCENARIOS) {
  test(`has no serious axe violation or small touch target: ${scenario.name}`, async ({
    page,
    openApp,
    updateOptions,
  }) => {
    await openApp(scenario.options);
    await scenario.run({
      page,
      updateOptions,
      async captureScreen(name) {
        await waitForAnimations(page);
        expect.soft(await listAxeViolations(page), name).toEqual([]);
        expect.soft(await listSmallTargets(page), name).toEqual([]);
      },
      captureState: () => Promise.resolve(),
    });
  });
}
