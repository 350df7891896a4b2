import deburr from 'lodash/deburr';
import range from 'lodash/range';
import { decode } from 'windows-1252';

const MAX_LENGTH = 60;
const MIN_PURPOSE_LENGTH = 10;
const SEPARATOR = ' – ';

const ENCODABLE_CHARACTERS = new Set(decode(Uint8Array.from(range(256))));
const CONTROLS_AND_WHITESPACE = /[\s\u0000-\u001F\u007F-\u009F]+/g;
/** Zero-width characters and emoji variation selectors. */
const INVISIBLE_CHARACTERS = /[\u200B-\u200F\u2060]|[\uFE00-\uFE0F]/g;
/** DATEV rejects a leading comma, and `= + - @` start a formula in a spreadsheet. */
const UNSAFE_PREFIX = /^[\s,;=+\-@]+/;

function transliterateCharacter(character: string): string {
  if (ENCODABLE_CHARACTERS.has(character)) return character;
  const baseLetters = deburr(character.normalize('NFKD'));
  return [...baseLetters].every((letter) => ENCODABLE_CHARACTERS.has(letter)) ? baseLetters : '?';
}

function sanitiseText(text: string): string {
  return text
    .normalize('NFC')
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(CONTROLS_AND_WHITESPACE, ' ')
    .replace(/[^ -~]/gu, transliterateCharacter)
    .replace(UNSAFE_PREFIX, '');
}

/** Returns "purpose – partner" in at most 60 characters of Windows-1252. The purpose is shortened first. */
export function createBookingText(purpose: string, partnerName: string): string {
  const partnerText = sanitiseText(partnerName).trimEnd();
  const purposeLength = Math.max(MIN_PURPOSE_LENGTH, MAX_LENGTH - SEPARATOR.length - partnerText.length);
  const purposeText = sanitiseText(purpose).slice(0, purposeLength).trimEnd();
  return [purposeText, partnerText].filter(Boolean).join(SEPARATOR).slice(0, MAX_LENGTH).trimEnd();
}
