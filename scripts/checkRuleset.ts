import { checkProject } from './ruleset/checkProject';
import { formatDiagnostic } from './ruleset/diagnostics';

const { errors, coverage } = checkProject(process.cwd());

for (const { language, textCount, gaps } of coverage) {
  console.log(`Coverage of "${language}": ${textCount - gaps.length}/${textCount} texts`);
  for (const gap of gaps) console.log(`  ${formatDiagnostic(gap)}`);
}

if (errors.length > 0) {
  console.error(errors.map((error) => `Error: ${formatDiagnostic(error)}`).join('\n'));
  process.exitCode = 1;
} else {
  console.log('The ruleset is valid.');
}
