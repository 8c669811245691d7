import { sum } from 'es-toolkit';

import { estimateTextWidthEm } from '@/components/ui/content/estimateTextWidth';
import type { PrintDocument } from '@/platform/pdfPrinter';

// WebKit on iOS does not repeat a table's header on each printed page, so the rows are split into
// one table for each page. Lengths are CSS pixels unless a name says otherwise.

const A4_PORTRAIT = { width: 595, height: 842, margin: 28 };
const A4_LANDSCAPE = { width: 842, height: 595, margin: 28 };

/** iOS prints 1.25 pixels to a point and Chromium 1.33, so the smaller count fits on both. */
const PIXELS_PER_POINT = 1.25;

const MAX_FONT_SIZE = 10;
const MIN_PORTRAIT_FONT_SIZE = 9;
const MAX_TEXT_WIDTH_EM = 26;

export const CELL_PADDING_EM = 0.6;
export const LINE_HEIGHT = 13;
export const ROW_PADDING = 4;

/** The running title, a header of up to three lines and the footer. */
const PAGE_FRAME_HEIGHT = 105;

export interface PageLayout {
  page: PrintDocument['page'];
  fontSize: number;
  /** The fraction of the table's width that each column takes. */
  columnFractions: number[];
  /** The rows of each page. The first page may have none. */
  pages: string[][][];
}

function measureContent(lengthPt: number, marginPt: number): number {
  return (lengthPt - 2 * marginPt) * PIXELS_PER_POINT;
}

/** A header wraps between its words, and so does a cell wider than `MAX_TEXT_WIDTH_EM`. */
function measureColumnEm(header: string, cells: string[]): number {
  const widthEm = Math.max(...[...header.split(' '), ...cells].map(estimateTextWidthEm));
  return Math.min(widthEm, MAX_TEXT_WIDTH_EM) + 2 * CELL_PADDING_EM;
}

function measureRowHeight(cells: string[]): number {
  const widthEm = Math.max(1, ...cells.map(estimateTextWidthEm));
  return Math.ceil(widthEm / MAX_TEXT_WIDTH_EM) * LINE_HEIGHT + 2 * ROW_PADDING;
}

function paginateRows(rows: string[][], pageHeight: number, firstPageHeight: number): string[][][] {
  let pageRows: string[][] = [];
  const pages = [pageRows];
  let remainingHeight = firstPageHeight;
  for (const row of rows) {
    const rowHeight = measureRowHeight(row);
    if (rowHeight > remainingHeight) {
      pageRows = [];
      pages.push(pageRows);
      remainingHeight = pageHeight;
    }
    pageRows.push(row);
    remainingHeight -= rowHeight;
  }
  return pages;
}

/** Turns the page to landscape for a wide table. The first page starts `summaryHeight` lower. */
export function layOutPages(
  headers: string[],
  rows: string[][],
  summaryHeight: number,
): PageLayout {
  const widthsEm = headers.map((header, index) =>
    measureColumnEm(
      header,
      rows.map((row) => row[index] ?? ''),
    ),
  );
  const tableWidthEm = sum(widthsEm);

  function fitFontSize({ width, margin }: PrintDocument['page']): number {
    return Math.min(MAX_FONT_SIZE, measureContent(width, margin) / tableWidthEm);
  }

  const page = fitFontSize(A4_PORTRAIT) >= MIN_PORTRAIT_FONT_SIZE ? A4_PORTRAIT : A4_LANDSCAPE;
  const pageHeight = measureContent(page.height, page.margin) - PAGE_FRAME_HEIGHT;
  return {
    page,
    fontSize: fitFontSize(page),
    columnFractions: widthsEm.map((widthEm) => widthEm / tableWidthEm),
    pages: paginateRows(rows, pageHeight, pageHeight - summaryHeight),
  };
}
