import { buildValidList } from '@/testing/listBuilders';

import { buildCopyName, duplicateList } from './listLifecycle';

it.each([
  ['a short name', 'Raiders', '(copy)', 'Raiders (copy)'],
  ['a name that just fits', 'a'.repeat(53), '(copy)', `${'a'.repeat(53)} (copy)`],
  ['a name shortened for a longer suffix', 'a'.repeat(60), '(copie)', `${'a'.repeat(52)} (copie)`],
  ['a name cut between code points', '🐗'.repeat(60), '(copy)', `${'🐗'.repeat(53)} (copy)`],
  ['a name cut at a space', `${'a'.repeat(52)} bcd`, '(copy)', `${'a'.repeat(52)} (copy)`],
])('appends the suffix to %s', (_, name, copySuffix, expected) => {
  expect(buildCopyName(name, copySuffix)).toBe(expected);
});

it('duplicates everything but the ids, the name and the timestamps', () => {
  const list = buildValidList({ notes: 'League list' });
  let idCount = 0;

  const copy = duplicateList(list, '(copy)', () => `id-${++idCount}`, '2026-02-02T00:00:00.000Z');

  expect(copy).toEqual({
    ...list,
    id: 'id-1',
    name: 'Raiders (copy)',
    createdAt: '2026-02-02T00:00:00.000Z',
    updatedAt: '2026-02-02T00:00:00.000Z',
    entries: [
      { ...list.entries[0], id: 'id-2' },
      { ...list.entries[1], id: 'id-3' },
      { ...list.entries[2], id: 'id-4' },
    ],
  });
});
