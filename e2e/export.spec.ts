import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';
import { extractText, getDocumentProxy } from 'unpdf';

import { addPageRule } from '@/logic/export/paper';
import { renderHtml } from '@/logic/export/renderHtml';
import type { PaperSize } from '@/logic/export/types';
import type { WarbandList } from '@/logic/lists/types';
import { LANGUAGES, type Language } from '@/logic/ruleset/constants';
import { buildDocument } from '@/testing/exportBuilders';
import { fixtureRulesetData } from '@/testing/fixtureRuleset';
import { buildEntry, buildLargestList, buildList, buildValidList } from '@/testing/listBuilders';

import { expect, openApp, test } from './support/test';

interface PrintOptions {
  paperSize?: PaperSize;
  language?: Language;
  includeRules?: boolean;
}

async function printPdf(page: Page, list: WarbandList, options: PrintOptions): Promise<Uint8Array> {
  const { paperSize = 'a4', language = 'en', includeRules = false } = options;
  const html = renderHtml(buildDocument(list, language), { includeRules });
  await page.setContent(addPageRule(html, paperSize));
  return new Uint8Array(await page.pdf({ preferCSSPageSize: true }));
}

/** Prints the production HTML with Chromium and returns the text of each page on one line. */
async function readPdfPages(
  page: Page,
  list: WarbandList,
  options: PrintOptions = {},
): Promise<string[]> {
  const { text } = await extractText(await printPdf(page, list, options));
  return text.map((pageText) => pageText.replace(/\s+/g, ' '));
}

function countMatches(text: string, pattern: RegExp): number {
  return text.match(pattern)?.length ?? 0;
}

test.describe('PDF', () => {
  test('holds a small list on one page, with every choice and stat line', async ({ page }) => {
    expect(await readPdfPages(page, buildValidList())).toEqual([
      [
        'Raiders Mercenaries 190/200 pts',
        '1× Captain (Warleader) 85 pts Sword · Skill: Duellist M WS BS S T W I A Ld',
        'Captain 4 5 4 4 4 2 5 2 9 Mount: Warhorse 8 3 0 3 3 1 3 1 5',
        '2× Spearman 24 pts Shield, spear · Skill: Drilled M WS BS S T W I A Ld',
        'Spearman 4 3 3 3 3 1 3 1 7',
        '3× Archer 81 pts M WS BS S T W I A Ld Archer 4 3 3 3 3 1 3 1 7',
        '6 models — Edition 1.4 Scan the code to open this list in Musterhorn.',
      ].join(' '),
    ]);
  });

  test('names the spells of an entry', async ({ page }) => {
    const list = buildList({ entries: [buildEntry('wizard', { spellIds: ['ward'] })] });

    expect((await readPdfPages(page, list))[0]).toContain('Spell: Ward');
  });

  for (const [paperSize, expectedWidth] of [
    ['a4', 595],
    ['letter', 612],
  ] as const) {
    test(`is ${expectedWidth} pt wide on ${paperSize}`, async ({ page }) => {
      const pdf = await getDocumentProxy(await printPdf(page, buildValidList(), { paperSize }));

      expect((await pdf.getPage(1)).view[2]).toBeCloseTo(expectedWidth, 0);
    });

    test(`splits no entry of the largest list on ${paperSize}`, async ({ page }) => {
      const pages = await readPdfPages(page, buildLargestList(), { paperSize });

      const wholeEntryPattern = /1× Brute [^×]*? Mount: Warhorse 8 3 0 3 3 1 3 1 5/g;
      expect(pages).toHaveLength(5);
      expect(pages.flatMap((text) => text.match(wholeEntryPattern) ?? [])).toHaveLength(30);
    });

    test(`keeps wound boxes with their entry on ${paperSize}`, async ({ page }) => {
      const pages = await readPdfPages(page, buildLargestList(), { paperSize, includeRules: true });

      const wholeEntryPattern = /1× Brute [^×]*? Wounds/g;
      expect(pages.flatMap((text) => text.match(wholeEntryPattern) ?? [])).toHaveLength(30);
    });
  }

  test('gives the text of a rule that 30 entries share once', async ({ page }) => {
    const pages = await readPdfPages(page, buildLargestList(), { includeRules: true });

    expect(countMatches(pages.join(' '), /Hold the Line — Allies use this Ld\./g)).toBe(1);
  });

  for (const language of LANGUAGES) {
    test(`starts an invalid list with INVALID in ${language}`, async ({ page }) => {
      const pages = await readPdfPages(page, buildValidList({ pointsBudget: 100 }), { language });

      expect(pages[0]).toMatch(/^INVALID Raiders/);
    });
  }

  test('prints an empty list as invalid', async ({ page }) => {
    expect((await readPdfPages(page, buildList()))[0]).toMatch(/^INVALID .* No models recruited/);
  });

  test('prints a removed profile as invalid, with its last known name', async ({ page }) => {
    const pages = await readPdfPages(page, buildList({ entries: [buildEntry('removed')] }));

    expect(pages[0]).toMatch(/^INVALID .* 1× Old Guard 0 pts .* No longer in the rules/);
  });

  for (const name of ['<img src=x onerror=alert(1)>', 'A/B [v2] | "x"', 'Żołnierze Орда']) {
    test(`prints the list name ${name} as text`, async ({ page }) => {
      expect((await readPdfPages(page, buildValidList({ name })))[0]).toContain(name);
    });
  }

  test('wraps a name of 60 wide characters', async ({ page }) => {
    const pages = await readPdfPages(page, buildValidList({ name: 'W'.repeat(60) }));

    expect(pages[0]).toMatch(/^W+( W+)+ Mercenaries/);
    expect(pages[0]?.replaceAll(' ', '')).toMatch(/^W{60}Mercenaries/);
  });
});

test('the Export screen shares the PNG that it previews', async ({ page }) => {
  const options = { lists: [buildValidList()], rulesetData: fixtureRulesetData };
  await openApp(page, '/lists/raiders/export', options);
  await page.getByRole('radio', { name: 'Image' }).click();
  await expect(page.getByLabel('Image of the list Raiders')).toBeVisible();

  const downloadPromise = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Share image' }).click();

  const download = await downloadPromise;
  const pngBytes = await readFile(await download.path());
  expect(download.suggestedFilename()).toBe('Raiders.png');
  expect(pngBytes.readUInt32BE(16)).toBe(1080);
});
