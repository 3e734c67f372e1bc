import { useRef, useState } from 'react';
import { useStore } from 'zustand';

import { BACKUP_MIME_TYPE, buildBackup, buildBackupFileName } from '@/logic/transfer/backup';
import { useAppContext } from '@/store/AppProvider';

import { useSettings } from './useSettings';

/** The share sheet's promise cannot end the lock, because on iOS it may never settle. */
const DOUBLE_TAP_LOCK_MS = 1000;

type BackupError = 'tooLarge' | 'fileFailed' | 'shareFailed';

interface BackupState {
  hasLists: boolean;
  lastBackupAt: string | null;
  isWriting: boolean;
  error: BackupError | null;
  shareBackup(): Promise<void>;
}

export function useBackup(): BackupState {
  const { listStore, services } = useAppContext();
  const { settings, updateSettings } = useSettings();
  const hasLists = useStore(listStore, (state) => state.lists.size > 0);
  const [isWriting, setIsWriting] = useState(false);
  const [error, setError] = useState<BackupError | null>(null);
  const isLockedRef = useRef(false);

  function reportError(backupError: BackupError): void {
    services.playHaptic('error');
    setError(backupError);
  }

  async function shareBackup(): Promise<void> {
    if (isLockedRef.current) return;
    const timestamp = services.getCurrentTime();
    const backup = buildBackup([...listStore.getState().lists.values()], timestamp);
    if (!backup.success) return reportError('tooLarge');

    setError(null);
    setIsWriting(true);
    const file = await services.fileExporter
      .writeFile(buildBackupFileName(timestamp), BACKUP_MIME_TYPE, backup.data)
      .catch(() => null);
    setIsWriting(false);
    if (!file) return reportError('fileFailed');

    isLockedRef.current = true;
    setTimeout(() => {
      isLockedRef.current = false;
    }, DOUBLE_TAP_LOCK_MS);
    await services.shareSheet.shareFile(file).then(
      () => updateSettings({ lastBackupAt: timestamp }),
      () => reportError('shareFailed'),
    );
  }

  return { hasLists, lastBackupAt: settings.lastBackupAt, isWriting, error, shareBackup };
}
