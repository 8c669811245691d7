import { joinDetails } from '@/i18n';

import type { ColumnRole, ReportColumn, ReportRow } from './reportTable';
import { formatValue, isNegative, NOT_APPLICABLE, type ReportValue } from './valueFormat';

interface Cell extends ReportColumn {
  value: ReportValue;
}

export interface Figure {
  header: string;
  text: string;
  isNegative: boolean;
  isMoney: boolean;
}

/** The texts of one table row on a phone. */
interface RowLayout {
  tag: string;
  title: string;
  subtitle: string;
  figure: Figure | null;
  caption: string;
  details: Figure[];
}

function listCells(columns: ReportColumn[], { values }: ReportRow, ...roles: ColumnRole[]): Cell[] {
  return columns
    .map((column, index) => ({ ...column, value: values[index] ?? null }))
    .filter(({ role, value }) => roles.includes(role) && value !== NOT_APPLICABLE);
}

function formatCell({ role, header, value, format }: Cell): string {
  const text = formatValue(value, format);
  return role === 'subtitle' && typeof value === 'number' ? `${header}:\u00a0${text}` : text;
}

/** Leaves out unknown values, since a dash with no header says nothing. */
function joinCells(cells: Cell[]): string {
  return joinDetails(...cells.filter((cell) => cell.value !== null).map(formatCell));
}

function createFigure(cell: Cell): Figure {
  return {
    header: cell.header,
    text: formatCell(cell),
    isNegative: isNegative(cell.value),
    isMoney: cell.format.type === 'currency',
  };
}

export function layOutRow(columns: ReportColumn[], row: ReportRow): RowLayout {
  const [figureCell, ...otherValueCells] = listCells(columns, row, 'value', 'namedValue');
  return {
    tag: joinCells(listCells(columns, row, 'tag')),
    title: joinCells(listCells(columns, row, 'title')),
    subtitle: joinCells(listCells(columns, row, 'subtitle')),
    figure: figureCell ? createFigure(figureCell) : null,
    caption: joinDetails(
      figureCell?.role === 'namedValue' && figureCell.header,
      joinCells([...otherValueCells, ...listCells(columns, row, 'caption')]),
    ),
    details: listCells(columns, row, 'detail', 'term')
      .filter(({ role, value }) => role === 'detail' || value !== 0)
      .map(createFigure),
  };
}

export function getRowSection(
  columns: ReportColumn[],
  row: ReportRow,
): { title: string; detail: string } {
  return {
    title: joinCells(listCells(columns, row, 'section')),
    detail: joinCells(listCells(columns, row, 'sectionDetail')),
  };
}
