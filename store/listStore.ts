import { createStore, type StoreApi } from 'zustand';

import { getDataUpdate, recordEvaluation } from '@/logic/lists/dataUpdate';
import {
  EMPTY_HISTORY,
  mapVersions,
  recordEdit,
  redoEdit,
  undoEdit,
  type EditHistory,
  type HistoryStep,
} from '@/logic/lists/editHistory';
import { createList, duplicateList, type NewListFields } from '@/logic/lists/listLifecycle';
import type { WarbandList } from '@/logic/lists/types';
import type { Ruleset } from '@/logic/ruleset/indexRuleset';
import type { ListRepository, UnreadableList } from '@/services/database/listRepository';
import type { AppServices } from '@/services/types';

import type { SaveStore } from './saveStore';

export type ListEdit = (list: WarbandList) => WarbandList;

/** Except for `importLists`, each action updates the state first and then writes its one list. */
export interface ListState {
  lists: ReadonlyMap<string, WarbandList>;
  /** Keyed by list id; not stored. */
  histories: ReadonlyMap<string, EditHistory>;
  unreadableLists: UnreadableList[];
  /** Not stored, so the notice returns at the next launch. */
  isUnreadableNoticeDismissed: boolean;
  dismissUnreadableNotice(): void;
  /** Returns the id of the new list. */
  createList(fields: NewListFields): string;
  duplicateList(listId: string, copySuffix: string): void;
  editList(listId: string, applyEdit: ListEdit): void;
  undoEdit(listId: string): void;
  redoEdit(listId: string): void;
  /** Records the list's evaluation under the current ruleset, without changing `updatedAt`. */
  acknowledgeDataUpdate(listId: string): void;
  deleteList(listId: string): void;
  /** Re-evaluates `lists` and writes them in one transaction. On failure, rejects and adds none. */
  importLists(lists: WarbandList[]): Promise<void>;
}

export type ListStore = StoreApi<ListState>;

export async function createListStore(
  repository: ListRepository,
  ruleset: Ruleset,
  saveStore: SaveStore,
  { createId, getCurrentTime }: Pick<AppServices, 'createId' | 'getCurrentTime'>,
): Promise<ListStore> {
  const storedLists = await repository.loadLists();

  return createStore<ListState>()((set, get) => {
    function writeList(listId: string): void {
      void saveStore.getState().runWrite(`list/${listId}`, () => {
        const list = get().lists.get(listId);
        return list ? repository.saveLists([list]) : repository.deleteList(listId);
      });
    }

    function putList(list: WarbandList, history: EditHistory = EMPTY_HISTORY): void {
      set(({ lists, histories }) => ({
        lists: new Map(lists).set(list.id, list),
        histories: new Map(histories).set(list.id, history),
      }));
      writeList(list.id);
    }

    function applyStep(listId: string, getNextStep: (step: HistoryStep) => HistoryStep): void {
      const list = get().lists.get(listId);
      if (!list) return;
      const nextStep = getNextStep({ list, history: get().histories.get(listId) ?? EMPTY_HISTORY });
      if (nextStep.list !== list) putList(nextStep.list, nextStep.history);
    }

    return {
      lists: new Map(storedLists.lists.map((list) => [list.id, list])),
      histories: new Map(),
      unreadableLists: storedLists.unreadableLists,
      isUnreadableNoticeDismissed: false,

      dismissUnreadableNotice: () => set({ isUnreadableNoticeDismissed: true }),

      createList(fields) {
        const list = recordEvaluation(createList(fields, createId(), getCurrentTime()), ruleset);
        putList(list);
        return list.id;
      },

      duplicateList(listId, copySuffix) {
        const list = get().lists.get(listId);
        if (list) putList(duplicateList(list, copySuffix, createId, getCurrentTime()));
      },

      editList(listId, applyEdit) {
        applyStep(listId, (step) => {
          const editedList = applyEdit(step.list);
          if (editedList === step.list) return step;
          const list = { ...editedList, updatedAt: getCurrentTime() };
          // A list that a data update changed keeps its old evaluation until the notice is shown.
          const hasPendingNotice = getDataUpdate(step.list, ruleset) !== null;
          return recordEdit(step, hasPendingNotice ? list : recordEvaluation(list, ruleset));
        });
      },

      undoEdit: (listId) => applyStep(listId, undoEdit),
      redoEdit: (listId) => applyStep(listId, redoEdit),

      acknowledgeDataUpdate(listId) {
        applyStep(listId, (step) => {
          if (step.list.dataVersion === ruleset.info.dataVersion) return step;
          // The history is re-evaluated too, so that an undo does not bring the notice back.
          return mapVersions(step, (list) => recordEvaluation(list, ruleset));
        });
      },

      deleteList(listId) {
        const lists = new Map(get().lists);
        const histories = new Map(get().histories);
        lists.delete(listId);
        histories.delete(listId);
        set({ lists, histories });
        writeList(listId);
      },

      async importLists(importedLists) {
        const evaluatedLists = importedLists.map((list) => recordEvaluation(list, ruleset));
        await repository.saveLists(evaluatedLists);
        const lists = new Map(get().lists);
        for (const list of evaluatedLists) lists.set(list.id, list);
        set({ lists });
      },
    };
  });
}
