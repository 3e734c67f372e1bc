import { getStringAsync, setStringAsync } from 'expo-clipboard';

import type { Clipboard } from '../types';

export const clipboard: Clipboard = {
  getText: () => getStringAsync(),
  async setText(text) {
    const isCopied = await setStringAsync(text);
    if (!isCopied) throw new Error('setStringAsync did not write to the clipboard');
  },
};
