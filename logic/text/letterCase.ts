/** Lower-cases the first letter for use inside a sentence, except in an acronym such as "AP bolt". */
export function lowerCaseFirstLetter(text: string): string {
  return text.replace(/^\p{Lu}(?!\p{Lu})/u, (letter) => letter.toLowerCase());
}

export function upperCaseFirstLetter(text: string): string {
  return text.replace(/^\p{Ll}/u, (letter) => letter.toUpperCase());
}
