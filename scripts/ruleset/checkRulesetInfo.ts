import { createDiagnostic } from './diagnostics';
import { locateField, locateItems, locateRulesetInfos } from './locateRecords';
import { RULESET_DIRECTORY } from './readRulesetFiles';
import type { Diagnostic, RulesetFile } from './types';

/** Reports a missing or repeated `ruleset` key. Files can be merged only if this reports nothing. */
export function checkRulesetKey(files: RulesetFile[]): Diagnostic[] {
  const [firstInfo, ...otherInfos] = locateRulesetInfos(files);
  if (!firstInfo) {
    const message = 'No file has the "ruleset" key';
    return [{ filePath: RULESET_DIRECTORY, jsonPath: '$.ruleset', message }];
  }
  return otherInfos.map((info) =>
    createDiagnostic(info, `Duplicate "ruleset" key, first in ${firstInfo.filePath}`),
  );
}

/** Reports rows of core rule tables whose cell count differs from the header's. */
export function checkCoreRuleTables(files: RulesetFile[]): Diagnostic[] {
  return locateRulesetInfos(files)
    .flatMap((info) => locateItems(locateField(info, 'coreRules')))
    .flatMap((coreRule) => {
      const table = locateField(coreRule, 'table');
      if (!table.value) return [];
      const columnCount = table.value.header.length;
      return locateItems(locateField({ ...table, value: table.value }, 'rows'))
        .filter((row) => row.value.length !== columnCount)
        .map((row) =>
          createDiagnostic(row, `Expected ${columnCount} cells, found ${row.value.length}`),
        );
    });
}
