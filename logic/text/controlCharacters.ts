/** Removes the control characters other than line feed and tab. */
export function removeControlCharacters(text: string): string {
  return text.replace(/[^\P{Cc}\n\t]/gu, '');
}
