import { findShareLinkParams } from './shareLink';

/**
 * Reduces an incoming share link to its two parameters, so that the router never parses the
 * punctuation or partial percent escapes that a chat app can attach. Other URLs pass unchanged.
 */
export function redirectSystemPath({ path }: { path: string }): string {
  const params = findShareLinkParams(path);
  return params ? `/import?list=${params.list}&v=${params.v ?? ''}` : path;
}
