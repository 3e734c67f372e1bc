import type { RulesetData, RulesetInfo } from '@/logic/ruleset/schema';

import type { Located, RulesetFile } from './types';

export type CollectionName = Exclude<keyof RulesetData, 'ruleset'>;

/** Returns the records of `collectionName` from all `files`, each with its location. */
export function locateRecords<Name extends CollectionName>(
  files: RulesetFile[],
  collectionName: Name,
): Located<RulesetData[Name][number]>[] {
  return files.flatMap(({ filePath, content }) => {
    const records: RulesetData[Name][number][] = content[collectionName] ?? [];
    return records.map((value, index) => ({
      filePath,
      jsonPath: `$.${collectionName}[${index}]`,
      value,
    }));
  });
}

/** Returns every `ruleset` object in `files`. Valid data has exactly one. */
export function locateRulesetInfos(files: RulesetFile[]): Located<RulesetInfo>[] {
  return files.flatMap(({ filePath, content }) =>
    content.ruleset ? [{ filePath, jsonPath: '$.ruleset', value: content.ruleset }] : [],
  );
}

export function locateField<Parent, Key extends keyof Parent & string>(
  parent: Located<Parent>,
  key: Key,
): Located<Parent[Key]> {
  return { ...parent, jsonPath: `${parent.jsonPath}.${key}`, value: parent.value[key] };
}

export function locateItems<Item>(array: Located<Item[] | undefined>): Located<Item>[] {
  return (array.value ?? []).map((value, index) => ({
    ...array,
    jsonPath: `${array.jsonPath}[${index}]`,
    value,
  }));
}
