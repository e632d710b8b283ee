import type { Content, CustomTableLayout, TableCell, TDocumentDefinitions } from 'pdfmake/interfaces';
import type { Sheet, SheetRow } from './sheet';

const INK = { text: '#1A1A2E', quiet: '#4B5563', brand: '#6C2BD9', red: '#B91C1C', onBrand: '#FFFFFF' };
const FILL = { bar: '#7C3AED', heading: '#F3F4F6', rule: '#E5E7EB', warning: '#FDECEC' };

// In points.
const PAPER_WIDTH = { A4: 595.28, LETTER: 612 };
const MARGIN = 48;
const CELL_PADDING = 5;
const SIDE_WIDTH = 220;

const padded = (ruleWidth: number): CustomTableLayout => ({
  hLineWidth: (index) => (index > 1 ? ruleWidth : 0),
  hLineColor: () => FILL.rule,
  vLineWidth: () => 0,
  paddingLeft: () => CELL_PADDING,
  paddingRight: () => CELL_PADDING,
  paddingTop: () => 4,
  paddingBottom: () => 4,
});

const pair = ([label, value]: [string, string], labelWidth: number, labelInk: string): Content => ({
  columns: [
    { text: label, width: labelWidth, color: labelInk },
    { text: value, width: SIDE_WIDTH - 2 * CELL_PADDING - labelWidth, bold: true, alignment: 'right' },
  ],
  margin: [0, 1.5],
});

// Every width is given as a number: in a column that takes "the rest", one long word would push the others off the page.
function parties({ kind, from, to, facts }: Sheet, width: number): Content {
  const left = { width: width - SIDE_WIDTH, margin: [0, 0, 24, 0] as [number, number, number, number] };
  return [
    {
      columns: [
        { ...left, text: from, fontSize: from.length > 40 ? 13 : 18, bold: true },
        {
          text: kind.toUpperCase(),
          fontSize: 15,
          bold: true,
          color: INK.brand,
          alignment: 'right',
          margin: [CELL_PADDING, 2],
        },
      ],
    },
    {
      columns: [
        {
          ...left,
          stack: [
            { text: to.label, color: INK.quiet, margin: [0, 1.5] },
            { text: to.name, fontSize: 11, bold: true },
            { text: to.address ?? '', color: INK.quiet, marginTop: 2 },
          ],
        },
        { width: SIDE_WIDTH, stack: facts.map((fact) => pair(fact, 70, INK.quiet)), marginLeft: CELL_PADDING },
      ],
      margin: [0, 18],
    },
  ];
}

const banner = (text: string, width: number): Content => ({
  table: {
    widths: [width - 2 * CELL_PADDING],
    body: [[{ text, bold: true, color: INK.red, fillColor: FILL.warning }]],
  },
  layout: padded(0),
  marginBottom: 14,
});

// A row is never split, so one that typed line breaks made taller than a page would be lost.
const onOneLine = (text: string) => text.replace(/\s+/g, ' ');

function ruledTable({ columns, rows }: Sheet, width: number): Content {
  const main = columns.findIndex((column) => column.width === undefined);
  const mainWidth = columns.reduce((left, column) => left - (column.width ?? 0) - 2 * CELL_PADDING, width);
  const alignment = (index: number) => (index > main ? 'right' : 'left');
  const headings = columns.map(({ heading }, index): TableCell => {
    return { text: heading, bold: true, color: INK.quiet, fillColor: FILL.heading, alignment: alignment(index) };
  });
  const cellsOf = ({ cells, notes, strong: bold }: SheetRow) =>
    cells.map((text, index): TableCell =>
      index === main && notes.length > 0
        ? { stack: [text, { text: notes.map(onOneLine).join('\n'), fontSize: 8, color: INK.quiet, marginTop: 1 }] }
        : { text, bold, alignment: alignment(index) },
    );
  return {
    table: {
      headerRows: 1,
      dontBreakRows: true,
      widths: columns.map((column) => column.width ?? mainWidth),
      body: [headings, ...rows.map(cellsOf)],
    },
    layout: padded(0.5),
  };
}

function totals({ subtotals, total }: Sheet, width: number): Content {
  const body: TableCell[][] = [
    [{ stack: subtotals.map((subtotal) => pair(subtotal, 120, INK.quiet)) }],
    [{ stack: [pair(total, 90, INK.onBrand)], fontSize: 11, bold: true, color: INK.onBrand, fillColor: INK.brand }],
  ];
  return {
    stack: [{ table: { widths: [SIDE_WIDTH - 2 * CELL_PADDING], body }, layout: padded(0) }],
    unbreakable: true,
    margin: [width - SIDE_WIDTH, 8, 0, 20],
  };
}

const closingWords = ({ closingWords: { heading, paragraphs } }: Sheet): Content => [
  { text: heading, bold: true, fontSize: 10, headlineLevel: 1 },
  ...paragraphs.map((text) => ({ text, color: INK.quiet, marginTop: 4 })),
];

export function layOut(sheet: Sheet): TDocumentDefinitions {
  const paperWidth = PAPER_WIDTH[sheet.paper];
  const width = paperWidth - 2 * MARGIN;
  return {
    info: { title: sheet.title, author: sheet.from, creator: 'Lotkeeper' },
    language: 'en',
    pageSize: sheet.paper,
    pageMargins: [MARGIN, MARGIN, MARGIN, MARGIN + 8],
    defaultStyle: { fontSize: 9, color: INK.text },
    background: { canvas: [{ type: 'rect', x: 0, y: 0, w: paperWidth, h: 14, color: FILL.bar }] },
    footer: (page, pages) => ({
      columns: [sheet.title, { text: `Page ${page} of ${pages}`, width: 80, alignment: 'right' }],
      fontSize: 8,
      color: INK.quiet,
      margin: [MARGIN, 18],
    }),
    // A heading is not left alone at the foot of a page.
    pageBreakBefore: ({ headlineLevel, startPosition }) => headlineLevel === 1 && startPosition.verticalRatio > 0.88,
    content: [
      parties(sheet, width),
      sheet.warning ? banner(sheet.warning, width) : [],
      ruledTable(sheet, width),
      totals(sheet, width),
      closingWords(sheet),
    ],
  };
}
