import { useState } from 'react';

import { useServices } from './useServices';

interface CommunityChat {
  /** False in a build without a chat URL. */
  isAvailable: boolean;
  /** The reason why the last `openChat` call failed. */
  error: 'offline' | 'openFailed' | null;
  dismissError(): void;
  openChat(): Promise<void>;
}

export function useCommunityChat(): CommunityChat {
  const { appInfo, connectivity, openWebPage } = useServices();
  const [error, setError] = useState<CommunityChat['error']>(null);

  async function openChat(): Promise<void> {
    if (appInfo.chatUrl === null) return;
    const isOnline = await connectivity.isOnline();
    setError(isOnline ? null : 'offline');
    if (isOnline) await openWebPage(appInfo.chatUrl).catch(() => setError('openFailed'));
  }

  return {
    isAvailable: appInfo.chatUrl !== null,
    error,
    dismissError: () => setError(null),
    openChat,
  };
}
