import type { Archetype } from '../ruleset/constants';
import type { LocalizedText, Mount, UnitProfile, Warband } from '../ruleset/schema';

export type ListStatus = 'valid' | 'warnings' | 'invalid';

export interface ListEntry {
  id: string;
  profileId: string;
  /** The profile's last known name, shown if a data update removes the profile. */
  profileName: LocalizedText;
  /** The player's own name for the model; empty when there is none. */
  modelName: string;
  quantity: number;
  isWarleader: boolean;
  mountId: string | null;
  equipmentIds: string[];
  skillIds: string[];
  spellIds: string[];
}

export interface WarbandList {
  id: string;
  name: string;
  notes: string;
  warbandId: string;
  pointsBudget: number;
  /** ISO 8601 timestamps in UTC. Only the player's edits change `updatedAt`. */
  createdAt: string;
  updatedAt: string;
  /** In display order. */
  entries: ListEntry[];
  /**
   * The next four fields record the last evaluation, so that a data update can report what
   * changed. Screens show the result of `evaluateList`, never these.
   */
  dataVersion: number;
  status: ListStatus;
  totalPoints: number;
  errorCount: number;
}

export type OptionKind = 'equipment' | 'skill' | 'spell' | 'mount';

/** Identifies an item, skill, spell or mount. Ids are unique only within one kind. */
export interface OptionReference {
  kind: OptionKind;
  id: string;
}

export interface ResolvedOption extends OptionReference {
  /** Null when the ruleset does not contain the option. */
  name: LocalizedText | null;
  /** Null for a mount and for an unknown option. */
  text: LocalizedText | null;
  /** The cost at quantity 1. */
  unitCost: number;
}

export interface EvaluatedEntry {
  id: string;
  source: ListEntry;
  /** Null when a data update removed the profile. */
  profile: UnitProfile | null;
  /** The profile's name, or its last known name. */
  name: LocalizedText;
  /** Equipment, then skills, spells and the mount. */
  options: ResolvedOption[];
  mount: Mount | null;
  /** The cost of the profile and its options at quantity 1. */
  unitCost: number;
  cost: number;
  modelCount: number;
  /** False for an entry whose profile was removed, whatever `source.isWarleader` is. */
  isWarleader: boolean;
}

export type OptionInvalidParams =
  | { reason: 'warbandRemoved' | 'profileRemoved' | 'profileNotInWarband' | 'warleaderIneligible' }
  | { reason: 'quantityOver'; limit: number; count: number }
  | { reason: 'unknown' | 'notAllowed' | 'requiresMount' | 'slotConflict'; option: ResolvedOption }
  | { reason: 'tooManySkills' | 'tooManySpells'; option: ResolvedOption; limit: number };

/** `count` is the measured value and `limit` is the inclusive bound that it is compared with. */
interface LimitParams {
  count: number;
  limit: number;
}

export type IssueDetail =
  | { code: 'POINTS_OVER' | 'POINTS_UNSPENT' | 'MODELS_UNDER' | 'MODELS_OVER'; params: LimitParams }
  | { code: 'ARCHETYPE_MIN' | 'ARCHETYPE_MAX'; params: LimitParams & { archetype: Archetype } }
  | { code: 'MAX_ENTRIES'; params: LimitParams & { profileId: string } }
  | { code: 'WARLEADER_MISSING' | 'WARLEADER_MULTIPLE'; params: LimitParams }
  | { code: 'OPTION_INVALID'; params: OptionInvalidParams }
  | { code: 'UNTRANSLATED'; params: { count: number; firstName: LocalizedText } };

export type ValidationIssue = IssueDetail & {
  severity: 'error' | 'warning';
  entryId: string | null;
};

export interface ListEvaluation {
  /** Null when a data update removed the warband. */
  warband: Warband | null;
  entries: EvaluatedEntry[];
  totalPoints: number;
  modelCount: number;
  /** Errors come before warnings. */
  issues: ValidationIssue[];
  status: ListStatus;
}
