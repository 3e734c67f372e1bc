import type { WarbandList } from '@/logic/lists/types';
import { createListRepository } from '@/services/database/listRepository';
import { openDatabase } from '@/services/database/openDatabase';
import type { AppContext } from '@/store/createAppContext';

/** Reads the lists from SQLite, bypassing the store. */
export async function readStoredLists({ services }: AppContext): Promise<WarbandList[]> {
  const repository = createListRepository(await openDatabase(services.sqlConnection));
  return (await repository.loadLists()).lists;
}
