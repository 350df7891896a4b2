import deburr from 'lodash/deburr';
import uniq from 'lodash/uniq';

/** Normalises typed or pasted text: NFC, no outer whitespace, and no NUL, which PostgreSQL cannot store. */
export function normaliseText(text: string): string {
  return text.replaceAll('\0', '').normalize('NFC').trim();
}

/** Returns the form of `text` that searches compare. SQLite's own case folding covers ASCII only. */
export function createSearchKey(text: string): string {
  return normaliseText(text).toLowerCase().replaceAll('ß', 'ss').replace(/\s+/g, ' ');
}

const UMLAUT_SPELLINGS: Record<string, string> = { ä: 'ae', ö: 'oe', ü: 'ue' };

/** Returns a search key in ASCII spelling: "Münster" becomes "muenster" and "Café" becomes "cafe". */
export function createSearchTerm(text: string): string {
  return deburr(createSearchKey(text).replace(/[äöü]/g, (umlaut) => UMLAUT_SPELLINGS[umlaut] ?? umlaut));
}

/** Returns the text in which search terms are looked up. "Münster", "Muenster" and "Munster" all find "Münster". */
export function createSearchableText(text: string): string {
  return uniq([createSearchTerm(text), deburr(createSearchKey(text))]).join('\n');
}
