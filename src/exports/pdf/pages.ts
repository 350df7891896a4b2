import escape from 'lodash/escape';
import sumBy from 'lodash/sumBy';
import { A4_SIZE_POINTS, type PageOrientation, type PrintDocument } from '../../services/print';
import type { DocumentContext } from '../documentContext';
import { layOutTextRow, type Block } from './blocks';
import { CONTENT_CSS } from './styles';

/** Blocks that stay on one page unless they fill more than half of it, such as a trip and its changes. */
export interface BlockGroup {
  blocks: Block[];
  /** Printed first on a page that this group begins or continues on, such as column headings. */
  pageHeader?: Block[];
  /** Returns what follows `pageHeader` on a page that this group continues on. */
  layOutContinuation?(): Block[];
}

/** A section starts on a new page. */
export type Section = BlockGroup[];

const MARGIN_PT = 32;
const FOOTER_HEIGHT_PT = 22;
const PAGE_NUMBER_WIDTH_PT = 90;
/** The part of the bottom margin that lies outside the page's element, so that rounding never adds a blank page. */
const SPARE_HEIGHT_PT = 16;

export function getContentWidthPt(orientation: PageOrientation): number {
  return A4_SIZE_POINTS[orientation].width - 2 * MARGIN_PT;
}

/** Distributes the blocks of `section` over pages of `pageHeightPt`. */
function paginateSection(section: Section, pageHeightPt: number): Block[][] {
  let page: Block[] = [];
  let freeHeightPt = pageHeightPt;
  const pages = [page];

  function startPage(headerBlocks: Block[]): void {
    page = headerBlocks;
    freeHeightPt = pageHeightPt - sumBy(headerBlocks, 'heightPt');
    pages.push(page);
  }

  for (const { blocks, pageHeader = [], layOutContinuation } of section) {
    const groupHeightPt = sumBy(blocks, 'heightPt');
    if (groupHeightPt > freeHeightPt && groupHeightPt <= pageHeightPt / 2) startPage([...pageHeader]);
    blocks.forEach((block, index) => {
      if (block.heightPt > freeHeightPt) {
        startPage(index > 0 && layOutContinuation ? [...pageHeader, ...layOutContinuation()] : [...pageHeader]);
      }
      page.push(block);
      freeHeightPt -= block.heightPt;
    });
  }
  return pages;
}

function createPageCss(orientation: PageOrientation): string {
  const { width, height } = A4_SIZE_POINTS[orientation];
  return `
@page{size:A4 ${orientation};margin:0}
section{position:relative;width:${width}pt;height:${height - SPARE_HEIGHT_PT}pt;padding:${MARGIN_PT}pt ${MARGIN_PT}pt 0}
section+section{page-break-before:always}
footer{position:absolute;bottom:${MARGIN_PT - SPARE_HEIGHT_PT - 8}pt}
@media screen{body{background:#CBD5E1}section{margin:16pt auto;background:#FFF}}`;
}

function joinBlocks(blocks: Block[]): string {
  return blocks.map(({ html }) => html).join('\n');
}

interface DocumentContent {
  /** The document's title, which is also the footer of each page. It fits one line. */
  title: string;
  orientation: PageOrientation;
  sections: Section[];
}

/** Paginates here, because WebKit repeats no table headings and expo-print offers no footer or page number. */
export function renderDocument({ t, options }: DocumentContext, content: DocumentContent): PrintDocument {
  const { title, orientation, sections } = content;
  const pageHeightPt = A4_SIZE_POINTS[orientation].height - 2 * MARGIN_PT - FOOTER_HEIGHT_PT;
  const pages = sections.flatMap((section) => paginateSection(section, pageHeightPt));
  const footerColumns = [
    { widthPt: getContentWidthPt(orientation) - PAGE_NUMBER_WIDTH_PT },
    { widthPt: PAGE_NUMBER_WIDTH_PT, alignsRight: true },
  ];
  const pagesHtml = pages.map((blocks, index) => {
    const pageLabel = t('exports.document.page', { pageNumber: index + 1, pageCount: pages.length });
    const footer = layOutTextRow(footerColumns, [`Wegbuch · ${title}`, pageLabel], 'muted', 'ruled');
    return `<section>\n${joinBlocks(blocks)}\n<footer>${joinBlocks(footer)}</footer></section>`;
  });
  const html = `<!DOCTYPE html>
<html lang="${options.language}"><head><meta charset="utf-8"><title>${escape(title)}</title>
<style>${CONTENT_CSS}${createPageCss(orientation)}</style></head>
<body>${pagesHtml.join('\n')}</body></html>`;
  return { html, orientation };
}
