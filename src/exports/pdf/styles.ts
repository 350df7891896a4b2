const INK = '#0F172A';
const MUTED_INK = '#475569';
const RULE = '#CBD5E1';
const GOLD = '#FFD700';

export const CELL_PADDING_PT = 3;

export const TEXT_STYLES = {
  regular: { sizePt: 7.5, lineHeightPt: 10, isBold: false, color: INK },
  muted: { sizePt: 7.5, lineHeightPt: 10, isBold: false, color: MUTED_INK },
  bold: { sizePt: 7.5, lineHeightPt: 10, isBold: true, color: INK },
  body: { sizePt: 9, lineHeightPt: 13, isBold: false, color: INK },
  strong: { sizePt: 9, lineHeightPt: 13, isBold: true, color: INK },
  heading: { sizePt: 12, lineHeightPt: 17, isBold: true, color: INK },
  title: { sizePt: 22, lineHeightPt: 28, isBold: true, color: INK },
};

export type TextStyle = keyof typeof TEXT_STYLES;

// Borders are drawn inside the row, and text is never light on dark, since a printer may drop backgrounds.
export const ROW_STYLES = {
  plain: { paddingPt: 2, css: '', firstBlockCss: '' },
  ruled: { paddingPt: 3, css: '', firstBlockCss: `border-top:.5pt solid ${RULE}` },
  headings: { paddingPt: 4, css: 'background:#E2E8F0', firstBlockCss: '' },
  total: { paddingPt: 4, css: '', firstBlockCss: `border-top:1pt solid ${INK}` },
  note: { paddingPt: 3, css: 'background:#F1F5F9', firstBlockCss: `border-top:.5pt solid ${RULE}` },
  warning: { paddingPt: 3, css: 'background:#FEF3C7', firstBlockCss: `border-top:.5pt solid ${RULE}` },
  highlight: { paddingPt: 10, css: 'background:#FFFBE6', firstBlockCss: `border-top:2pt solid ${GOLD}` },
};

export type RowStyle = keyof typeof ROW_STYLES;

const TEXT_CSS = Object.entries(TEXT_STYLES).map(
  ([name, { sizePt, lineHeightPt, isBold, color }]) =>
    `p.${name}{font-size:${sizePt}pt;line-height:${lineHeightPt}pt;height:${lineHeightPt}pt;` +
    `font-weight:${isBold ? 700 : 400};color:${color}}`,
);

const ROW_CSS = Object.entries(ROW_STYLES).map(
  ([name, { paddingPt, css, firstBlockCss }]) =>
    `.row.${name}{${css}} .row.${name}.first{padding-top:${paddingPt}pt;${firstBlockCss}}`,
);

export const CONTENT_CSS = `
*{box-sizing:border-box;margin:0}
body{font-family:Helvetica,Arial,Roboto,sans-serif;-webkit-text-size-adjust:none;-webkit-print-color-adjust:exact}
p{white-space:nowrap}
.row{display:flex}
.row>div{flex:none;padding:0 ${CELL_PADDING_PT}pt}
.right{text-align:right}
${TEXT_CSS.join('\n')}
${ROW_CSS.join('\n')}`;
