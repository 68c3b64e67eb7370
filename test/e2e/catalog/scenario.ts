import type { Page } from '@playwright/test';

import type { PreviewOptions } from '../../../dev/previewOptions';
import type { PreviewFixtures } from '../support/fixtures';

interface ScenarioContext extends Pick<PreviewFixtures, 'updateOptions'> {
  page: Page;
  /** Marks distinct markup, which gets screenshots and an accessibility scan. */
  captureScreen: (name: string) => Promise<void>;
  /** Marks another state of markup that is scanned elsewhere. It gets screenshots only. */
  captureState: (name: string) => Promise<void>;
}

/** The steps through several screens in one page load. */
export interface Scenario {
  name: string;
  options?: PreviewOptions;
  run(context: ScenarioContext): Promise<void>;
}
