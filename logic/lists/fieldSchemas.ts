import { z } from 'zod';

import { countCodePoints } from '../text/codePoints';
import { removeControlCharacters } from '../text/controlCharacters';
import {
  MAX_LIST_NAME_LENGTH,
  MAX_MODEL_NAME_LENGTH,
  MAX_NOTES_LENGTH,
  MAX_POINTS_BUDGET,
  MIN_POINTS_BUDGET,
} from './limits';

/** The schemas' error messages; each is a translation key under `listForm.errors`. */
export const FIELD_ERRORS = [
  'nameRequired',
  'nameTooLong',
  'modelNameTooLong',
  'notesTooLong',
  'budgetNotInteger',
  'budgetOutOfRange',
] as const;

/** Pasted line breaks, tabs and other control characters become one space. */
const singleLineSchema = z
  .string()
  .overwrite((text) => text.replace(/[\p{Cc}\u2028\u2029]+/gu, ' '))
  .trim();

/** Excludes white space, zero-width characters and the blank Braille pattern. */
const VISIBLE_CHARACTER_PATTERN = /[^\s\p{Default_Ignorable_Code_Point}\u2800]/u;

export const listNameSchema = singleLineSchema
  .regex(VISIBLE_CHARACTER_PATTERN, 'nameRequired')
  .refine((name) => countCodePoints(name) <= MAX_LIST_NAME_LENGTH, 'nameTooLong');

export const modelNameSchema = singleLineSchema.refine(
  (name) => countCodePoints(name) <= MAX_MODEL_NAME_LENGTH,
  'modelNameTooLong',
);

export const notesSchema = z
  .string()
  .overwrite(removeControlCharacters)
  .trim()
  .refine((notes) => countCodePoints(notes) <= MAX_NOTES_LENGTH, 'notesTooLong');

export const pointsBudgetSchema = z
  .int('budgetOutOfRange')
  .min(MIN_POINTS_BUDGET, 'budgetOutOfRange')
  .max(MAX_POINTS_BUDGET, 'budgetOutOfRange');

export const pointsBudgetInputSchema = z
  .string()
  .trim()
  .regex(/^-?\d+$/, 'budgetNotInteger')
  .transform(Number)
  .pipe(pointsBudgetSchema);

export const newListSchema = z.object({
  name: listNameSchema,
  pointsBudget: pointsBudgetInputSchema,
});
