import { z } from 'zod';

import type { ListEntry, WarbandList } from './types';

// These schemas check only the structure of a stored list. Input limits are in fieldSchemas.ts.

const idListSchema = z.array(z.string());

const listEntrySchema = z.object({
  id: z.string(),
  profileId: z.string(),
  profileName: z.object({ en: z.string(), fr: z.string().optional(), es: z.string().optional() }),
  modelName: z.string(),
  quantity: z.int().positive(),
  isWarleader: z.boolean(),
  mountId: z.string().nullable(),
  equipmentIds: idListSchema,
  skillIds: idListSchema,
  spellIds: idListSchema,
}) satisfies z.ZodType<ListEntry>;

export const listSchema = z.object({
  id: z.string(),
  name: z.string(),
  notes: z.string(),
  warbandId: z.string(),
  pointsBudget: z.int().positive(),
  createdAt: z.string(),
  updatedAt: z.string(),
  entries: z.array(listEntrySchema),
  dataVersion: z.int(),
  status: z.enum(['valid', 'warnings', 'invalid']),
  totalPoints: z.int(),
  errorCount: z.int(),
}) satisfies z.ZodType<WarbandList>;
