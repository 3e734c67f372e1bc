import type { RulesetData, RulesetInfo } from '@/logic/ruleset/schema';

import type { Located, RulesetFile } from './types';

export const COLLECTION_NAMES = [
  'warbands',
  'profiles',
  'equipment',
  'skills',
  'spells',
  'mounts',
  'rules',
] as const;

type CollectionName = (typeof COLLECTION_NAMES)[number];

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

/** Returns the field `key` of each item of `array`. */
export function locateItemFields<Item, Key extends keyof Item & string>(
  array: Located<Item[] | undefined>,
  key: Key,
): Located<Item[Key]>[] {
  return locateItems(array).map((item) => locateField(item, key));
}

/** Returns the `ruleIds` of each warband, profile and mount, as one array per record. */
export function locateRuleIdLists(files: RulesetFile[]): Located<string>[][] {
  return (['warbands', 'profiles', 'mounts'] as const)
    .flatMap((collectionName) => locateRecords(files, collectionName))
    .map((record) => locateItems(locateField(record, 'ruleIds')));
}
