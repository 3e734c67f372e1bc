import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { createI18n } from '@/locales/createI18n';
import type { Language } from '@/logic/ruleset/constants';

import { test } from './test';

const OUTPUT_DIRECTORY = '.output/screenshots';
const ANIMATION_DURATION_MS = 500;

const DEVICES = [
  { language: 'en', width: 390, height: 844, insets: { top: 47, bottom: 24 } },
  { language: 'fr', width: 320, height: 640, insets: { top: 24, bottom: 0 } },
  { language: 'es', width: 820, height: 1180, insets: { top: 24, bottom: 20 } },
  { language: 'es', width: 320, height: 640, insets: { top: 24, bottom: 0 } },
] as const;

interface Scenario {
  page: Page;
  language: Language;
  /** Translates in the device's language, for finding controls. */
  t: TFunction;
  /** Saves the viewport as `<language>-<width>/<name>.png`. */
  capture(name: string): Promise<void>;
}

/** Declares one test per device. Its title ends in, for example, "fr-320", for use with `--grep`. */
export function defineScreenshots(title: string, run: (scenario: Scenario) => Promise<void>): void {
  for (const { language, width, height, insets } of DEVICES) {
    const deviceName = `${language}-${width}`;
    test.describe(() => {
      test.use({ locale: language, viewport: { width, height } });
      test(`${title} ${deviceName}`, async ({ page }) => {
        const session = await page.context().newCDPSession(page);
        await session.send('Emulation.setSafeAreaInsetsOverride', { insets });

        async function capture(name: string): Promise<void> {
          await page.waitForTimeout(ANIMATION_DURATION_MS);
          await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${deviceName}/${name}.png` });
        }

        await run({ page, language, t: createI18n(language).t, capture });
      });
    });
  }
}
