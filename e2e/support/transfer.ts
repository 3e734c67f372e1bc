import type { Page } from '@playwright/test';

import { sampleLists } from '@/dev/sampleLists';
import type { WarbandList } from '@/logic/lists/types';

export function getSampleList(name: string): WarbandList {
  const list = sampleLists.find((sampleList) => sampleList.name === name);
  if (!list) throw new Error(`No sample list is named "${name}"`);
  return list;
}

/** Presses `buttonName` and answers the file picker with a file that contains `content`. */
export async function chooseFile(page: Page, buttonName: string, content: string): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: buttonName }).click();
  const file = { name: 'lists (1).txt', mimeType: 'text/plain', buffer: Buffer.from(content) };
  await (await fileChooser).setFiles(file);
}
