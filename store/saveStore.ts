import { createStore, type StoreApi } from 'zustand';

type Write = () => Promise<void>;

export interface SaveState {
  /** The last write of each key, for the keys whose last write failed. */
  failedWrites: ReadonlyMap<string, Write>;
  /**
   * Runs `write` and records a failure for `retryWrites`; never rejects. `write` must store the
   * state of the record `key` as it is when `write` runs, so that a retry is never stale.
   */
  runWrite(key: string, write: Write): Promise<void>;
  retryWrites(): Promise<void>;
}

export type SaveStore = StoreApi<SaveState>;

export function createSaveStore(): SaveStore {
  return createStore<SaveState>()((set, get) => ({
    failedWrites: new Map(),

    async runWrite(key, write) {
      try {
        await write();
      } catch {
        set({ failedWrites: new Map(get().failedWrites).set(key, write) });
        return;
      }
      const failedWrites = new Map(get().failedWrites);
      if (failedWrites.delete(key)) set({ failedWrites });
    },

    async retryWrites() {
      for (const [key, write] of get().failedWrites) await get().runWrite(key, write);
    },
  }));
}
