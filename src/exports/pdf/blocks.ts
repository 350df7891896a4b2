import escape from 'lodash/escape';
import { CELL_PADDING_PT, ROW_STYLES, TEXT_STYLES, type RowStyle, type TextStyle } from './styles';
import { wrapText } from './wrapText';

/** HTML of a known height that a page break never divides. */
export interface Block {
  heightPt: number;
  html: string;
}

/** Plain text, which `layOutRow` escapes. An empty one takes no space. */
export type Paragraph = string | [text: string, style: TextStyle];

export interface Column {
  widthPt: number;
  alignsRight?: boolean;
}

interface Line {
  text: string;
  style: TextStyle;
}

/** A taller row becomes several blocks, so that it can continue on the next page. */
const MAX_BLOCK_LINE_COUNT = 6;
const BOLD_WIDTH_RATIO = 1.08;

function wrapCell(paragraphs: Paragraph[], { widthPt }: Column): Line[] {
  const lines: Line[] = [];
  for (const paragraph of paragraphs) {
    const [text, style] = typeof paragraph === 'string' ? ([paragraph, 'regular'] as const) : paragraph;
    if (text === '') continue;
    const { sizePt, isBold } = TEXT_STYLES[style];
    const maxWidthEm = (widthPt - 2 * CELL_PADDING_PT) / (sizePt * (isBold ? BOLD_WIDTH_RATIO : 1));
    for (const lineText of wrapText(text, maxWidthEm)) lines.push({ text: lineText, style });
  }
  return lines;
}

function renderCell(lines: Line[], { widthPt, alignsRight }: Column): Block {
  let heightPt = 0;
  let html = '';
  for (const { text, style } of lines) {
    heightPt += TEXT_STYLES[style].lineHeightPt;
    html += `<p class="${style}">${escape(text)}</p>`;
  }
  return { heightPt, html: `<div${alignsRight ? ' class="right"' : ''} style="width:${widthPt}pt">${html}</div>` };
}

/** `cells` holds the paragraphs of each column. This is the only way for text to enter a page's content. */
export function layOutRow(columns: Column[], cells: Paragraph[][], rowStyle: RowStyle): Block[] {
  const wrappedCells = columns.map((column, index) => ({ column, lines: wrapCell(cells[index] ?? [], column) }));
  const lineCount = Math.max(...wrappedCells.map(({ lines }) => lines.length));
  const { paddingPt } = ROW_STYLES[rowStyle];
  const blocks: Block[] = [];
  for (let startIndex = 0; startIndex < lineCount; startIndex += MAX_BLOCK_LINE_COUNT) {
    const endIndex = startIndex + MAX_BLOCK_LINE_COUNT;
    const parts = wrappedCells.map(({ column, lines }) => renderCell(lines.slice(startIndex, endIndex), column));
    const isFirst = startIndex === 0;
    const contentHeightPt = Math.max(...parts.map((part) => part.heightPt));
    const heightPt = contentHeightPt + (isFirst ? paddingPt : 0) + (endIndex >= lineCount ? paddingPt : 0);
    const attributes = `class="row ${rowStyle}${isFirst ? ' first' : ''}" style="height:${heightPt}pt"`;
    blocks.push({ heightPt, html: `<div ${attributes}>${parts.map(({ html }) => html).join('')}</div>` });
  }
  return blocks;
}

/** Lays out a row of one text per column, all in `textStyle`. */
export function layOutTextRow(columns: Column[], texts: string[], textStyle: TextStyle, rowStyle: RowStyle): Block[] {
  const cells = texts.map((text): Paragraph[] => [[text, textStyle]]);
  return layOutRow(columns, cells, rowStyle);
}

export function layOutParagraphs(widthPt: number, paragraphs: Paragraph[]): Block[] {
  return layOutRow([{ widthPt }], [paragraphs], 'plain');
}

export function createSpacer(heightPt: number): Block {
  return { heightPt, html: `<div style="height:${heightPt}pt"></div>` };
}
