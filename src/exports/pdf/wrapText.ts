// The phone's print engine cannot be asked for text sizes, so lines are broken here. The widths are upper bounds for
// Helvetica, Arial and Roboto: a line may end early, but it does not overflow.

const WIDTH_CLASSES_EM: [characters: string, widthEm: number][] = [
  [" \u00A0ijlI.,:;!|'’", 0.29],
  ['frt()[]-"„“”·', 0.36],
  ['/*', 0.44],
  ['cksvxyz', 0.53],
  ['abdeghnopquäöü0123456789€?_$', 0.58],
  ['ABEFJKLPSTVXYZÄß&#+<=>–', 0.68],
  ['CDGHNOQRUÖÜw', 0.78],
  ['mM%', 0.9],
];
const WIDTHS_EM = new Map(
  WIDTH_CLASSES_EM.flatMap(([characters, widthEm]) =>
    [...characters].map((character) => [character, widthEm] as const),
  ),
);
const OTHER_LETTER_WIDTH_EM = 1.02;
const SYMBOL_WIDTH_EM = 1.4;
/** Symbols, East Asian scripts and emoji come after it. */
const LAST_LETTER = '\u2100';

function getCharacterWidthEm(character: string): number {
  return WIDTHS_EM.get(character) ?? (character <= LAST_LETTER ? OTHER_LETTER_WIDTH_EM : SYMBOL_WIDTH_EM);
}

function getTextWidthEm(text: string): number {
  let widthEm = 0;
  for (const character of text) widthEm += getCharacterWidthEm(character);
  return widthEm;
}

function wrapParagraph(paragraph: string, maxWidthEm: number): string[] {
  const lines: string[] = [];
  let line = '';
  let lineWidthEm = 0;

  function appendText(text: string): void {
    const widthEm = getTextWidthEm(text);
    const trailingSpaceEm = text.endsWith(' ') ? getCharacterWidthEm(' ') : 0;
    if (line !== '' && lineWidthEm + widthEm - trailingSpaceEm > maxWidthEm) {
      lines.push(line.trimEnd());
      line = '';
      lineWidthEm = 0;
    }
    line += text;
    lineWidthEm += widthEm;
  }

  for (const word of paragraph.match(/[^ -]*(?:-+ ?| |$)/g) ?? []) {
    if (getTextWidthEm(word.trimEnd()) <= maxWidthEm) appendText(word);
    else [...word].forEach(appendText);
  }
  return [...lines, line.trimEnd()];
}

/** Breaks `text` at line breaks, spaces and hyphens, and inside a word only if it is wider than `maxWidthEm`. */
export function wrapText(text: string, maxWidthEm: number): string[] {
  return text.split(/[\r\n\u2028\u2029]+/).flatMap((rawParagraph) => {
    const paragraph = rawParagraph.replace(/[ \u0000-\u001F]+/g, ' ');
    return getTextWidthEm(paragraph) <= maxWidthEm ? [paragraph] : wrapParagraph(paragraph, maxWidthEm);
  });
}
