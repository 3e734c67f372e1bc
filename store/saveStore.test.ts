import { createSaveStore, type SaveStore } from './saveStore';

let store: SaveStore;

beforeEach(() => {
  store = createSaveStore();
});

function getFailedKeys() {
  return [...store.getState().failedWrites.keys()];
}

function failWrite() {
  return Promise.reject(new Error('database or disk is full'));
}

it('records a failed write instead of rejecting', async () => {
  await store.getState().runWrite('a', failWrite);

  expect(getFailedKeys()).toEqual(['a']);
});

it('clears only the failure of the key that is then written', async () => {
  await store.getState().runWrite('a', failWrite);
  await store.getState().runWrite('b', failWrite);

  await store.getState().runWrite('a', async () => {});

  expect(getFailedKeys()).toEqual(['b']);
});

it('retries every failed write and keeps those that fail again', async () => {
  await store.getState().runWrite('a', failWrite);
  await store.getState().runWrite('b', jest.fn().mockImplementationOnce(failWrite));

  await store.getState().retryWrites();

  expect(getFailedKeys()).toEqual(['a']);
});

it('does not notify subscribers of an ordinary successful write', async () => {
  const onChange = jest.fn();
  store.subscribe(onChange);

  await store.getState().runWrite('a', async () => {});

  expect(onChange).not.toHaveBeenCalled();
});
