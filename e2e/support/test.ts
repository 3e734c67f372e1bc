import { test as base, expect, type Page } from '@playwright/test';

import type { PreviewOptions } from '@/dev/browser/previewOptions';

import { startPreviewServer } from './previewServer';

export { expect };

/** Playwright's `test`, with the preview served at `baseURL`. An uncaught page error fails it. */
export const test = base.extend<object, { previewOrigin: string }>({
  previewOrigin: [
    async ({ browserName: _browserName }, provide) => {
      const server = await startPreviewServer();
      await provide(server.origin);
      server.close();
    },
    { scope: 'worker' },
  ],
  baseURL: ({ previewOrigin }, provide) => provide(previewOrigin),
  page: async ({ page }, provide) => {
    const pageErrors: Error[] = [];
    page.on('pageerror', (error) => pageErrors.push(error));
    await provide(page);
    expect(pageErrors).toEqual([]);
  },
});

/** Opens the app at `url`. `options.lists` and `options.sql` are not applied again on a reload. */
export async function openApp(
  page: Page,
  url: string,
  options: PreviewOptions = {},
): Promise<void> {
  await page.addInitScript((previewOptions) => {
    const isReload = sessionStorage.getItem('isSeeded') !== null;
    sessionStorage.setItem('isSeeded', 'true');
    window.previewOptions = isReload ? { ...previewOptions, lists: undefined } : previewOptions;
  }, options);
  await page.goto(url);
  await page.getByRole('heading').first().waitFor();
}

/** Restarts the app once its queued writes are stored. */
export async function reloadApp(page: Page): Promise<void> {
  await page.waitForFunction(() => !window.isTransactionOpen);
  await page.reload();
}
