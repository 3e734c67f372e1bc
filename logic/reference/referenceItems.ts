import { getEntryRuleTexts, getRuleTexts } from '../lists/entryRules';
import { evaluateNewEntry } from '../lists/recruitment';
import type { Ruleset } from '../ruleset/indexRuleset';
import { getWarbandProfiles } from '../ruleset/queries';
import type { Ability, Equipment, Mount, Warband } from '../ruleset/schema';
import type {
  CoreRuleItem,
  MountItem,
  ProfileItem,
  ReferenceItem,
  TextItem,
  WarbandItem,
} from './types';

export function getItemKey({ kind, id }: { kind: string; id: string }): string {
  return `${kind}:${id}`;
}

export function createEquipmentItem(equipment: Equipment): TextItem {
  const { id, name, rulesText, cost } = equipment;
  return { kind: 'equipment', id, name, text: rulesText, cost };
}

export function createAbilityItem(kind: 'skill' | 'spell', ability: Ability): TextItem {
  return { kind, id: ability.id, name: ability.name, text: ability.text, cost: ability.cost };
}

export function createMountItem(mount: Mount, ruleset: Ruleset): MountItem {
  const rules = getRuleTexts(mount.ruleIds, ruleset);
  return { kind: 'mount', id: mount.id, name: mount.name, mount, cost: mount.cost, rules };
}

export function getWarbandItems(ruleset: Ruleset): WarbandItem[] {
  return [...ruleset.warbands.values()].map((warband) => {
    return { kind: 'warband', id: warband.id, name: warband.name, warband };
  });
}

export function getProfileItems(warband: Warband, ruleset: Ruleset): ProfileItem[] {
  return getWarbandProfiles(warband.id, ruleset).map((profile) => {
    const entry = evaluateNewEntry(profile, ruleset);
    const { id, name, cost } = entry;
    const rules = getEntryRuleTexts(entry, ruleset);
    return { kind: 'profile', id, name, profile, warband, cost, rules };
  });
}

export function getCoreRuleItems(ruleset: Ruleset): CoreRuleItem[] {
  return (ruleset.info.coreRules ?? []).map((coreRule) => ({ kind: 'coreRule', ...coreRule }));
}

/** Returns everything that the Warband browser searches. */
export function getRulesetItems(ruleset: Ruleset): ReferenceItem[] {
  return [
    ...getWarbandItems(ruleset),
    ...getCoreRuleItems(ruleset),
    ...getRuleTexts([...ruleset.rules.keys()], ruleset),
    ...[...ruleset.equipment.values()].map(createEquipmentItem),
    ...[...ruleset.skills.values()].map((skill) => createAbilityItem('skill', skill)),
    ...[...ruleset.spells.values()].map((spell) => createAbilityItem('spell', spell)),
    ...[...ruleset.warbands.values()].flatMap((warband) => getProfileItems(warband, ruleset)),
    ...[...ruleset.mounts.values()].map((mount) => createMountItem(mount, ruleset)),
  ];
}
