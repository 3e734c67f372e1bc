import type { PaperSize } from './types';

/** In points (1/72 inch). */
export const PAPER_DIMENSIONS = {
  a4: { width: 595, height: 842 },
  letter: { width: 612, height: 792 },
} as const;

export const PAGE_MARGIN = 36;

/** The regions whose paper size is US Letter in the Unicode CLDR. */
const LETTER_REGION_CODES = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ');

export function getPaperSize(regionCode: string | null): PaperSize {
  return regionCode !== null && LETTER_REGION_CODES.includes(regionCode) ? 'letter' : 'a4';
}

/** Adds the page size and margins to `html`, for a print engine that takes them from CSS. */
export function addPageRule(html: string, paperSize: PaperSize): string {
  const pageRule = `@page { size: ${paperSize}; margin: ${PAGE_MARGIN}pt; }`;
  return html.replace('</head>', `<style>${pageRule}</style></head>`);
}
