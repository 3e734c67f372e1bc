import type { TFunction } from 'i18next';

import { FIELD_ERRORS } from '@/logic/lists/fieldSchemas';
import {
  MAX_LIST_NAME_LENGTH,
  MAX_MODEL_NAME_LENGTH,
  MAX_NOTES_LENGTH,
  MAX_POINTS_BUDGET,
  MIN_POINTS_BUDGET,
} from '@/logic/lists/limits';

/** Translates the message of a failed field schema. Returns undefined when there is none. */
export function describeFieldError(
  schemaMessage: string | undefined,
  t: TFunction,
): string | undefined {
  const errorKey = FIELD_ERRORS.find((key) => key === schemaMessage);
  if (!errorKey) return undefined;
  return t(`listForm.errors.${errorKey}`, {
    maxNameLength: MAX_LIST_NAME_LENGTH,
    maxModelNameLength: MAX_MODEL_NAME_LENGTH,
    maxNotesLength: MAX_NOTES_LENGTH,
    minBudget: MIN_POINTS_BUDGET,
    maxBudget: MAX_POINTS_BUDGET,
  });
}
