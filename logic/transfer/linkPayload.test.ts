import { deflateSync, inflateSync } from 'node:zlib';

import { decodePayload, encodePayload } from './linkPayload';

const QUOTE_COUNT = 2;

function buildValueOfSize(jsonByteCount: number): string {
  return 'a'.repeat(jsonByteCount - QUOTE_COUNT);
}

it('writes a payload that standard base64url and zlib decoders read', () => {
  const compressed = Buffer.from(encodePayload(['Épée']), 'base64url');

  expect(inflateSync(compressed).toString()).toBe('["Épée"]');
});

it('reads an uncompressed zlib stream of any length', () => {
  for (let byteCount = 2; byteCount < 400; byteCount += 1) {
    const value = buildValueOfSize(byteCount);
    const payload = deflateSync(JSON.stringify(value), { level: 0 }).toString('base64url');

    expect(decodePayload(payload)).toEqual({ success: true, data: value });
  }
});

it('accepts exactly 256 KB', () => {
  expect(decodePayload(encodePayload(buildValueOfSize(262_144))).success).toBe(true);
});

it('refuses one byte more than 256 KB', () => {
  expect(decodePayload(encodePayload(buildValueOfSize(262_145))).error).toEqual({
    code: 'linkTooLarge',
  });
});

it('stops at the size limit, before it reaches a truncated end', () => {
  const payload = encodePayload(buildValueOfSize(2_000_000)).slice(0, 1600);

  expect(decodePayload(payload).error).toEqual({ code: 'linkTooLarge' });
});

it('detects a changed byte that still decompresses to JSON', () => {
  const compressed = deflateSync('[350]', { level: 0 });
  compressed.write('9', compressed.indexOf('350'));

  expect(decodePayload(compressed.toString('base64url')).error).toEqual({ code: 'linkDamaged' });
});
