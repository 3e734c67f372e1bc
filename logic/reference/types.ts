import type { RuleText } from '../lists/entryRules';
import type { Archetype } from '../ruleset/constants';
import type { CoreRule, LocalizedText, Mount, UnitProfile, Warband } from '../ruleset/schema';

interface NamedItem {
  /** Unique only within one kind. */
  id: string;
  name: LocalizedText;
}

export interface WarbandItem extends NamedItem {
  kind: 'warband';
  warband: Warband;
}

export interface ProfileItem extends NamedItem {
  kind: 'profile';
  profile: UnitProfile;
  warband: Warband;
  /** The cost of recruiting the profile, default equipment included. */
  cost: number;
  /** The profile's rules, then its default equipment. */
  rules: RuleText[];
}

export interface MountItem extends NamedItem {
  kind: 'mount';
  mount: Mount;
  cost: number;
  rules: RuleText[];
}

export interface CoreRuleItem extends CoreRule {
  kind: 'coreRule';
}

/** A rule, item of equipment, skill or spell. */
export interface TextItem extends RuleText {
  /** Absent for a rule, and in Play. */
  cost?: number;
  /** The entries of a list that have the item. */
  ownerNames?: LocalizedText[];
}

export type ReferenceItem = WarbandItem | ProfileItem | MountItem | CoreRuleItem | TextItem;

/** Names a heading that is interface text and not ruleset data. */
export type SectionKey =
  Archetype | 'warbands' | 'warbandRules' | 'unitRules' | 'mounts' | 'nameMatches' | 'textMatches';

export interface ReferenceSection<Item extends ReferenceItem = ReferenceItem> {
  title: SectionKey | LocalizedText;
  /** The warband's inclusive limit on the section's archetype. */
  limit?: { min: number; max: number };
  items: Item[];
}

/** An item that a chip names and a sheet shows in full. */
export type ChipItem = TextItem | MountItem;
