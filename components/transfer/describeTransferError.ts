import type { TFunction } from 'i18next';

import { MAX_ENTRY_COUNT, MAX_POINTS_BUDGET, MIN_POINTS_BUDGET } from '@/logic/lists/limits';
import {
  MAX_BACKUP_LIST_COUNT,
  MAX_BACKUP_MEGABYTES,
  MAX_LINK_KILOBYTES,
} from '@/logic/transfer/limits';
import type { TransferError } from '@/logic/transfer/types';

/** The interpolation values of every message that states a limit. */
export const TRANSFER_LIMITS = {
  maxMegabytes: MAX_BACKUP_MEGABYTES,
  maxKilobytes: MAX_LINK_KILOBYTES,
  maxListCount: MAX_BACKUP_LIST_COUNT,
  maxEntryCount: MAX_ENTRY_COUNT,
  minBudget: MIN_POINTS_BUDGET,
  maxBudget: MAX_POINTS_BUDGET,
};

export function describeTransferError(
  error: TransferError,
  t: TFunction,
): { title: string; message: string } {
  if (error.code !== 'invalidList') {
    return {
      title: t(`transfer.errors.${error.code}.title`),
      message: t(`transfer.errors.${error.code}.message`, TRANSFER_LIMITS),
    };
  }
  const title =
    error.listIndex === null
      ? t('transfer.errors.invalidList.linkTitle')
      : t('transfer.errors.invalidList.backupTitle', { listNumber: error.listIndex + 1 });
  return { title, message: t(`transfer.errors.invalidList.${error.field}`, TRANSFER_LIMITS) };
}
