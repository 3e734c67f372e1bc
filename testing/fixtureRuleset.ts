import { indexRuleset } from '@/logic/ruleset/indexRuleset';
import type { RulesetData, UnitProfile } from '@/logic/ruleset/schema';

import {
  BASE_STATS,
  buildAbility,
  buildEquipment,
  buildEquipmentOption,
  buildProfile,
  buildText,
} from './rulesetBuilders';

const characterOptions: Partial<UnitProfile> = {
  canBeWarleader: true,
  skillSlots: 2,
  skillLists: ['combat'],
  defaultEquipmentIds: ['sword'],
  mountOptions: ['warhorse'],
  equipmentOptions: [
    buildEquipmentOption('sword', 'weapon', { costOverride: 0 }),
    buildEquipmentOption('great-axe', 'weapon'),
    buildEquipmentOption('lance', 'weapon'),
    buildEquipmentOption('helmet', 'gear'),
    buildEquipmentOption('shield', 'gear'),
  ],
};

const casterOptions: Partial<UnitProfile> = { spellSlots: 1, spellLists: ['hedge'] };

/** A small ruleset for tests, so that rebalancing the bundled data changes no test. */
export const fixtureRulesetData: RulesetData = {
  ruleset: {
    edition: '1.4',
    dataVersion: 1,
    locales: ['en', 'fr', 'es'],
    routThresholdPercent: 25,
    slots: [{ id: 'weapon', name: buildText('Hand weapon') }],
    coreRules: [
      {
        id: 'to-hit',
        name: buildText('To hit'),
        text: buildText('Roll one die per attack.'),
        table: {
          header: [buildText('Skill'), buildText('Roll')],
          rows: [[buildText('Equal'), '4+']],
        },
      },
    ],
  },
  warbands: [
    {
      id: 'mercenaries',
      name: buildText('Mercenaries'),
      description: buildText('Soldiers for hire.'),
      ruleIds: ['paid-in-coin'],
      minModels: 3,
      maxModels: 15,
      archetypeLimits: [
        { archetype: 'leader', min: 1, max: 1 },
        { archetype: 'hero', min: 0, max: 2 },
      ],
    },
    {
      id: 'horde',
      name: buildText('Horde'),
      description: buildText('Many and loud.'),
      ruleIds: [],
      minModels: 1,
      maxModels: 250,
      archetypeLimits: [],
      color: '#4C6B1F',
      icon: 'boar',
    },
  ],
  profiles: [
    buildProfile('captain', 'Captain', {
      ...characterOptions,
      archetype: 'leader',
      cost: 60,
      stats: { M: 4, WS: 5, BS: 4, S: 4, T: 4, W: 2, I: 5, A: 2, Ld: 9 },
      maxEntries: 1,
      maxQuantity: 1,
      ruleIds: ['hold-the-line'],
    }),
    buildProfile('champion', 'Champion', {
      ...characterOptions,
      archetype: 'hero',
      cost: 40,
      maxEntries: 2,
      maxQuantity: 2,
    }),
    buildProfile('wizard', 'Wizard', {
      ...casterOptions,
      archetype: 'hero',
      cost: 30,
      maxEntries: 1,
      maxQuantity: 1,
    }),
    buildProfile('scout', 'Scout', { archetype: 'specialist', cost: 20, ruleIds: ['infiltrate'] }),
    buildProfile('spearman', 'Spearman', {
      cost: 6,
      skillSlots: 1,
      skillLists: ['drill'],
      defaultEquipmentIds: ['shield', 'spear'],
      equipmentOptions: [
        buildEquipmentOption('shield', 'gear'),
        buildEquipmentOption('spear', 'weapon', { costOverride: 1 }),
      ],
    }),
    buildProfile('archer', 'Archer', { cost: 27 }),
    buildProfile('hound-pack', 'Hound Pack', { cost: 15, modelsPerEntry: 3, maxQuantity: 2 }),
    buildProfile('brute', 'Brute', {
      ...characterOptions,
      ...casterOptions,
      warbandId: 'horde',
      cost: 8,
      maxEntries: 200,
      ruleIds: ['hold-the-line'],
    }),
  ],
  equipment: [
    {
      ...buildEquipment('sword', 'Sword', 'weapon', 4),
      name: { en: 'Sword', fr: 'Épée', es: 'Espada' },
    },
    buildEquipment('great-axe', 'Great axe', 'weapon', 8),
    { ...buildEquipment('lance', 'Lance', 'weapon', 10), requiresMount: true },
    buildEquipment('spear', 'Spear', 'weapon', 3),
    buildEquipment('helmet', 'Helmet', 'gear', 5),
    buildEquipment('shield', 'Shield', 'gear', 3),
  ],
  skills: [
    buildAbility('duellist', 'Duellist', 'combat', 10),
    buildAbility('iron-will', 'Iron Will', 'combat', 8),
    buildAbility('dodge', 'Dodge', 'combat', 6),
    buildAbility('drilled', 'Drilled', 'drill', 2),
  ],
  spells: [
    buildAbility('ward', 'Ward', 'hedge', 7),
    buildAbility('ember-bolt', 'Ember Bolt', 'hedge', 12),
  ],
  mounts: [
    {
      id: 'warhorse',
      name: buildText('Warhorse'),
      cost: 15,
      stats: { ...BASE_STATS, M: 8, BS: 0, Ld: 5 },
      ruleIds: ['trample'],
    },
    { id: 'griffon', name: buildText('Griffon'), cost: 55, stats: BASE_STATS, ruleIds: [] },
  ],
  rules: [
    {
      id: 'paid-in-coin',
      name: buildText('Paid in Coin'),
      text: buildText('Reroll one rout test.'),
    },
    {
      id: 'hold-the-line',
      name: buildText('Hold the Line'),
      text: buildText('Allies use this Ld.'),
    },
    { id: 'trample', name: buildText('Trample'), text: buildText('+1 S on the charge.') },
    // The only record without Spanish text.
    {
      id: 'infiltrate',
      name: buildText('Infiltrate'),
      text: { en: 'Deploy after the enemy.', fr: 'Se déploie après l’ennemi.' },
    },
  ],
};

export const fixtureRuleset = indexRuleset(fixtureRulesetData);
