import { defaultWarbandColors } from '@/constants/theme';

import type { ListEvaluation, WarbandList } from '../lists/types';
import { STAT_KEYS } from '../ruleset/constants';
import { getCrestIconPath } from '../ruleset/icons';
import { localizeText } from '../ruleset/localization';
import { buildShareLink } from '../transfer/shareLink';
import { buildExportEntry } from './buildExportEntry';
import { buildGlossary } from './buildGlossary';
import { encodeQrCode } from './qrCode';
import type { ExportContext, ExportDocument } from './types';

/** Not translated: an organiser must recognise it in any language. */
const INVALID_LABEL = 'INVALID';

/** Builds the content that all export formats share. The list's private notes are left out. */
export function buildExportDocument(
  list: WarbandList,
  evaluation: ListEvaluation,
  context: ExportContext,
): ExportDocument {
  const { ruleset, language, translate } = context;
  const { warband, totalPoints, modelCount } = evaluation;
  const shareLink = buildShareLink(list);
  const models = translate('common.models', { count: modelCount });
  const edition = translate('common.edition', { edition: ruleset.info.edition });
  return {
    language,
    invalidLabel: evaluation.status === 'invalid' ? INVALID_LABEL : null,
    title: list.name,
    warbandName: warband
      ? localizeText(warband.name, language)
      : translate('common.removedWarband'),
    warbandColor: warband?.color ?? defaultWarbandColors.color,
    crestIconPath: getCrestIconPath(warband),
    points: translate('export.document.points', { totalPoints, pointsBudget: list.pointsBudget }),
    statLabels: STAT_KEYS.map((key) => translate(`common.stats.${key}`)),
    entries: evaluation.entries.map((entry) => buildExportEntry(entry, context)),
    footer: `${models} — ${edition}`,
    glossary: buildGlossary(evaluation, context),
    shareLink,
    qrCode: encodeQrCode(shareLink),
    labels: {
      noEntries: translate('export.document.noEntries'),
      wounds: translate('export.document.wounds'),
      glossary: translate('export.document.glossary'),
      qrCaption: translate('export.document.qrCaption'),
    },
  };
}
