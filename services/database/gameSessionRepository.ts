import { gameSessionSchema, type GameSession } from '@/logic/gameSession/schema';

import type { Database } from './openDatabase';

interface GameSessionRepository {
  /** Returns the sessions keyed by list id. A malformed row is skipped. */
  loadSessions(): Promise<Map<string, GameSession>>;
  saveSession(listId: string, session: GameSession): Promise<void>;
  deleteSession(listId: string): Promise<void>;
}

interface GameSessionRow {
  list_id: string;
  round: number;
  wounds: string;
}

const SELECT_SESSIONS = 'SELECT list_id, round, wounds FROM game_sessions WHERE json_valid(wounds)';

const REPLACE_SESSION = 'REPLACE INTO game_sessions (list_id, round, wounds) VALUES (?, ?, ?)';

const DELETE_SESSION = 'DELETE FROM game_sessions WHERE list_id = ?';

export function createGameSessionRepository(database: Database): GameSessionRepository {
  return {
    async loadSessions() {
      const sessions = new Map<string, GameSession>();
      for (const row of await database.read<GameSessionRow>(SELECT_SESSIONS)) {
        const lostWounds: unknown = JSON.parse(row.wounds);
        const result = gameSessionSchema.safeParse({ round: row.round, lostWounds });
        if (result.success) sessions.set(row.list_id, result.data);
      }
      return sessions;
    },

    saveSession(listId, { round, lostWounds }) {
      const params = [listId, round, JSON.stringify(lostWounds)];
      return database.write([{ sql: REPLACE_SESSION, params }]);
    },

    deleteSession(listId) {
      return database.write([{ sql: DELETE_SESSION, params: [listId] }]);
    },
  };
}
