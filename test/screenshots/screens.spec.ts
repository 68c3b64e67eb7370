import { SCREEN_SCENARIOS, STATE_SCENARIOS } from '../e2e/catalog';
import { test } from '../e2e/support/fixtures';
import { COLOR_SCHEMES, saveScreenshots } from './saveScreenshots';

// A menu keeps the colors that it opened with, so each scheme has its own run.
for (const colorScheme of COLOR_SCHEMES) {
  test.describe(colorScheme, () => {
    test.use({ colorScheme });

    for (const scenario of [...SCREEN_SCENARIOS, ...STATE_SCENARIOS]) {
      test(scenario.name, async ({ page, openApp, updateOptions }) => {
        const captureScreen = (name: string) =>
          saveScreenshots(page, colorScheme, name);
        await openApp(scenario.options);
        await scenario.run({
          page,
          updateOptions,
          captureScreen,
          captureState: captureScreen,
        });
      });
    }
  });
}
