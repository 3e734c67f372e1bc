import { applyFix, type Fix } from '@/logic/fixes/fix';
import * as entryEdits from '@/logic/lists/entryEdits';
import { addOption, removeOption } from '@/logic/lists/optionEdits';
import type { OptionReference, WarbandList } from '@/logic/lists/types';
import type { UnitProfile } from '@/logic/ruleset/schema';
import { useAppContext } from '@/store/AppProvider';
import type { ListEdit } from '@/store/listStore';

export interface ListEdits {
  setFields(fields: Partial<Pick<WarbandList, 'name' | 'pointsBudget' | 'notes'>>): void;
  addEntry(profile: UnitProfile): void;
  removeEntry(entryId: string): void;
  duplicateEntry(entryId: string): void;
  moveEntry(entryId: string, offset: number): void;
  setQuantity(entryId: string, quantity: number): void;
  setModelName(entryId: string, modelName: string): void;
  setWarleader(entryId: string, isWarleader: boolean): void;
  addOption(entryId: string, option: OptionReference): void;
  removeOptions(entryId: string, options: OptionReference[]): void;
  applyFix(fix: Fix): void;
  undo(): void;
  redo(): void;
}

/** Binds the pure edits to one list. Each call is one undo step, and is stored at once. */
export function useListEdits(listId: string): ListEdits {
  const { listStore, ruleset, services } = useAppContext();
  const { editList, undoEdit, redoEdit } = listStore.getInitialState();

  function editCurrentList(applyEdit: ListEdit): void {
    editList(listId, applyEdit);
  }

  function editWithHaptic(applyEdit: ListEdit): void {
    services.playHaptic('impact');
    editCurrentList(applyEdit);
  }

  return {
    setFields: (fields) => editCurrentList((list) => ({ ...list, ...fields })),
    addEntry: (profile) =>
      editWithHaptic((list) => entryEdits.addEntry(list, profile, services.createId())),
    removeEntry: (entryId) => editWithHaptic((list) => entryEdits.removeEntry(list, entryId)),
    duplicateEntry: (entryId) =>
      editWithHaptic((list) => entryEdits.duplicateEntry(list, entryId, services.createId())),
    moveEntry: (entryId, offset) =>
      editCurrentList((list) => entryEdits.moveEntry(list, entryId, offset)),
    setQuantity: (entryId, quantity) =>
      editCurrentList((list) => entryEdits.setQuantity(list, entryId, quantity)),
    setModelName: (entryId, modelName) =>
      editCurrentList((list) => entryEdits.setModelName(list, entryId, modelName)),
    setWarleader: (entryId, isWarleader) =>
      editCurrentList((list) =>
        isWarleader
          ? entryEdits.setWarleader(list, entryId)
          : entryEdits.clearWarleader(list, entryId),
      ),
    addOption: (entryId, option) =>
      editCurrentList((list) => addOption(list, entryId, option, ruleset)),
    removeOptions: (entryId, options) =>
      editCurrentList((list) =>
        options.reduce((editedList, option) => removeOption(editedList, entryId, option), list),
      ),
    applyFix: (fix) => editWithHaptic((list) => applyFix(list, fix, ruleset, services.createId())),
    undo: () => undoEdit(listId),
    redo: () => redoEdit(listId),
  };
}
