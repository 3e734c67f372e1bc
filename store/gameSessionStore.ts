import { createStore, type StoreApi } from 'zustand';

import type { GameSession } from '@/logic/gameSession/schema';
import { INITIAL_SESSION, isGameInProgress } from '@/logic/gameSession/sessionEdits';
import { createGameSessionRepository } from '@/services/database/gameSessionRepository';
import type { Database } from '@/services/database/openDatabase';

import type { SaveStore } from './saveStore';

interface GameSessionState {
  /** Keyed by list id. A list has a session only while its game is in progress. */
  sessions: ReadonlyMap<string, GameSession>;
  /** Applies `applyEdit` to the list's session, or to INITIAL_SESSION, and stores the result. */
  editSession(listId: string, applyEdit: (session: GameSession) => GameSession): Promise<void>;
  endGame(listId: string): Promise<void>;
}

export type GameSessionStore = StoreApi<GameSessionState>;

export async function createGameSessionStore(
  database: Database,
  saveStore: SaveStore,
): Promise<GameSessionStore> {
  const repository = createGameSessionRepository(database);
  const storedSessions = await repository.loadSessions();

  return createStore<GameSessionState>()((set, get) => {
    function writeSession(listId: string): Promise<void> {
      const session = get().sessions.get(listId);
      return session ? repository.saveSession(listId, session) : repository.deleteSession(listId);
    }

    return {
      sessions: storedSessions,

      editSession(listId, applyEdit) {
        const sessions = new Map(get().sessions);
        const session = applyEdit(sessions.get(listId) ?? INITIAL_SESSION);
        if (isGameInProgress(session)) sessions.set(listId, session);
        else sessions.delete(listId);
        set({ sessions });
        return saveStore.getState().runWrite(`gameSession/${listId}`, () => writeSession(listId));
      },

      endGame(listId) {
        return get().editSession(listId, () => INITIAL_SESSION);
      },
    };
  });
}
