/** Normalises typed or pasted text: NFC, no outer whitespace, and no NUL, which PostgreSQL cannot store. */
export function normaliseText(text: string): string {
  return text.replaceAll('\0', '').normalize('NFC').trim();
}

/** Returns the form of `text` that searches compare. SQLite's own case folding covers ASCII only. */
export function createSearchKey(text: string): string {
  return normaliseText(text).toLowerCase().replaceAll('ß', 'ss');
}
