import type { GameSession } from '@/logic/gameSession/schema';
import { setRound, toggleWound } from '@/logic/gameSession/sessionEdits';
import { createListRepository } from '@/services/database/listRepository';
import { openDatabase, type Database } from '@/services/database/openDatabase';
import type { SqlConnection } from '@/services/types';
import { buildValidList } from '@/testing/listBuilders';
import { createSqlConnection, failInserts } from '@/testing/sqlConnection';

import { createGameSessionStore, type GameSessionStore } from './gameSessionStore';
import { createSaveStore, type SaveStore } from './saveStore';

let connection: SqlConnection;
let database: Database;
let saveStore: SaveStore;
let store: GameSessionStore;

beforeEach(async () => {
  connection = createSqlConnection();
  database = await openDatabase(connection);
  await createListRepository(database).saveLists([buildValidList(), buildValidList({ id: 'b' })]);
  saveStore = createSaveStore();
  store = await createGameSessionStore(database, saveStore);
});

function toggleCaptainWound(session: GameSession): GameSession {
  return toggleWound(session, 'captain', { target: 'model', modelIndex: 0, woundIndex: 1 });
}

async function loadStoredSessions(): Promise<ReadonlyMap<string, GameSession>> {
  return (await createGameSessionStore(database, createSaveStore())).getState().sessions;
}

it('stores each edit', async () => {
  await store.getState().editSession('raiders', toggleCaptainWound);
  await store.getState().editSession('raiders', (session) => setRound(session, 3));

  expect((await loadStoredSessions()).get('raiders')).toEqual({
    round: 3,
    lostWounds: { captain: [{ target: 'model', modelIndex: 0, woundIndex: 1 }] },
  });
});

it('removes a session whose only wound is restored', async () => {
  await store.getState().editSession('raiders', toggleCaptainWound);
  await store.getState().editSession('raiders', toggleCaptainWound);

  expect((await loadStoredSessions()).size).toBe(0);
});

it('ends the game of one list only', async () => {
  await store.getState().editSession('raiders', toggleCaptainWound);
  await store.getState().editSession('b', toggleCaptainWound);

  await store.getState().endGame('raiders');

  expect([...(await loadStoredSessions()).keys()]).toEqual(['b']);
});

it('keeps the session when its list is saved again', async () => {
  await store.getState().editSession('raiders', toggleCaptainWound);

  await createListRepository(database).saveLists([buildValidList({ name: 'Renamed' })]);

  expect((await loadStoredSessions()).has('raiders')).toBe(true);
});

it('deletes the stored session with its list', async () => {
  await store.getState().editSession('raiders', toggleCaptainWound);

  await createListRepository(database).deleteList('raiders');

  expect((await loadStoredSessions()).size).toBe(0);
});

it.each(['{"captain": [', '{"captain": 7}'])(
  'loads the other sessions when one has the wounds %s',
  async (wounds) => {
    await store.getState().editSession('b', toggleCaptainWound);
    await connection.runAsync("INSERT INTO game_sessions VALUES ('raiders', 2, ?)", [wounds]);

    expect([...(await loadStoredSessions()).keys()]).toEqual(['b']);
  },
);

it('stores the session on a retry after a failed write', async () => {
  const allowInserts = await failInserts(connection, 'game_sessions');
  await store.getState().editSession('raiders', (session) => setRound(session, 2));
  await allowInserts();

  await saveStore.getState().retryWrites();

  expect((await loadStoredSessions()).get('raiders')?.round).toBe(2);
});
