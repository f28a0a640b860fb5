import { estimateWordWidth, splitIntoLines } from './paragraphLayout';
import type { RichCellBlock, RichTable, RichTableCell } from './richDocument';

const MIN_IMAGE_WIDTH = 120;
const MAX_IMAGE_WIDTH = 220;
/** Text wraps down to this width; a table that then does not fit scrolls. */
const MIN_WRAPPED_WIDTH_EM = 5;

export const CELL_PADDING = 8;

type WidthRange = { min: number; max: number };
type PositionedCell = { cell: RichTableCell; columnIndex: number; columnSpan: number };

export function sum(values: readonly number[]): number {
  return values.reduce((total, value) => total + value, 0);
}

export function positionCells(row: readonly RichTableCell[]): PositionedCell[] {
  const spans = row.map((cell) => cell.columnSpan ?? 1);
  return row.map((cell, index) => ({
    cell,
    columnIndex: sum(spans.slice(0, index)),
    columnSpan: cell.columnSpan ?? 1,
  }));
}

function measureBlock(block: RichCellBlock, fontSize: number): WidthRange {
  if (block.type === 'image') {
    return {
      min: MIN_IMAGE_WIDTH,
      max: Math.max(MIN_IMAGE_WIDTH, Math.min(block.width, MAX_IMAGE_WIDTH)),
    };
  }
  const lines = splitIntoLines(block).map((words) =>
    words.map((word) => estimateWordWidth(word, fontSize)),
  );
  const max = Math.max(...lines.map(sum));
  return { min: Math.max(...lines.flat(), Math.min(max, MIN_WRAPPED_WIDTH_EM * fontSize)), max };
}

function measureColumns(table: RichTable, fontSize: number): WidthRange[] {
  const columns: WidthRange[] = [];
  // Spanning cells come last, and add only the width that their columns lack.
  const cells = table.rows
    .flatMap(positionCells)
    .sort((left, right) => left.columnSpan - right.columnSpan);
  for (const { cell, columnIndex, columnSpan } of cells) {
    const blocks = cell.blocks.map((block) => measureBlock(block, fontSize));
    const spanned = Array.from(
      { length: columnSpan },
      (_, offset) => columns[columnIndex + offset] ?? { min: 0, max: 0 },
    );
    for (const bound of ['min', 'max'] as const) {
      const neededWidth =
        Math.max(0, ...blocks.map((block) => block[bound])) + 2 * CELL_PADDING + 2;
      const shortfall = Math.max(0, neededWidth - sum(spanned.map((column) => column[bound])));
      for (const column of spanned) column[bound] += shortfall / columnSpan;
    }
    spanned.forEach((column, offset) => (columns[columnIndex + offset] = column));
  }
  return columns.map(({ min, max }) => ({ min, max: Math.max(min, max) }));
}

/** Shares `availableWidth` among the columns. The sum exceeds it if the content needs more. */
export function getColumnWidths(
  table: RichTable,
  fontSize: number,
  availableWidth: number,
): number[] {
  const columns = measureColumns(table, fontSize);
  const minWidth = sum(columns.map(({ min }) => min));
  const maxWidth = sum(columns.map(({ max }) => max));
  if (minWidth >= availableWidth) return columns.map(({ min }) => min);
  if (maxWidth <= availableWidth)
    return columns.map(({ max }) => (max * availableWidth) / maxWidth);
  const share = (availableWidth - minWidth) / (maxWidth - minWidth);
  return columns.map(({ min, max }) => min + (max - min) * share);
}
