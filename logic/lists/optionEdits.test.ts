import { fixtureRuleset } from '@/testing/fixtureRuleset';
import { buildEntry, buildList } from '@/testing/listBuilders';

import { addOption, removeOption } from './optionEdits';
import type { ListEntry, OptionKind } from './types';

function addToEntry(entry: ListEntry, kind: OptionKind, id: string) {
  const list = buildList({ entries: [entry] });
  return addOption(list, entry.id, { kind, id }, fixtureRuleset).entries[0];
}

function removeFromEntry(entry: ListEntry, kind: OptionKind, id: string) {
  return removeOption(buildList({ entries: [entry] }), entry.id, { kind, id }).entries[0];
}

describe('addOption', () => {
  it('replaces only the item of the same exclusive slot', () => {
    const entry = buildEntry('champion', { equipmentIds: ['sword', 'helmet'] });

    expect(addToEntry(entry, 'equipment', 'great-axe')?.equipmentIds).toEqual([
      'great-axe',
      'helmet',
    ]);
  });

  it('keeps items in the order in which the profile offers them', () => {
    const entry = buildEntry('spearman', { equipmentIds: ['spear'] });

    expect(addToEntry(entry, 'equipment', 'shield')?.equipmentIds).toEqual(['shield', 'spear']);
  });

  it('keeps the other item of a non-exclusive slot', () => {
    const entry = buildEntry('champion', { equipmentIds: ['helmet'] });

    expect(addToEntry(entry, 'equipment', 'shield')?.equipmentIds).toEqual(['helmet', 'shield']);
  });

  it('does not drop a disallowed item', () => {
    const entry = buildEntry('champion', { equipmentIds: ['spear'] });

    expect(addToEntry(entry, 'equipment', 'sword')?.equipmentIds).toEqual(['spear', 'sword']);
  });

  it('replaces the mount', () => {
    const entry = buildEntry('champion', { mountId: 'griffon' });

    expect(addToEntry(entry, 'mount', 'warhorse')?.mountId).toBe('warhorse');
  });

  it('fills the last skill slot', () => {
    const entry = buildEntry('champion', { skillIds: ['duellist'] });

    expect(addToEntry(entry, 'skill', 'dodge')?.skillIds).toEqual(['duellist', 'dodge']);
  });

  it('fills a spell slot', () => {
    expect(addToEntry(buildEntry('wizard'), 'spell', 'ward')?.spellIds).toEqual(['ward']);
  });

  it.each([
    ['a skill beyond the slots', buildEntry('spearman', { skillIds: ['old'] }), 'skill', 'drilled'],
    ['a spell beyond the slots', buildEntry('wizard', { spellIds: ['old'] }), 'spell', 'ward'],
    ['a repeated item', buildEntry('captain', { equipmentIds: ['helmet'] }), 'equipment', 'helmet'],
    ['an option for a removed profile', buildEntry('removed'), 'equipment', 'helmet'],
  ] as const)('ignores %s', (_, entry, kind, id) => {
    expect(addToEntry(entry, kind, id)).toBe(entry);
  });
});

describe('removeOption', () => {
  it('removes default equipment', () => {
    const entry = buildEntry('spearman', { equipmentIds: ['shield', 'spear'] });

    expect(removeFromEntry(entry, 'equipment', 'shield')?.equipmentIds).toEqual(['spear']);
  });

  it('removes an unknown option of the given kind only', () => {
    const entry = buildEntry('wizard', { skillIds: ['old'], spellIds: ['old'] });

    expect(removeFromEntry(entry, 'spell', 'old')).toMatchObject({
      skillIds: ['old'],
      spellIds: [],
    });
  });

  it('removes a mount and keeps the item that needs it', () => {
    const entry = buildEntry('champion', { mountId: 'warhorse', equipmentIds: ['lance'] });

    expect(removeFromEntry(entry, 'mount', 'warhorse')).toMatchObject({
      mountId: null,
      equipmentIds: ['lance'],
    });
  });

  it('ignores a mount that the entry does not ride', () => {
    const entry = buildEntry('champion', { mountId: 'warhorse' });

    expect(removeFromEntry(entry, 'mount', 'griffon')).toBe(entry);
  });
});
