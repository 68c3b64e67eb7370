import { SCREEN_SCENARIOS, STATE_SCENARIOS } from '../e2e/catalog';
import { test } from '../e2e/support/fixtures';
import { saveScreenshots } from './saveScreenshots';

for (const scenario of [...SCREEN_SCENARIOS, ...STATE_SCENARIOS]) {
  test(scenario.name, async ({ page, openApp, updateOptions }) => {
    const captureScreen = (name: string) => saveScreenshots(page, name);
    await openApp(scenario.options);
    await scenario.run({
      page,
      updateOptions,
      captureScreen,
      captureState: captureScreen,
    });
  });
}
