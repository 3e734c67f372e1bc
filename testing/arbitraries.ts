import * as fc from 'fast-check';

import * as entryEdits from '@/logic/lists/entryEdits';
import { addOption, removeOption } from '@/logic/lists/optionEdits';
import type { ListEntry, OptionReference, WarbandList } from '@/logic/lists/types';
import type { ListEdit } from '@/store/listStore';

import { fixtureRuleset, fixtureRulesetData } from './fixtureRuleset';
import { buildEntry, buildList, buildValidList } from './listBuilders';

export const PROPERTY_OPTIONS = { seed: 14, numRuns: 300 };

const { profiles, equipment, skills, spells, mounts } = fixtureRulesetData;

/** Generates the id of one of `records`, or an id that the ruleset does not contain. */
function createIdArbitrary(records: { id: string }[]): fc.Arbitrary<string> {
  return fc.constantFrom(...records.map(({ id }) => id), 'removed');
}

const budgetArbitrary = fc.integer({ min: 50, max: 600 });
const quantityArbitrary = fc.constantFrom(1, 1, 1, 2, 3, 6);

const optionArbitrary: fc.Arbitrary<OptionReference> = fc.oneof(
  fc.record({ kind: fc.constant('equipment'), id: createIdArbitrary(equipment) }),
  fc.record({ kind: fc.constant('skill'), id: createIdArbitrary(skills) }),
  fc.record({ kind: fc.constant('spell'), id: createIdArbitrary(spells) }),
  fc.record({ kind: fc.constant('mount'), id: createIdArbitrary(mounts) }),
);

const entryArbitrary: fc.Arbitrary<ListEntry> = fc
  .record({
    profileId: createIdArbitrary(profiles),
    quantity: quantityArbitrary,
    isWarleader: fc.constantFrom(false, false, true),
    mountId: fc.option(createIdArbitrary(mounts), { freq: 2 }),
    equipmentIds: fc.uniqueArray(createIdArbitrary(equipment), { maxLength: 3 }),
    skillIds: fc.uniqueArray(createIdArbitrary(skills), { maxLength: 3 }),
    spellIds: fc.uniqueArray(createIdArbitrary(spells), { maxLength: 2 }),
  })
  .map((fields) => buildEntry(fields.profileId, fields));

/** Generates an edit of the entry at a random index. The edit leaves an empty list unchanged. */
function createEntryEditArbitrary<Value>(
  valueArbitrary: fc.Arbitrary<Value>,
  applyEdit: (list: WarbandList, entryId: string, value: Value) => WarbandList,
): fc.Arbitrary<ListEdit> {
  return fc.tuple(fc.nat(), valueArbitrary).map(([index, value]) => (list) => {
    const entry = list.entries[index % list.entries.length];
    return entry ? applyEdit(list, entry.id, value) : list;
  });
}

const entryIdArbitrary = fc.noBias(fc.noShrink(fc.uuid()));

const editArbitrary: fc.Arbitrary<ListEdit> = fc.oneof(
  fc.tuple(fc.constantFrom(...profiles), entryIdArbitrary).map(
    ([profile, entryId]) =>
      (list: WarbandList) =>
        entryEdits.addEntry(list, profile, entryId),
  ),
  budgetArbitrary.map((pointsBudget) => (list: WarbandList) => ({ ...list, pointsBudget })),
  createEntryEditArbitrary(fc.constant(null), entryEdits.removeEntry),
  createEntryEditArbitrary(fc.constant(null), entryEdits.setWarleader),
  createEntryEditArbitrary(fc.constant(null), entryEdits.clearWarleader),
  createEntryEditArbitrary(entryIdArbitrary, entryEdits.duplicateEntry),
  createEntryEditArbitrary(fc.integer({ min: -2, max: 2 }), entryEdits.moveEntry),
  createEntryEditArbitrary(quantityArbitrary, entryEdits.setQuantity),
  createEntryEditArbitrary(fc.constantFrom('', 'Aldric'), entryEdits.setModelName),
  createEntryEditArbitrary(optionArbitrary, removeOption),
  createEntryEditArbitrary(optionArbitrary, (list, entryId, option) =>
    addOption(list, entryId, option, fixtureRuleset),
  ),
);

export const editSequenceArbitrary = fc.array(editArbitrary, { maxLength: 15, size: 'max' });

/** Lists of unrelated entries, which usually break many rules at once. */
const randomListArbitrary = fc
  .record({
    warbandId: fc.constantFrom('mercenaries', 'mercenaries', 'horde', 'removed'),
    pointsBudget: budgetArbitrary,
    entries: fc
      .array(entryArbitrary, { maxLength: 8 })
      .map((entries) => entries.map((entry, index) => ({ ...entry, id: `entry-${index}` }))),
  })
  .map(buildList);

/** Lists a few edits away from a valid one, which break few rules or none. */
const editedListArbitrary = fc.array(editArbitrary, { maxLength: 6 }).map((edits) => {
  const list = edits.reduce((editedList, applyEdit) => applyEdit(editedList), buildValidList());
  return buildList({ entries: list.entries, pointsBudget: list.pointsBudget });
});

/** Generates valid and invalid lists for the fixture ruleset. */
export const listArbitrary: fc.Arbitrary<WarbandList> = fc.oneof(
  randomListArbitrary,
  editedListArbitrary,
);
