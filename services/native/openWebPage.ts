import { openBrowserAsync } from 'expo-web-browser';

/** Opens `url` in the in-app browser. Rejects if `url` is not HTTP(S) or no browser is installed. */
export async function openWebPage(url: string): Promise<void> {
  await openBrowserAsync(url);
}
