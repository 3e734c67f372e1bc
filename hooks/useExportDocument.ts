import { useTranslation } from 'react-i18next';

import { buildExportDocument } from '@/logic/export/buildExportDocument';
import type { ExportDocument } from '@/logic/export/types';
import { resolveLanguage } from '@/logic/ruleset/localization';

import type { EvaluatedList } from './useListEvaluation';
import { useRuleset } from './useRuleset';

export function useExportDocument({ list, evaluation }: EvaluatedList): ExportDocument {
  const { t, i18n } = useTranslation();
  const ruleset = useRuleset();
  const language = resolveLanguage(i18n.language);
  return buildExportDocument(list, evaluation, { ruleset, language, translate: t });
}
