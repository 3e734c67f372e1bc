import { useStore } from 'zustand';

import type { GameSession, Wound } from '@/logic/gameSession/schema';
import {
  getLostWounds,
  INITIAL_SESSION,
  setRound,
  toggleWound,
} from '@/logic/gameSession/sessionEdits';
import { useAppContext } from '@/store/AppProvider';

interface GameActions {
  toggleWound(entryId: string, wound: Wound): void;
  setRound(round: number): void;
  endGame(): void;
}

/** Returns INITIAL_SESSION while the list has no game in progress. */
export function useGameSession(listId: string): GameSession {
  const { gameSessionStore } = useAppContext();
  return useStore(gameSessionStore, (state) => state.sessions.get(listId) ?? INITIAL_SESSION);
}

/** Re-renders its caller only when a wound of `entryId` changes. */
export function useLostWounds(listId: string, entryId: string): readonly Wound[] {
  const { gameSessionStore } = useAppContext();
  return useStore(gameSessionStore, (state) =>
    getLostWounds(state.sessions.get(listId) ?? INITIAL_SESSION, entryId),
  );
}

/** Returns the actions on the list's game without subscribing to its state. */
export function useGameActions(listId: string): GameActions {
  const { gameSessionStore, services } = useAppContext();
  const { editSession, endGame } = gameSessionStore.getInitialState();
  return {
    toggleWound(entryId, wound) {
      services.playHaptic('impact');
      void editSession(listId, (session) => toggleWound(session, entryId, wound));
    },
    setRound(round) {
      services.playHaptic('selection');
      void editSession(listId, (session) => setRound(session, round));
    },
    endGame: () => void endGame(listId),
  };
}
