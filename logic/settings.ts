import { z } from 'zod';

import { LIST_SORT_ORDERS } from './lists/listQuery';
import { LANGUAGES } from './ruleset/constants';

export const LANGUAGE_SETTINGS = ['system', ...LANGUAGES] as const;
export type LanguageSetting = (typeof LANGUAGE_SETTINGS)[number];

/** A missing or malformed field takes its default, so that it does not discard the others. */
export const settingsSchema = z.object({
  language: z.enum(LANGUAGE_SETTINGS).catch('system'),
  /** Null until the first launch has recorded the bundled data version. */
  lastDataVersionSeen: z.int().nullable().catch(null),
  /** An ISO 8601 timestamp. */
  lastBackupAt: z.string().nullable().catch(null),
  listSortOrder: z.enum(LIST_SORT_ORDERS).catch('date'),
});

export type Settings = z.infer<typeof settingsSchema>;
