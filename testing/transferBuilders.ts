import { strFromU8 } from 'fflate';

import type { WarbandList } from '@/logic/lists/types';
import { buildBackup } from '@/logic/transfer/backup';
import type { TransferResult } from '@/logic/transfer/types';

/** Returns the data of a successful `result`, and throws on a failure. */
export function unwrapResult<Value>(result: TransferResult<Value>): Value {
  if (!result.success) throw new Error(`Expected a success, got ${JSON.stringify(result.error)}`);
  return result.data;
}

/** Builds the text of a backup made on 14 March 2026. */
export function buildBackupText(lists: WarbandList[]): string {
  return strFromU8(unwrapResult(buildBackup(lists, '2026-03-14T09:00:00.000Z')));
}
