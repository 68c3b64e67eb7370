import { expect, test as baseTest } from '@playwright/test';

import {
  formatPreviewOptions,
  type PreviewOptions,
} from '../../../dev/previewOptions';

/** A Friday. */
const TODAY = '2027-06-11';

const LOCAL_HOSTNAMES = ['localhost', '127.0.0.1', '[::1]'];
const LAUNCH_TIMEOUT_MS = 60_000;

export interface PreviewFixtures {
  /** Opens the app on `TODAY`, unless `options` has another date, and waits for its first screen. */
  openApp(options?: PreviewOptions): Promise<void>;
  /** Changes options of the open app without a reload. `undefined` clears one. */
  updateOptions(changes: PreviewOptions): Promise<void>;
  consoleGuard: void;
  networkGuard: void;
}

function isRemoteUrl(url: URL) {
  return url.hostname !== '' && !LOCAL_HOSTNAMES.includes(url.hostname);
}

export const test = baseTest.extend<PreviewFixtures>({
  async openApp({ page }, provide) {
    await provide(async options => {
      await page.goto(formatPreviewOptions({ today: TODAY, ...options }));
      await page
        .getByRole('button')
        .first()
        .waitFor({ timeout: LAUNCH_TIMEOUT_MS });
    });
  },

  async updateOptions({ page }, provide) {
    await provide(async changes => {
      const options = Object.fromEntries(new URL(page.url()).searchParams);
      await page.evaluate(
        query => history.replaceState(null, '', query),
        formatPreviewOptions({ ...options, ...changes }),
      );
    });
  },

  consoleGuard: [
    async ({ context }, provide) => {
      const messages: string[] = [];
      context.on('console', message => {
        if (['warning', 'error'].includes(message.type())) {
          messages.push(message.text());
        }
      });
      context.on('weberror', webError => {
        messages.push(String(webError.error().stack));
      });
      await provide();
      expect(messages, 'console warnings and errors').toEqual([]);
    },
    { auto: true },
  ],

  networkGuard: [
    async ({ context }, provide) => {
      const remoteUrls: string[] = [];
      await context.route(isRemoteUrl, route => {
        remoteUrls.push(route.request().url());
        return route.abort();
      });
      // No socket is connected, so Metro cannot reload the page during a test.
      await context.routeWebSocket(/./, socket => {
        if (isRemoteUrl(new URL(socket.url()))) {
          remoteUrls.push(socket.url());
        }
      });
      await provide();
      expect(remoteUrls, 'requests that leave localhost').toEqual([]);
    },
    { auto: true },
  ],
});

export { expect };
