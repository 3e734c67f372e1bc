import { z } from 'zod';

import { listNameSchema, modelNameSchema, pointsBudgetSchema } from '../lists/fieldSchemas';
import { MAX_ENTRY_COUNT } from '../lists/limits';
import { MAX_IDENTIFIER_LENGTH, MAX_OPTION_COUNT, MAX_QUANTITY } from './limits';
import type { InvalidField, TransferResult } from './types';

export const idSchema = z.string().min(1).max(MAX_IDENTIFIER_LENGTH);

/** Checks the length before the items, so that an oversized array is refused in constant time. */
function createBoundedArraySchema<Item>(
  itemSchema: z.ZodType<Item>,
  maxLength: number,
): z.ZodType<Item[]> {
  return z.array(z.unknown()).max(maxLength).pipe(z.array(itemSchema));
}

const optionIdsSchema = createBoundedArraySchema(idSchema, MAX_OPTION_COUNT).refine(
  (ids) => new Set(ids).size === ids.length,
);

const translationSchema = z.string().max(MAX_IDENTIFIER_LENGTH);

const entryContentSchema = z.object({
  profileId: idSchema,
  profileName: z.object({
    en: translationSchema.regex(/\S/),
    fr: translationSchema.optional(),
    es: translationSchema.optional(),
  }),
  modelName: modelNameSchema,
  quantity: z.int().min(1).max(MAX_QUANTITY),
  isWarleader: z.boolean(),
  mountId: idSchema.nullable(),
  equipmentIds: optionIdsSchema,
  skillIds: optionIdsSchema,
  spellIds: optionIdsSchema,
});

/** The fields that a share link and a backup both carry. Ids are not looked up in the ruleset. */
export const listContentSchema = z.object({
  name: listNameSchema,
  warbandId: idSchema,
  pointsBudget: pointsBudgetSchema,
  dataVersion: z.int().nonnegative(),
  entries: createBoundedArraySchema(entryContentSchema, MAX_ENTRY_COUNT),
});

export type ListContent = z.infer<typeof listContentSchema>;

function getInvalidField(error: z.ZodError): InvalidField {
  const [issue] = error.issues;
  const field = issue?.path[0];
  if (field === 'name' || field === 'notes' || field === 'pointsBudget') return field;
  if (field !== 'entries') return 'other';
  return issue?.code === 'too_big' && issue.path.length === 1 ? 'entryCount' : 'entries';
}

export function createInvalidListFailure(
  error: z.ZodError,
  listIndex: number | null,
): TransferResult<never> {
  return {
    success: false,
    error: { code: 'invalidList', field: getInvalidField(error), listIndex },
  };
}
