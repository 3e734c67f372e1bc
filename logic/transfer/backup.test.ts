import * as fc from 'fast-check';

import { buildEntry, buildList, buildValidList } from '@/testing/listBuilders';
import {
  createMutationArbitrary,
  storableListArbitrary,
  TRANSFER_PROPERTY_OPTIONS,
} from '@/testing/transferArbitraries';
import { buildBackupText, unwrapResult } from '@/testing/transferBuilders';

import { buildBackup, buildBackupFileName, parseBackup, readBackup } from './backup';

const TIMESTAMP = '2026-03-14T09:00:00.000Z';
const text = buildBackupText([buildValidList({ notes: 'Two\nlines' })]);
const backup = JSON.parse(text);

function reverseKeys(_key: string, value: unknown): unknown {
  const isObject = typeof value === 'object' && value !== null && !Array.isArray(value);
  return isObject ? Object.fromEntries(Object.entries(value).reverse()) : value;
}

function changeBackup(changes: object): string {
  return JSON.stringify({ ...backup, ...changes });
}

function changeList(changes: object): string {
  return changeBackup({ lists: [backup.lists[0], { ...backup.lists[0], ...changes }] });
}

describe('buildBackup', () => {
  it('keeps every field but entry ids, costs and status through a round trip', () => {
    const property = fc.property(storableListArbitrary, (list) => {
      expect(unwrapResult(parseBackup(buildBackupText([list]))).lists).toEqual([
        {
          ...list,
          entries: list.entries.map((entry) => ({ ...entry, id: undefined })),
          status: undefined,
          totalPoints: undefined,
          errorCount: undefined,
        },
      ]);
    });

    fc.assert(property, TRANSFER_PROPERTY_OPTIONS);
  });

  it('writes 10,000 small lists into a file that restores', async () => {
    const bytes = unwrapResult(buildBackup(Array(10_000).fill(buildValidList()), TIMESTAMP));

    const result = await readBackup(bytes.length, async () => Buffer.from(bytes).toString());

    expect(unwrapResult(result).lists).toHaveLength(10_000);
  });

  it('refuses to write 10,001 lists', () => {
    expect(buildBackup(Array(10_001).fill(buildList()), TIMESTAMP).error).toEqual({
      code: 'tooManyLists',
    });
  });

  it('refuses to write more than 20 MB, measured in UTF-8 bytes', () => {
    const lists = Array(3500).fill(buildList({ notes: '⚔'.repeat(2000) }));

    expect(buildBackup(lists, TIMESTAMP).error).toEqual({ code: 'fileTooLarge' });
  });
});

it('names the file after the date', () => {
  expect(buildBackupFileName(TIMESTAMP)).toBe('musterhorn-backup-2026-03-14.json');
});

describe('parseBackup', () => {
  it.each([
    ['a byte order mark', `\uFEFF${text}`],
    ['CRLF line ends', JSON.stringify(backup, null, 2).replaceAll('\n', '\r\n')],
    ['tab indentation', JSON.stringify(backup, null, '\t')],
    ['another key order', JSON.stringify(backup, reverseKeys)],
    ['a time zone offset', text.replace('T12:00:00.000Z', 'T17:30:00+05:30')],
    ['an unknown field', changeBackup({ comment: 'Old phone' })],
  ])('reads a file with %s', (_description, variant) => {
    expect(parseBackup(variant)).toEqual({ success: true, data: parseBackup(text).data });
  });

  it.each([
    ['fileEmpty', 'an empty file', ''],
    ['fileEmpty', 'only whitespace', '\uFEFF \r\n'],
    ['fileNotBackup', 'the JSON of another app', '{"version":9,"lists":[]}'],
    ['fileNotBackup', 'a JSON array', '[]'],
    ['fileNotBackup', 'plain text', 'Raiders, 200 pts'],
    ['fileDamaged', 'a truncated file', text.slice(0, 200)],
    ['fileDamaged', 'a missing version', changeBackup({ version: undefined })],
    ['fileDamaged', 'missing lists', changeBackup({ lists: undefined })],
    ['newerVersion', 'version 2', '{"format":"musterhorn-backup","version":2}'],
    ['tooManyLists', '10,001 lists', changeBackup({ lists: Array(10_001).fill(null) })],
  ])('reports %s for %s', (code, _description, variant) => {
    expect(parseBackup(variant)).toEqual({ success: false, error: { code } });
  });

  it.each([
    ['a blank name', 'name', { name: '  ' }],
    ['a name of 61 characters', 'name', { name: 'a'.repeat(61) }],
    ['notes of 2,001 characters', 'notes', { notes: 'a'.repeat(2001) }],
    ['a budget of 2,001', 'pointsBudget', { pointsBudget: 2001 }],
    ['a budget as text', 'pointsBudget', { pointsBudget: '350' }],
    ['an id with a slash', 'other', { id: 'a/b' }],
    ['an invalid date', 'other', { updatedAt: 'yesterday' }],
    ['201 entries', 'entryCount', { entries: Array(201).fill(buildEntry('archer')) }],
  ])('names the list and the field for %s', (_description, field, changes) => {
    expect(parseBackup(changeList(changes)).error).toEqual({
      code: 'invalidList',
      field,
      listIndex: 1,
    });
  });

  it.each([
    ['quantity 0', { quantity: 0 }],
    ['quantity 1.5', { quantity: 1.5 }],
    ['quantity 1,000', { quantity: 1000 }],
    ['a model name of 41 characters', { modelName: 'a'.repeat(41) }],
    ['a repeated item', { equipmentIds: ['sword', 'sword'] }],
    ['a blank profile name', { profileName: { en: ' ' } }],
  ])('refuses an entry with %s', (_description, changes) => {
    const variant = changeList({ entries: [buildEntry('archer', changes)] });

    expect(parseBackup(variant).error).toMatchObject({ code: 'invalidList', field: 'entries' });
  });

  it('cleans a name as the form does', () => {
    expect(unwrapResult(parseBackup(changeList({ name: ' Two\nlines ' }))).lists[1].name).toBe(
      'Two lines',
    );
  });

  it('never throws on a mutated file', () => {
    const property = fc.property(createMutationArbitrary(text), (variant) => {
      expect(() => parseBackup(variant)).not.toThrow();
    });

    fc.assert(property, { ...TRANSFER_PROPERTY_OPTIONS, numRuns: 2000 });
  });
});

describe('readBackup', () => {
  it('refuses a file above 20 MB without reading it', async () => {
    const readText = jest.fn();

    const result = await readBackup(20_971_521, readText);

    expect(result.error).toEqual({ code: 'fileTooLarge' });
    expect(readText).not.toHaveBeenCalled();
  });

  it('reports a failed read', async () => {
    const result = await readBackup(100, () => Promise.reject(new Error('EACCES')));

    expect(result.error).toEqual({ code: 'fileUnreadable' });
  });
});
