/** Joins the non-empty `parts` of a caption. */
export function joinCaption(parts: (string | false | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}
