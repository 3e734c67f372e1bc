import { truncateCodePoints } from '../text/codePoints';

const DEFAULT_BASE_NAME = 'Musterhorn';
/** At four bytes per code point, the name stays below the 255-byte limit of both platforms. */
const MAX_BASE_NAME_LENGTH = 50;
/** A run of letters with their combining marks, digits, apostrophes and `()_-`. */
const SAFE_WORD_PATTERN = /(?:\p{L}\p{M}*|[\p{N}'’()_-])+/gu;

/** Returns a readable file name that iOS and Android accept, such as "A B v2.pdf". */
export function buildFileName(listName: string, extension: string): string {
  const words = listName.match(SAFE_WORD_PATTERN) ?? [];
  const baseName = truncateCodePoints(words.join(' '), MAX_BASE_NAME_LENGTH).trim();
  return `${/[\p{L}\p{N}]/u.test(baseName) ? baseName : DEFAULT_BASE_NAME}.${extension}`;
}
