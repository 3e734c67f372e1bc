/** Joins the non-empty `parts` of a caption. No line starts with the separator. */
export function joinCaption(parts: (string | false | undefined)[]): string {
  return parts.filter(Boolean).join('\u00a0· ');
}
