import { z } from 'zod';

import { ARCHETYPES, LANGUAGES, STAT_KEYS } from './constants';

const idSchema = z.string().min(1);
const idListSchema = z.array(idSchema);
const nonNegativeIntegerSchema = z.int().nonnegative();
const positiveIntegerSchema = z.int().positive();
const colorSchema = z.string().regex(/^#[0-9A-Fa-f]{6}$/, 'Expected a colour as #RRGGBB');
/** The name of an icon in the game-icons.net set. */
const iconSchema = z.string().min(1);

export const localizedTextSchema = z.strictObject({
  en: z.string().regex(/\S/, 'Expected English text that is not blank'),
  fr: z.string().optional(),
  es: z.string().optional(),
});

const statLineSchema = z.record(z.enum(STAT_KEYS), nonNegativeIntegerSchema);

const namedRecordSchema = z.strictObject({ id: idSchema, name: localizedTextSchema });

const textRecordSchema = namedRecordSchema.extend({ text: localizedTextSchema });

const ruleSchema = textRecordSchema.extend({
  /** The loss of a model whose profile has this rule does not count towards rout tests. */
  lossIgnoredForRout: z.boolean().optional(),
});

/** A string cell, such as "4+", is the same in every language. */
const tableRowSchema = z.array(z.string().or(localizedTextSchema));

const coreRuleSchema = textRecordSchema.extend({
  table: z.strictObject({ header: tableRowSchema, rows: z.array(tableRowSchema) }).optional(),
});

const rulesetInfoSchema = z.strictObject({
  edition: z.string().min(1),
  dataVersion: positiveIntegerSchema,
  locales: z.array(z.enum(LANGUAGES)),
  /** A warband takes rout tests once it has lost this percentage of its models, rounded up. */
  routThresholdPercent: z.int().min(1).max(100).optional(),
  /** Display names of equipment slots. */
  slots: z.array(namedRecordSchema).optional(),
  /** Display names of skill lists and spell lists. */
  abilityLists: z.array(namedRecordSchema).optional(),
  coreRules: z.array(coreRuleSchema).optional(),
});

const archetypeLimitSchema = z.strictObject({
  archetype: z.enum(ARCHETYPES),
  min: nonNegativeIntegerSchema.optional(),
  max: nonNegativeIntegerSchema.optional(),
});

const warbandSchema = namedRecordSchema.extend({
  description: localizedTextSchema,
  ruleIds: idListSchema,
  minModels: nonNegativeIntegerSchema,
  maxModels: positiveIntegerSchema,
  archetypeLimits: z.array(archetypeLimitSchema),
  color: colorSchema.optional(),
  icon: iconSchema.optional(),
  /** The header illustration's gradient, from zenith to horizon. */
  skyColors: z.tuple([colorSchema, colorSchema, colorSchema]).optional(),
});

const equipmentOptionSchema = z.strictObject({
  equipmentId: idSchema,
  slot: idSchema,
  exclusive: z.boolean(),
  costOverride: nonNegativeIntegerSchema.nullable(),
});

const profileSchema = namedRecordSchema.extend({
  warbandId: idSchema,
  archetype: z.enum(ARCHETYPES),
  cost: nonNegativeIntegerSchema,
  stats: statLineSchema,
  modelsPerEntry: positiveIntegerSchema,
  maxEntries: positiveIntegerSchema,
  maxQuantity: positiveIntegerSchema,
  canBeWarleader: z.boolean(),
  skillSlots: nonNegativeIntegerSchema,
  spellSlots: nonNegativeIntegerSchema,
  skillLists: idListSchema,
  spellLists: idListSchema,
  equipmentOptions: z.array(equipmentOptionSchema),
  defaultEquipmentIds: idListSchema,
  mountOptions: idListSchema,
  ruleIds: idListSchema,
  icon: iconSchema.optional(),
});

const equipmentSchema = namedRecordSchema.extend({
  slot: idSchema,
  cost: nonNegativeIntegerSchema,
  rulesText: localizedTextSchema,
  requiresMount: z.boolean().optional(),
});

/** Skills and spells have the same shape. */
const abilitySchema = textRecordSchema.extend({ listId: idSchema, cost: nonNegativeIntegerSchema });

const mountSchema = namedRecordSchema.extend({
  cost: nonNegativeIntegerSchema,
  stats: statLineSchema,
  ruleIds: idListSchema,
  icon: iconSchema.optional(),
});

export const rulesetDataSchema = z.strictObject({
  ruleset: rulesetInfoSchema,
  warbands: z.array(warbandSchema),
  profiles: z.array(profileSchema),
  equipment: z.array(equipmentSchema),
  skills: z.array(abilitySchema),
  spells: z.array(abilitySchema),
  mounts: z.array(mountSchema),
  rules: z.array(ruleSchema),
});

export type LocalizedText = z.infer<typeof localizedTextSchema>;
export type StatLine = z.infer<typeof statLineSchema>;
export type Rule = z.infer<typeof ruleSchema>;
export type CoreRule = z.infer<typeof coreRuleSchema>;
export type RulesetInfo = z.infer<typeof rulesetInfoSchema>;
export type Warband = z.infer<typeof warbandSchema>;
export type UnitProfile = z.infer<typeof profileSchema>;
export type Equipment = z.infer<typeof equipmentSchema>;
export type Ability = z.infer<typeof abilitySchema>;
export type Mount = z.infer<typeof mountSchema>;
export type RulesetData = z.infer<typeof rulesetDataSchema>;
