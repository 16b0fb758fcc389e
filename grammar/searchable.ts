/** Typed text without what people vary freely: outer spaces, letter case and accents. */
export function searchable(typed: string): string {
  return typed
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .trim()
    .toLowerCase();
}
