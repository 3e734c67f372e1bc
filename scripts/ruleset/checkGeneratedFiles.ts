import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { buildGeneratedFiles } from './buildGeneratedFiles';
import type { Diagnostic, RulesetFile } from './types';

/** Reports generated files under `projectRoot` that differ from what `files` would generate. */
export function checkGeneratedFiles(files: RulesetFile[], projectRoot: string): Diagnostic[] {
  return buildGeneratedFiles(files)
    .filter(({ filePath, text }) => {
      const absolutePath = path.join(projectRoot, filePath);
      return !existsSync(absolutePath) || readFileSync(absolutePath, 'utf8') !== text;
    })
    .map(({ filePath }) => ({
      filePath,
      jsonPath: '$',
      message: 'Missing or stale; run `npm run ruleset:generate`',
    }));
}
