import { rulesetDataSchema } from '@/logic/ruleset/schema';

import type { Diagnostic, RulesetFile, TextFile } from './types';

const rulesetFileSchema = rulesetDataSchema.partial();

interface ParseResult {
  files: RulesetFile[];
  errors: Diagnostic[];
}

/** Parses `textFiles` and applies the schema. A file with errors is omitted from `files`. */
export function parseRulesetFiles(textFiles: TextFile[]): ParseResult {
  const results = textFiles.map(parseRulesetFile);
  return {
    files: results.flatMap((result) => result.files),
    errors: results.flatMap((result) => result.errors),
  };
}

function parseRulesetFile({ filePath, text }: TextFile): ParseResult {
  let json: unknown;
  try {
    json = JSON.parse(text);
  } catch (error) {
    const message = `Malformed JSON (${String(error)})`;
    return { files: [], errors: [{ filePath, jsonPath: '$', message }] };
  }

  const result = rulesetFileSchema.safeParse(json);
  if (result.success) {
    return { files: [{ filePath, content: result.data }], errors: [] };
  }
  const errors = result.error.issues.map(({ path, message }) => ({
    filePath,
    jsonPath: formatJsonPath(path),
    message,
  }));
  return { files: [], errors };
}

function formatJsonPath(keys: PropertyKey[]): string {
  const segments = keys.map((key) => (typeof key === 'number' ? `[${key}]` : `.${String(key)}`));
  return `$${segments.join('')}`;
}
