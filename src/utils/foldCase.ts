/** Returns a comparison key that ignores case and character width. Uppercasing first equates ß with ss. */
export function foldCase(text: string): string {
  return text.normalize('NFKC').toUpperCase().toLowerCase();
}
