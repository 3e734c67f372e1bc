import type { TFunction } from 'i18next';

import type { Language } from '../ruleset/constants';
import type { Ruleset } from '../ruleset/indexRuleset';

export interface ExportContext {
  ruleset: Ruleset;
  language: Language;
  translate: TFunction;
}

export type ExportFormat = 'text' | 'image' | 'pdf' | 'link';

export type PaperSize = 'a4' | 'letter';

export interface QrCode {
  /** The side length in modules, quiet zone included. */
  size: number;
  /** SVG path data of the dark modules, at one unit per module. */
  path: string;
}

export interface ExportStatLine {
  /** The profile's name, or a label such as "Mount: Warhorse". */
  label: string;
  /** In the order of `statLabels`. Dashes for a profile or mount that the ruleset lacks. */
  values: string[];
}

export interface ExportEntry {
  id: string;
  /** Such as "1× Captain “Aldric” (Warleader)". */
  title: string;
  /** SVG path data of the portrait. */
  iconPath: string;
  /** Such as "95 pts". */
  cost: string;
  /** Such as "shield, spear"; empty when the entry has no equipment. */
  equipment: string;
  /** Such as ["Skill: Duellist, Iron Will", "Spell: Ward"]. */
  abilities: string[];
  riderStatLine: ExportStatLine;
  mountStatLine: ExportStatLine | null;
  /** Such as "Rules: Hold the Line"; empty when the profile and its mount have no rules. */
  rules: string;
  modelCount: number;
  woundsPerModel: number;
}

export interface GlossarySection {
  title: string;
  terms: { id: string; name: string; text: string }[];
}

/** The translated content of an export. No field is escaped. */
export interface ExportDocument {
  language: Language;
  /** "INVALID" for a list with errors, otherwise null. */
  invalidLabel: string | null;
  title: string;
  warbandName: string;
  warbandColor: string;
  /** SVG path data of the crest's icon. */
  crestIconPath: string;
  /** Such as "164/350 pts". */
  points: string;
  statLabels: string[];
  entries: ExportEntry[];
  /** Such as "6 models — Edition 1.4". */
  footer: string;
  glossary: GlossarySection[];
  shareLink: string;
  /** Null when `shareLink` is too long for a scannable code. */
  qrCode: QrCode | null;
  labels: {
    noEntries: string;
    wounds: string;
    glossary: string;
    qrCaption: string;
  };
}

export type ExportImage =
  | { status: 'pending' | 'failed' | 'tooTall' }
  | { status: 'ready'; file: { uri: string; mimeType: string }; aspectRatio: number };

export type ExportNotice = 'copied' | 'copyFailed' | 'fileFailed' | 'shareFailed';
