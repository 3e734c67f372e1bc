import type { RulesetData } from './schema';

/** The content of one JSON file under data/ruleset. */
export type RulesetFileContent = Partial<RulesetData>;

/** Concatenates the arrays of `files` in order. One of the files must have the `ruleset` key. */
export function mergeRulesetFiles(files: RulesetFileContent[]): RulesetData {
  const ruleset = files.find((file) => file.ruleset)?.ruleset;
  if (!ruleset) {
    throw new Error('No ruleset file has the "ruleset" key');
  }
  return {
    ruleset,
    warbands: files.flatMap((file) => file.warbands ?? []),
    profiles: files.flatMap((file) => file.profiles ?? []),
    equipment: files.flatMap((file) => file.equipment ?? []),
    skills: files.flatMap((file) => file.skills ?? []),
    spells: files.flatMap((file) => file.spells ?? []),
    mounts: files.flatMap((file) => file.mounts ?? []),
    rules: files.flatMap((file) => file.rules ?? []),
  };
}
