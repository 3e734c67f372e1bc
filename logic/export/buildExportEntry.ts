import { getRuleTexts } from '../lists/entryRules';
import { getOptionName } from '../lists/optionName';
import type { EvaluatedEntry, OptionKind } from '../lists/types';
import { STAT_KEYS } from '../ruleset/constants';
import { getPortraitIconPath } from '../ruleset/icons';
import { localizeText } from '../ruleset/localization';
import type { StatLine } from '../ruleset/schema';
import { lowerCaseFirstLetter } from '../text/letterCase';
import type { ExportContext, ExportEntry, ExportStatLine } from './types';

function buildStatLine(label: string, stats: StatLine | undefined): ExportStatLine {
  return { label, values: STAT_KEYS.map((key) => String(stats?.[key] ?? '–')) };
}

function getOptionNames(entry: EvaluatedEntry, kind: OptionKind, context: ExportContext): string[] {
  const { language, translate } = context;
  return entry.options
    .filter((option) => option.kind === kind)
    .map((option) => getOptionName(option, translate, (text) => localizeText(text, language)));
}

/** Returns a label such as "Skill: Duellist, Iron Will", or '' when `names` is empty. */
function formatNames(
  kind: 'skill' | 'spell' | 'mount' | 'rules',
  names: string[],
  { translate }: ExportContext,
): string {
  return names.length > 0 ? translate(`export.document.${kind}`, { names: names.join(', ') }) : '';
}

function formatOptions(
  entry: EvaluatedEntry,
  kind: 'skill' | 'spell' | 'mount',
  context: ExportContext,
): string {
  return formatNames(kind, getOptionNames(entry, kind, context), context);
}

function formatRules({ profile, mount }: EvaluatedEntry, context: ExportContext): string {
  const ruleIds = new Set([...(profile?.ruleIds ?? []), ...(mount?.ruleIds ?? [])]);
  const rules = getRuleTexts([...ruleIds], context.ruleset);
  const names = rules.map((rule) => localizeText(rule.name, context.language));
  return formatNames('rules', names, context);
}

function formatTitle(entry: EvaluatedEntry, { language, translate }: ExportContext): string {
  const { quantity, modelName } = entry.source;
  const parts = [
    `${quantity}× ${localizeText(entry.name, language)}`,
    modelName && translate('export.document.modelName', { modelName }),
    entry.isWarleader && `(${translate('common.warleader')})`,
  ];
  return parts.filter(Boolean).join(' ');
}

export function buildExportEntry(entry: EvaluatedEntry, context: ExportContext): ExportEntry {
  const { language, translate } = context;
  const riderLabel = entry.profile
    ? localizeText(entry.name, language)
    : translate('common.removedProfile');
  const mountLabel = formatOptions(entry, 'mount', context);
  const skills = formatOptions(entry, 'skill', context);
  const spells = formatOptions(entry, 'spell', context);
  return {
    id: entry.id,
    title: formatTitle(entry, context),
    iconPath: getPortraitIconPath(entry.profile),
    cost: translate('common.points', { count: entry.cost }),
    equipment: getOptionNames(entry, 'equipment', context).map(lowerCaseFirstLetter).join(', '),
    abilities: [skills, spells].filter(Boolean),
    riderStatLine: buildStatLine(riderLabel, entry.profile?.stats),
    mountStatLine: mountLabel ? buildStatLine(mountLabel, entry.mount?.stats) : null,
    rules: formatRules(entry, context),
    modelCount: entry.modelCount,
    woundsPerModel: entry.profile?.stats.W ?? 0,
  };
}
