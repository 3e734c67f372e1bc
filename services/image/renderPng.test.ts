import jsQR from 'jsqr';

import { ImageTooTallError } from '@/logic/export/errors';
import type { WarbandList } from '@/logic/lists/types';
import { LANGUAGES, type Language } from '@/logic/ruleset/constants';
import { getContentKey } from '@/logic/transfer/contentKey';
import { parseShareLink } from '@/logic/transfer/shareLink';
import { createPngRenderer, loadSkia } from '@/testing/canvasKit';
import { buildDocument, buildNamedList } from '@/testing/exportBuilders';
import { buildEntry, buildLargestList, buildList, buildValidList } from '@/testing/listBuilders';
import { unwrapResult } from '@/testing/transferBuilders';

import type { RenderedImage } from '../types';
import type { SkiaApi } from './types';

let skia: SkiaApi;

beforeAll(async () => {
  skia = await loadSkia();
});

afterEach(() => jest.restoreAllMocks());

function renderList(list: WarbandList, language: Language = 'en'): RenderedImage {
  return createPngRenderer(skia)(buildDocument(list, language));
}

/** Returns the RGBA bytes of the decoded PNG. */
function decodePixels({ pngBytes }: RenderedImage): Uint8ClampedArray {
  const image = skia.Image.MakeImageFromEncoded(skia.Data.fromBytes(pngBytes));
  return new Uint8ClampedArray(image?.readPixels() ?? []);
}

function scanQrCode(image: RenderedImage): string | undefined {
  return jsQR(decodePixels(image), image.width, image.height)?.data;
}

/** Renders `list` and returns every text that was painted, in order. */
function getPaintedTexts(list: WarbandList, language: Language = 'en'): string[] {
  const paintedTexts: string[] = [];
  const createBuilder = skia.ParagraphBuilder.Make.bind(skia.ParagraphBuilder);
  jest.spyOn(skia.ParagraphBuilder, 'Make').mockImplementation((...parameters) => {
    const builder = createBuilder(...parameters);
    const addText = jest.spyOn(builder, 'addText');
    const buildParagraph = builder.build.bind(builder);
    builder.build = () => {
      const text = addText.mock.lastCall?.[0] ?? '';
      return Object.assign(buildParagraph(), { paint: () => paintedTexts.push(text) });
    };
    return builder;
  });
  renderList(list, language);
  return paintedTexts;
}

it('encodes a PNG that is 1080 px wide and has the reported height', () => {
  const { pngBytes, height } = renderList(buildValidList());
  const header = Buffer.from(pngBytes);

  expect(header.toString('ascii', 1, 4)).toBe('PNG');
  expect([header.readUInt32BE(16), header.readUInt32BE(20)]).toEqual([1080, height]);
});

it('has no transparent pixel', () => {
  const pixels = decodePixels(renderList(buildValidList()));

  expect(new Set(pixels.filter((_, index) => index % 4 === 3))).toEqual(new Set([255]));
});

it('draws every choice of an entry', () => {
  const entry = buildEntry('brute', {
    modelName: 'Grok',
    isWarleader: true,
    equipmentIds: ['great-axe', 'helmet'],
    skillIds: ['dodge'],
    spellIds: ['ward'],
    mountId: 'warhorse',
  });

  expect(getPaintedTexts(buildList({ entries: [entry] }))).toEqual(
    expect.arrayContaining([
      '1× Brute “Grok” (Warleader)',
      'Great axe, helmet · Skill: Dodge · Spell: Ward',
      'Mount: Warhorse',
      '49 pts',
    ]),
  );
});

it('draws the stat lines of rider and mount', () => {
  expect(getPaintedTexts(buildValidList()).join(' ')).toContain(
    'M WS BS S T W I A Ld Captain 4 5 4 4 4 2 5 2 9 Mount: Warhorse 8 3 0 3 3 1 3 1 5',
  );
});

it('starts a valid list with its name', () => {
  expect(getPaintedTexts(buildValidList())[0]).toBe('Raiders');
});

it.each(LANGUAGES)('starts an invalid list with INVALID in %s', (language) => {
  expect(getPaintedTexts(buildValidList({ pointsBudget: 100 }), language)[0]).toBe('INVALID');
});

it.each([
  ['an empty list', buildList()],
  ['a list with a removed profile', buildList({ entries: [buildEntry('removed')] })],
  ['a list of a removed warband', buildValidList({ warbandId: 'removed' })],
])('starts %s with INVALID', (_, list) => {
  expect(getPaintedTexts(list)[0]).toBe('INVALID');
});

it.each(['<img src=x onerror=alert(1)>', 'A/B [v2] | "x"', 'Żołnierze Орда 🐺'])(
  'draws the list name %s as text',
  (name) => {
    expect(getPaintedTexts(buildValidList({ name }))[0]).toBe(name);
  },
);

it('wraps a name of 60 wide characters inside the right margin', () => {
  const pixels = decodePixels(renderList(buildValidList({ name: 'W'.repeat(60) })));
  const marginColors = Array.from({ length: 400 }, (_, y) => {
    const offset = (y * 1080 + 1040) * 4;
    return pixels.slice(offset, offset + 3).join();
  });

  expect(new Set(marginColors)).toEqual(new Set(['158,43,37']));
});

it.each([
  ['the largest list', buildLargestList()],
  ['a list whose code is the densest', buildNamedList(42)],
])('carries a QR code that imports an equal list, for %s', (_, list) => {
  const importedContent = unwrapResult(parseShareLink(scanQrCode(renderList(list)) ?? ''));

  expect(getContentKey(importedContent, '')).toBe(getContentKey(list, ''));
});

it('omits the QR caption when the link is too long for a code', () => {
  expect(getPaintedTexts(buildNamedList(55)).at(-1)).toBe('55 models — Edition 1.4');
});

it('refuses a list that exceeds the maximum height', () => {
  expect(() => renderList(buildNamedList(200))).toThrow(ImageTooTallError);
});

it('throws when the surface cannot be allocated', () => {
  jest.spyOn(skia.Surface, 'Make').mockReturnValue(null);

  expect(() => renderList(buildValidList())).toThrow('Failed to allocate');
});
