import * as fc from 'fast-check';

import { listNameSchema, modelNameSchema, notesSchema } from '@/logic/lists/fieldSchemas';
import * as limits from '@/logic/lists/limits';
import type { ListEntry, WarbandList } from '@/logic/lists/types';

import { buildList } from './listBuilders';

export const TRANSFER_PROPERTY_OPTIONS = { seed: 8, numRuns: 300 };

/** Generates any Unicode text, as the form that uses `schema` would store it. */
function createTextArbitrary(schema: typeof notesSchema, maxLength: number): fc.Arbitrary<string> {
  return fc
    .string({ unit: 'binary', maxLength, size: 'medium' })
    .map((text) => schema.safeParse(text).data)
    .filter((text) => text !== undefined);
}

const idArbitrary = fc.stringMatching(/^[a-z][a-z-]{0,20}$/);
const optionIdsArbitrary = fc.uniqueArray(idArbitrary, { maxLength: 5 });
const timestampArbitrary = fc
  .date({ min: new Date('2000-01-01'), max: new Date('2100-01-01'), noInvalidDate: true })
  .map((date) => date.toISOString());

const entryArbitrary: fc.Arbitrary<ListEntry> = fc.record({
  id: fc.uuid(),
  profileId: idArbitrary,
  profileName: fc.record({ en: idArbitrary, fr: idArbitrary }, { requiredKeys: ['en'] }),
  modelName: createTextArbitrary(modelNameSchema, limits.MAX_MODEL_NAME_LENGTH),
  quantity: fc.integer({ min: 1, max: 20 }),
  isWarleader: fc.boolean(),
  mountId: fc.option(idArbitrary),
  equipmentIds: optionIdsArbitrary,
  skillIds: optionIdsArbitrary,
  spellIds: optionIdsArbitrary,
});

/** Generates storable lists with arbitrary text, whose ids need not be in any ruleset. */
export const storableListArbitrary: fc.Arbitrary<WarbandList> = fc
  .record({
    id: fc.uuid(),
    name: createTextArbitrary(listNameSchema, limits.MAX_LIST_NAME_LENGTH),
    notes: createTextArbitrary(notesSchema, limits.MAX_NOTES_LENGTH),
    warbandId: idArbitrary,
    pointsBudget: fc.integer({ min: limits.MIN_POINTS_BUDGET, max: limits.MAX_POINTS_BUDGET }),
    dataVersion: fc.integer({ min: 1, max: 50 }),
    createdAt: timestampArbitrary,
    updatedAt: timestampArbitrary,
    entries: fc.array(entryArbitrary, { maxLength: 6 }),
  })
  .map(buildList);

/** Generates `text` with a short range deleted, replaced or inserted. */
export function createMutationArbitrary(text: string): fc.Arbitrary<string> {
  return fc
    .tuple(fc.nat(text.length), fc.nat(3), fc.string({ maxLength: 3 }))
    .map(
      ([start, length, inserted]) => text.slice(0, start) + inserted + text.slice(start + length),
    );
}
