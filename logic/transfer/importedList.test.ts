import { randomUUID } from 'node:crypto';

import { fixtureRuleset } from '@/testing/fixtureRuleset';
import { buildEntry, buildList, buildValidList } from '@/testing/listBuilders';
import { unwrapResult } from '@/testing/transferBuilders';

import { evaluateList } from '../lists/evaluateList';
import type { WarbandList } from '../lists/types';
import { createImportedList, hasEqualList } from './importedList';
import { buildShareLink, parseShareLink } from './shareLink';

function transferList(list: WarbandList): WarbandList {
  const content = unwrapResult(parseShareLink(buildShareLink(list)));
  return createImportedList(content, fixtureRuleset, randomUUID, '2026-05-01T00:00:00.000Z');
}

it('restores the translations of a known profile', () => {
  expect(transferList(buildValidList()).entries[0].profileName).toEqual({
    en: 'Captain',
    fr: 'Captain (fr)',
    es: 'Captain (es)',
  });
});

it('keeps a readable name for an unknown profile', () => {
  const list = transferList(buildList({ entries: [buildEntry('old-guard')] }));

  expect(list.entries[0].profileName).toEqual({ en: 'Old Guard' });
});

it.each([
  ['warband', { warbandId: 'pirates' }, 'warbandRemoved'],
  ['profile', { entries: [buildEntry('old-guard')] }, 'profileRemoved'],
  ['item', { entries: [buildEntry('archer', { equipmentIds: ['laser'] })] }, 'unknown'],
])('imports an unknown %s, flagged OPTION_INVALID', (_kind, overrides, reason) => {
  const { issues } = evaluateList(transferList(buildList(overrides)), fixtureRuleset, 'en');

  expect(issues.filter((issue) => issue.code === 'OPTION_INVALID')).toMatchObject([
    { params: { reason } },
  ]);
});

it('finds an equal stored list whatever its notes', () => {
  expect(hasEqualList([buildValidList({ notes: 'Mine' })], buildValidList())).toBe(true);
});

it('does not take a list of the same name for an equal one', () => {
  expect(hasEqualList([buildList()], buildValidList())).toBe(false);
});
