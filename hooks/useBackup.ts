import { useState } from 'react';
import { useStore } from 'zustand';

import { BACKUP_MIME_TYPE, buildBackup, buildBackupFileName } from '@/logic/transfer/backup';
import { useAppContext } from '@/store/AppProvider';

import { useSettings } from './useSettings';
import { useShareLock } from './useShareLock';

const LOCK_KEY = 'backup';

type BackupError = 'tooLarge' | 'fileFailed' | 'shareFailed';

interface BackupState {
  hasLists: boolean;
  /** The lists that a backup omits. */
  unreadableListNames: string[];
  /** When a file was last passed to the share sheet, which the player may have cancelled. */
  lastBackupAt: string | null;
  isWriting: boolean;
  error: BackupError | null;
  shareBackup(): Promise<void>;
}

export function useBackup(): BackupState {
  const { listStore, services } = useAppContext();
  const { settings, updateSettings } = useSettings();
  const hasLists = useStore(listStore, (state) => state.lists.size > 0);
  const unreadableLists = useStore(listStore, (state) => state.unreadableLists);
  const [isWriting, setIsWriting] = useState(false);
  const [error, setError] = useState<BackupError | null>(null);
  const shareLock = useShareLock();

  function reportError(backupError: BackupError): void {
    shareLock.release(LOCK_KEY);
    services.playHaptic('error');
    setError(backupError);
  }

  async function shareBackup(): Promise<void> {
    if (!shareLock.acquire(LOCK_KEY)) return;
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

    shareLock.releaseAfterDelay(LOCK_KEY);
    await services.shareSheet.shareFile(file).then(
      () => updateSettings({ lastBackupAt: timestamp }),
      () => reportError('shareFailed'),
    );
  }

  return {
    hasLists,
    unreadableListNames: unreadableLists.map((list) => list.name),
    lastBackupAt: settings.lastBackupAt,
    isWriting,
    error,
    shareBackup,
  };
}
