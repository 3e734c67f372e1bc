import * as fc from 'fast-check';

import { buildEntry, buildLargestList, buildList, buildValidList } from '@/testing/listBuilders';
import {
  createMutationArbitrary,
  storableListArbitrary,
  TRANSFER_PROPERTY_OPTIONS,
} from '@/testing/transferArbitraries';
import { unwrapResult } from '@/testing/transferBuilders';

import { encodePayload } from './linkPayload';
import { buildShareLink, parseShareLink } from './shareLink';

const link = buildShareLink(buildValidList());

function buildRawLink(payload: unknown): string {
  return `musterhorn://import?list=${encodePayload(payload)}&v=1`;
}

describe('buildShareLink', () => {
  it('builds a versioned link with a base64url payload', () => {
    expect(link).toMatch(/^musterhorn:\/\/import\?list=[\w-]+&v=1$/);
  });

  it('carries no notes, ids, timestamps, costs or status', () => {
    const list = buildValidList({
      id: 'other',
      notes: 'Secret plan',
      createdAt: '2030-01-01T00:00:00.000Z',
      updatedAt: '2030-01-02T00:00:00.000Z',
      totalPoints: 1,
      status: 'invalid',
    });
    const entries = list.entries.map((entry) => ({ ...entry, id: `other-${entry.id}` }));

    expect(buildShareLink({ ...list, entries })).toBe(link);
  });

  it('keeps the largest list under 400 characters', () => {
    expect(buildShareLink(buildLargestList()).length).toBeLessThan(400);
  });

  it('keeps every field that it carries through a round trip', () => {
    const property = fc.property(storableListArbitrary, (list) => {
      expect(unwrapResult(parseShareLink(buildShareLink(list)))).toEqual({
        name: list.name,
        warbandId: list.warbandId,
        pointsBudget: list.pointsBudget,
        dataVersion: list.dataVersion,
        entries: list.entries.map((entry) => {
          return { ...entry, id: undefined, profileName: { en: entry.profileName.en } };
        }),
      });
    });

    fc.assert(property, TRANSFER_PROPERTY_OPTIONS);
  });
});

describe('parseShareLink', () => {
  it.each([
    ['surrounding whitespace', ` \n\t${link}\r\n `],
    ['a title above it', `Raiders, 200 pts\n${link}`],
    ['a sentence around it', `Here is my list: ${link} see you at 8 & bring dice`],
    ['a full stop', `${link}.`],
    ['brackets', `(${link})!`],
    ['Markdown emphasis', `_${link}_`],
    ['a Markdown link', `[Raiders](${link})`],
    ['a capital first letter', link.replace('m', 'M')],
    ['an escaped ampersand', link.replace('&', '&amp;')],
    ['line breaks in the payload', `${link.slice(0, 76)}\r\n${link.slice(76)}`],
    ['quoted lines', `> ${link.slice(0, 74)}\r\n> ${link.slice(74)}`],
    ['twice-quoted lines', `> > ${link.slice(0, 72)}\n>> ${link.slice(72)}`],
    ['a truncated link before it', `${link.slice(0, 80)}\nSorry, again: ${link}`],
  ])('reads a link with %s', (_description, text) => {
    expect(parseShareLink(text)).toEqual({ success: true, data: parseShareLink(link).data });
  });

  it.each([
    ['linkMissing', 'empty text', ''],
    ['linkMissing', 'a web link', 'https://example.com/import?list=abc&v=1'],
    ['linkTruncated', 'a link that ends in an ellipsis', `${link.slice(0, 100)}…`],
    ['linkDamaged', 'a payload with a gap', link.slice(0, 60) + link.slice(68)],
    ['linkDamaged', 'an empty payload', 'musterhorn://import?list=&v=1'],
    ['linkDamaged', 'a payload that is not a list', buildRawLink({ hello: 'world' })],
    ['linkDamaged', 'version 0', link.replace('&v=1', '&v=0')],
    ['newerVersion', 'version 2', 'musterhorn://import?list=anything&v=2'],
    ['linkTooLarge', 'a payload of 10 MB', buildRawLink('a'.repeat(10_000_000))],
  ])('reports %s for %s', (code, _description, text) => {
    expect(parseShareLink(text)).toEqual({ success: false, error: { code } });
  });

  it('reports linkTruncated wherever the link is cut after its path', () => {
    for (let length = 'musterhorn://import'.length; length < link.length; length += 1) {
      expect(parseShareLink(link.slice(0, length)).error).toEqual({ code: 'linkTruncated' });
    }
  });

  it('accepts 200 entries', () => {
    const entries = Array(200).fill(buildEntry('archer'));

    expect(parseShareLink(buildShareLink(buildList({ entries }))).success).toBe(true);
  });

  it('refuses 201 entries', () => {
    const entries = Array(201).fill(buildEntry('archer'));

    expect(parseShareLink(buildShareLink(buildList({ entries }))).error).toEqual({
      code: 'invalidList',
      field: 'entryCount',
      listIndex: null,
    });
  });

  it('returns the original list or an error for a mutated link', () => {
    const property = fc.property(createMutationArbitrary(link), (text) => {
      const result = parseShareLink(text);

      if (result.success) expect(result).toEqual(parseShareLink(link));
    });

    fc.assert(property, { ...TRANSFER_PROPERTY_OPTIONS, numRuns: 2000 });
  });

  it('never throws on a well-encoded payload of another shape', () => {
    const property = fc.property(fc.jsonValue(), (value) => {
      expect(parseShareLink(buildRawLink(['A', 'horde', 350, 1, [value]])).success).toBe(false);
    });

    fc.assert(property, TRANSFER_PROPERTY_OPTIONS);
  });
});
