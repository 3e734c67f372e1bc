import { listSchema } from '@/logic/lists/listSchema';
import type { WarbandList } from '@/logic/lists/types';

import type { Database } from './openDatabase';

export interface UnreadableList {
  id: string;
  name: string;
}

export interface StoredLists {
  lists: WarbandList[];
  /** The lists whose rows are malformed. Those rows are left untouched. */
  unreadableLists: UnreadableList[];
}

export interface ListRepository {
  loadLists(): Promise<StoredLists>;
  /** Inserts or replaces `lists` in one transaction. */
  saveLists(lists: WarbandList[]): Promise<void>;
  deleteList(listId: string): Promise<void>;
}

/** A BLOB becomes NULL, because json_object would throw and fail the query for every list. */
function selectColumn(column: string): string {
  return `iif(typeof(${column}) = 'blob', NULL, ${column})`;
}

/** Malformed JSON becomes NULL. */
function selectJsonColumn(column: string): string {
  return `json(iif(json_valid(${column}), ${column}, NULL))`;
}

// Lists cross the native boundary as JSON, so that the number of calls is independent of the
// number of entries. `listSchema` rejects the NULL of a malformed column. NULL is a valid mount_id,
// so that column is cast instead.
const SELECT_LISTS = `
  SELECT CAST(id AS TEXT) AS id, CAST(name AS TEXT) AS name, json_object(
    'id', ${selectColumn('id')},
    'name', ${selectColumn('name')},
    'notes', ${selectColumn('notes')},
    'warbandId', ${selectColumn('warband_id')},
    'pointsBudget', ${selectColumn('points_budget')},
    'createdAt', ${selectColumn('created_at')},
    'updatedAt', ${selectColumn('updated_at')},
    'dataVersion', ${selectColumn('data_version')},
    'status', ${selectColumn('status')},
    'totalPoints', ${selectColumn('total_points')},
    'errorCount', ${selectColumn('error_count')},
    'entries', (
      SELECT json_group_array(json_object(
        'id', ${selectColumn('entries.id')},
        'profileId', ${selectColumn('profile_id')},
        'profileName', ${selectJsonColumn('profile_name')},
        'modelName', ${selectColumn('model_name')},
        'quantity', ${selectColumn('quantity')},
        'isWarleader', json(iif(is_warleader, 'true', 'false')),
        'mountId', CAST(mount_id AS TEXT),
        'equipmentIds', ${selectJsonColumn('equipment_ids')},
        'skillIds', ${selectJsonColumn('skill_ids')},
        'spellIds', ${selectJsonColumn('spell_ids')}
      ) ORDER BY sort_order)
      FROM entries WHERE list_id = lists.id
    )
  ) AS json FROM lists`;

// An upsert, because REPLACE would delete the row and cascade to the list's game session.
const UPSERT_LISTS = `
  INSERT INTO lists (id, name, notes, warband_id, points_budget, created_at, updated_at,
    data_version, status, total_points, error_count)
  SELECT value ->> 'id', value ->> 'name', value ->> 'notes', value ->> 'warbandId',
    value ->> 'pointsBudget', value ->> 'createdAt', value ->> 'updatedAt',
    value ->> 'dataVersion', value ->> 'status', value ->> 'totalPoints', value ->> 'errorCount'
  FROM json_each(?) WHERE true
  ON CONFLICT (id) DO UPDATE SET name = excluded.name, notes = excluded.notes,
    warband_id = excluded.warband_id, points_budget = excluded.points_budget,
    created_at = excluded.created_at, updated_at = excluded.updated_at,
    data_version = excluded.data_version, status = excluded.status,
    total_points = excluded.total_points, error_count = excluded.error_count`;

const DELETE_ENTRIES = `
  DELETE FROM entries WHERE list_id IN (SELECT value ->> 'id' FROM json_each(?))`;

const INSERT_ENTRIES = `
  INSERT INTO entries (list_id, sort_order, id, profile_id, profile_name, model_name, quantity,
    is_warleader, mount_id, equipment_ids, skill_ids, spell_ids)
  SELECT value ->> 'listId', value ->> 'sortOrder', value ->> 'id', value ->> 'profileId',
    value -> 'profileName', value ->> 'modelName', value ->> 'quantity', value ->> 'isWarleader',
    value ->> 'mountId', value -> 'equipmentIds', value -> 'skillIds', value -> 'spellIds'
  FROM json_each(?)`;

export function createListRepository(database: Database): ListRepository {
  return {
    async loadLists() {
      const storedLists: StoredLists = { lists: [], unreadableLists: [] };
      for (const row of await database.read<{ id: string; name: string; json: string }>(
        SELECT_LISTS,
      )) {
        const result = listSchema.safeParse(JSON.parse(row.json));
        if (result.success) storedLists.lists.push(result.data);
        else storedLists.unreadableLists.push({ id: row.id, name: row.name });
      }
      return storedLists;
    },

    saveLists(lists) {
      const listRows = JSON.stringify(lists.map((list) => ({ ...list, entries: undefined })));
      const entryRows = JSON.stringify(
        lists.flatMap((list) =>
          list.entries.map((entry, sortOrder) => ({ ...entry, listId: list.id, sortOrder })),
        ),
      );
      return database.write([
        { sql: UPSERT_LISTS, params: [listRows] },
        { sql: DELETE_ENTRIES, params: [listRows] },
        { sql: INSERT_ENTRIES, params: [entryRows] },
      ]);
    },

    deleteList(listId) {
      return database.write([{ sql: 'DELETE FROM lists WHERE id = ?', params: [listId] }]);
    },
  };
}
