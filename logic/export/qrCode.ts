import { encode } from 'uqr';

import type { QrCode } from './types';

/** The capacity of a version 30 code at level L. A denser code is not scannable on a phone screen. */
const MAX_TEXT_LENGTH = 1732;
const QUIET_ZONE_MODULE_COUNT = 4;
/** A compressed payload is equally random under all eight masks, so trying each is wasted time. */
const MASK_PATTERN = 2;

function buildRowPath(modules: boolean[], y: number): string {
  let path = '';
  let start = modules.indexOf(true);
  while (start !== -1) {
    // The quiet zone ends every row with a light module.
    const end = modules.indexOf(false, start);
    path += `M${start} ${y}H${end}v1H${start}z`;
    start = modules.indexOf(true, end);
  }
  return path;
}

/** Encodes ASCII `text`. Returns null when it is too long for a scannable code. */
export function encodeQrCode(text: string): QrCode | null {
  if (text.length > MAX_TEXT_LENGTH) return null;
  const { size, data } = encode(text, {
    ecc: 'L',
    boostEcc: true,
    border: QUIET_ZONE_MODULE_COUNT,
    maskPattern: MASK_PATTERN,
  });
  return { size, path: data.map(buildRowPath).join('') };
}
