import type { RulesetFileContent } from '@/logic/ruleset/mergeRulesetFiles';

/** In every type here, `filePath` is relative to the project root and uses forward slashes. */
export interface TextFile {
  filePath: string;
  text: string;
}

export interface RulesetFile {
  filePath: string;
  content: RulesetFileContent;
}

export interface JsonLocation {
  filePath: string;
  /** For example `$.profiles[2].ruleIds[0]`; `$` is the whole file. */
  jsonPath: string;
}

export interface Diagnostic extends JsonLocation {
  message: string;
}

export interface Located<Value> extends JsonLocation {
  value: Value;
}
