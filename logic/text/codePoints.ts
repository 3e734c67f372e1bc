export function countCodePoints(text: string): number {
  return [...text].length;
}

export function truncateCodePoints(text: string, maxLength: number): string {
  return [...text].slice(0, maxLength).join('');
}
