import { buildCopyName } from '../lists/listLifecycle';
import type { WarbandList } from '../lists/types';
import type { Ruleset } from '../ruleset/indexRuleset';
import type { BackupList } from './backup';
import { getContentKey } from './contentKey';
import { createImportedList } from './importedList';

export type RestoreAction = 'add' | 'copy' | 'skip';

export interface RestoreItem {
  action: RestoreAction;
  list: WarbandList;
}

interface RestoreOptions {
  ruleset: Ruleset;
  /** Appended to the name of a copy, such as "(copy)". */
  copySuffix: string;
  /** The suffix in every language, since an earlier restore may have run in another one. */
  allCopySuffixes: string[];
  /** The ids of the stored lists that are malformed, which a restore must not overwrite. */
  unreadableListIds?: string[];
  createId: () => string;
}

/** Returns one item per backup list, in order. No item to be stored has the id of a stored list. */
export function planRestore(
  backupLists: BackupList[],
  storedLists: WarbandList[],
  { ruleset, copySuffix, allCopySuffixes, unreadableListIds = [], createId }: RestoreOptions,
): RestoreItem[] {
  // Only stored lists count as duplicates, so equal lists within one backup are all restored.
  const storedKeys = new Set(storedLists.map((list) => getContentKey(list, list.notes)));
  const usedIds = new Set(storedLists.map((list) => list.id));

  function isStoredAs(list: BackupList, name: string): boolean {
    return storedKeys.has(getContentKey({ ...list, name }, list.notes));
  }

  function selectAction(list: BackupList): RestoreAction {
    if (isStoredAs(list, list.name)) return 'skip';
    if (!usedIds.has(list.id)) return 'add';
    const copyNames = allCopySuffixes.map((suffix) => buildCopyName(list.name, suffix));
    return copyNames.some((name) => isStoredAs(list, name)) ? 'skip' : 'copy';
  }

  return backupLists.map((backupList) => {
    const action = selectAction(backupList);
    if (action === 'add') usedIds.add(backupList.id);
    const { id, name, notes, createdAt, updatedAt } = backupList;
    const list = createImportedList(backupList, ruleset, createId, createdAt);
    const needsNewId = action === 'copy' || unreadableListIds.includes(id);
    return {
      action,
      list: {
        ...list,
        id: needsNewId ? list.id : id,
        name: action === 'copy' ? buildCopyName(name, copySuffix) : name,
        notes,
        updatedAt,
      },
    };
  });
}

export function getListsToStore(items: RestoreItem[]): WarbandList[] {
  return items.filter((item) => item.action !== 'skip').map((item) => item.list);
}
