import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { LANGUAGES } from '@/logic/ruleset/constants';
import { readBackup, type Backup } from '@/logic/transfer/backup';
import { planRestore, type RestoreItem } from '@/logic/transfer/restorePlan';
import { createFailure, createSuccess } from '@/logic/transfer/results';
import type { TransferResult } from '@/logic/transfer/types';
import { useAppContext } from '@/store/AppProvider';

export interface RestorePreview {
  backupCreatedAt: string;
  items: RestoreItem[];
}

interface BackupPicker {
  isPicking: boolean;
  /** Null until a file is picked. Cancelling the picker keeps the previous result. */
  result: TransferResult<RestorePreview> | null;
  pickBackup(): Promise<void>;
}

export function useBackupPicker(): BackupPicker {
  const { t } = useTranslation();
  const { listStore, ruleset, services } = useAppContext();
  const [isPicking, setIsPicking] = useState(false);
  const [result, setResult] = useState<BackupPicker['result']>(null);

  function buildPreview(backup: Backup): RestorePreview {
    const { lists, unreadableLists } = listStore.getState();
    const items = planRestore(backup.lists, [...lists.values()], {
      ruleset,
      copySuffix: t('lists.copySuffix'),
      allCopySuffixes: LANGUAGES.map((lng) => t('lists.copySuffix', { lng })),
      unreadableListIds: unreadableLists.map((list) => list.id),
      createId: services.createId,
    });
    return { backupCreatedAt: backup.createdAt, items };
  }

  async function pickBackup(): Promise<void> {
    setIsPicking(true);
    const backup = await services.pickFile().then(
      (file) => file && readBackup(file.byteCount, file.readText).finally(file.deleteCopy),
      () => createFailure('fileUnreadable'),
    );
    setIsPicking(false);
    if (!backup) return;
    if (!backup.success) services.playHaptic('error');
    setResult(backup.success ? createSuccess(buildPreview(backup.data)) : backup);
  }

  return { isPicking, result, pickBackup };
}
