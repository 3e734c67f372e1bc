import { strFromU8, strToU8, Unzlib, zlibSync } from 'fflate';
import { fromUint8Array, toUint8Array } from 'js-base64';

import { MAX_LINK_BYTE_COUNT } from './limits';
import { createFailure, createSuccess } from './results';
import type { TransferResult } from './types';

/** DEFLATE expands at most 1,032 times, so one input chunk yields at most 129 KB. */
const INPUT_CHUNK_SIZE = 128;
const ADLER_MODULUS = 65_521;
const CHECKSUM_SIZE = 4;

/** Returns `value` as JSON, compressed with zlib and encoded as base64url. */
export function encodePayload(value: unknown): string {
  return fromUint8Array(zlibSync(strToU8(JSON.stringify(value)), { level: 9 }), true);
}

/** Returns null, without reading the remaining input, once the output exceeds `maxByteCount`. */
function decompressBytes(compressed: Uint8Array, maxByteCount: number): Uint8Array | null {
  const output = new Uint8Array(maxByteCount);
  let byteCount = 0;
  const stream = new Unzlib((chunk) => {
    if (byteCount + chunk.length <= maxByteCount) output.set(chunk, byteCount);
    byteCount += chunk.length;
  });
  for (let start = 0; start < compressed.length; start += INPUT_CHUNK_SIZE) {
    const end = start + INPUT_CHUNK_SIZE;
    stream.push(compressed.subarray(start, end), end >= compressed.length);
    if (byteCount > maxByteCount) return null;
  }
  return output.subarray(0, byteCount);
}

/** fflate writes zlib's Adler-32 trailer (RFC 1950) but does not verify it. */
function hasValidChecksum(compressed: Uint8Array, output: Uint8Array): boolean {
  let lowSum = 1;
  let highSum = 0;
  for (const byte of output) {
    lowSum = (lowSum + byte) % ADLER_MODULUS;
    highSum = (highSum + lowSum) % ADLER_MODULUS;
  }
  const trailer = new DataView(compressed.slice(-CHECKSUM_SIZE).buffer);
  return trailer.getUint16(0) === highSum && trailer.getUint16(2) === lowSum;
}

export function decodePayload(payload: string): TransferResult<unknown> {
  try {
    const compressed = toUint8Array(payload);
    const output = decompressBytes(compressed, MAX_LINK_BYTE_COUNT);
    if (!output) return createFailure('linkTooLarge');
    if (!hasValidChecksum(compressed, output)) return createFailure('linkDamaged');
    return createSuccess(JSON.parse(strFromU8(output)));
  } catch {
    // Each of the base64, zlib and JSON decoders throws on malformed input.
    return createFailure('linkDamaged');
  }
}
