import { indexRuleset } from '@/logic/ruleset/indexRuleset';
import { mergeRulesetFiles } from '@/logic/ruleset/mergeRulesetFiles';

import { checkDuplicateIds } from './checkDuplicateIds';
import { checkGeneratedFiles } from './checkGeneratedFiles';
import { checkProfileOptions } from './checkProfileOptions';
import { checkReferences } from './checkReferences';
import { checkCoreRuleTables, checkRulesetKey } from './checkRulesetInfo';
import { checkWarbandLimits } from './checkWarbandLimits';
import { checkIcons } from './icons';
import { measureTranslationCoverage, type TranslationCoverage } from './measureTranslationCoverage';
import { parseRulesetFiles } from './parseRulesetFiles';
import { readRulesetFiles } from './readRulesetFiles';
import type { Diagnostic } from './types';

interface CheckResult {
  errors: Diagnostic[];
  coverage: TranslationCoverage[];
}

/** Runs every check on the ruleset under `projectRoot`. */
export function checkProject(projectRoot: string): CheckResult {
  const { files, errors: parseErrors } = parseRulesetFiles(readRulesetFiles(projectRoot));
  // An unparsed file would make every reference to its records look dangling.
  if (parseErrors.length > 0) return { errors: parseErrors, coverage: [] };
  const rulesetKeyErrors = checkRulesetKey(files);
  if (rulesetKeyErrors.length > 0) return { errors: rulesetKeyErrors, coverage: [] };

  const data = mergeRulesetFiles(files.map((file) => file.content));
  const dataErrors = [
    ...checkDuplicateIds(files),
    ...checkReferences(files, data),
    ...checkWarbandLimits(files, data),
    ...checkProfileOptions(files, indexRuleset(data)),
    ...checkCoreRuleTables(files),
    ...checkIcons(files),
  ];
  return {
    // Generation needs valid icon names, so it is compared only once the data is valid.
    errors: dataErrors.length > 0 ? dataErrors : checkGeneratedFiles(files, projectRoot),
    coverage: measureTranslationCoverage(files),
  };
}
