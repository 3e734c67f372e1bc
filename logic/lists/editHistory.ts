import type { WarbandList } from './types';

/** Earlier and undone versions of one list. The last element of each stack is the nearest. */
export interface EditHistory {
  undoStack: WarbandList[];
  redoStack: WarbandList[];
}

export interface HistoryStep {
  list: WarbandList;
  history: EditHistory;
}

export const EMPTY_HISTORY: EditHistory = { undoStack: [], redoStack: [] };

export function recordEdit({ list, history }: HistoryStep, editedList: WarbandList): HistoryStep {
  return { list: editedList, history: { undoStack: [...history.undoStack, list], redoStack: [] } };
}

export function undoEdit(step: HistoryStep): HistoryStep {
  const { undoStack, redoStack } = step.history;
  const list = undoStack.at(-1);
  if (!list) return step;
  const history = { undoStack: undoStack.slice(0, -1), redoStack: [...redoStack, step.list] };
  return { list, history };
}

export function redoEdit(step: HistoryStep): HistoryStep {
  const { undoStack, redoStack } = step.history;
  const list = redoStack.at(-1);
  if (!list) return step;
  const history = { undoStack: [...undoStack, step.list], redoStack: redoStack.slice(0, -1) };
  return { list, history };
}

/** Applies `transformList` to the current list and to every version in its history. */
export function mapVersions(
  { list, history }: HistoryStep,
  transformList: (list: WarbandList) => WarbandList,
): HistoryStep {
  const undoStack = history.undoStack.map(transformList);
  const redoStack = history.redoStack.map(transformList);
  return { list: transformList(list), history: { undoStack, redoStack } };
}
