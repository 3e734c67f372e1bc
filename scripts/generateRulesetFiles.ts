import { writeFileSync } from 'node:fs';

import { buildGeneratedFiles } from './ruleset/buildGeneratedFiles';
import { formatDiagnostic } from './ruleset/diagnostics';
import { checkIcons } from './ruleset/icons';
import { parseRulesetFiles } from './ruleset/parseRulesetFiles';
import { readRulesetFiles } from './ruleset/readRulesetFiles';

const { files, errors: parseErrors } = parseRulesetFiles(readRulesetFiles(process.cwd()));
const errors = [...parseErrors, ...checkIcons(files)];

if (errors.length > 0) {
  console.error(errors.map(formatDiagnostic).join('\n'));
  process.exitCode = 1;
} else {
  for (const { filePath, text } of buildGeneratedFiles(files)) {
    writeFileSync(filePath, text);
    console.log(`Wrote ${filePath}`);
  }
}
