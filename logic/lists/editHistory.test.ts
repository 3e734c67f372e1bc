import { buildList } from '@/testing/listBuilders';

import { EMPTY_HISTORY, recordEdit, redoEdit, undoEdit } from './editHistory';

const initialStep = { list: buildList({ name: 'A' }), history: EMPTY_HISTORY };
const latestStep = ['B', 'C'].reduce(
  (step, name) => recordEdit(step, buildList({ name })),
  initialStep,
);

it('undoes the latest edit first', () => {
  expect(undoEdit(latestStep).list.name).toBe('B');
});

it('redoes the latest undo first', () => {
  expect(redoEdit(undoEdit(undoEdit(latestStep))).list.name).toBe('B');
});

it('can undo a redone edit', () => {
  expect(undoEdit(redoEdit(undoEdit(latestStep))).list.name).toBe('B');
});

it('discards the undone edits on a new edit', () => {
  const step = recordEdit(undoEdit(latestStep), buildList({ name: 'D' }));

  expect(step.history).toMatchObject({ undoStack: [{ name: 'A' }, { name: 'B' }], redoStack: [] });
});

it.each([undoEdit, redoEdit])('returns the same step from %p on an empty stack', (getNextStep) => {
  expect(getNextStep(initialStep)).toBe(initialStep);
});
