import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import type { TextFile } from './types';

export const RULESET_DIRECTORY = 'data/ruleset';

/** Reads every JSON file under the ruleset directory of `projectRoot`, sorted by path. */
export function readRulesetFiles(projectRoot: string): TextFile[] {
  const directory = path.join(projectRoot, RULESET_DIRECTORY);
  return readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter((relativePath) => relativePath.endsWith('.json'))
    .map((relativePath) => `${RULESET_DIRECTORY}/${relativePath.replaceAll(path.sep, '/')}`)
    .sort()
    .map((filePath) => ({
      filePath,
      text: readFileSync(path.join(projectRoot, filePath), 'utf8'),
    }));
}
