import type {
  RichBlock,
  RichCellBlock,
  RichInline,
  RichTableCell,
  TypesetResult,
} from '../rich-text.schemas.js';
import { convertEnvironments } from './convert-environments.js';
import {
  DISPLAY_PLACEHOLDER_START,
  INLINE_PLACEHOLDER_START,
  PLACEHOLDER_END,
} from './extract-formulas.js';
import { type InlineContext, parseInlines } from './parse-inlines.js';
import { type SourceCell, type SourceTable, splitTables } from './split-tables.js';

const MAX_TABLE_COLUMN_COUNT = 20;
const MAX_TABLE_ROW_COUNT = 100;

const IMAGE = String.raw`!\[(?<description>[^[\]\n${PLACEHOLDER_END}]*)\]\((?<url>[^()\s${PLACEHOLDER_END}]+)\)`;
const IMAGE_PATTERN = new RegExp(IMAGE, 'g');
const BLOCK_BOUNDARY_PATTERN = new RegExp(
  String.raw`\n\s*\n|${IMAGE}|${DISPLAY_PLACEHOLDER_START}(?<display>\d+${PLACEHOLDER_END})(?:\s*(?<punctuation>[.,;?])(?=\s|$))?`,
  'g',
);

export interface ImageSize {
  width: number;
  height: number;
}

interface DocumentContext extends InlineContext {
  imageSizes: ReadonlyMap<string, ImageSize>;
}

export function listSourceImageUrls(text: string): string[] {
  return Array.from(text.matchAll(IMAGE_PATTERN), (match) => match.groups?.url ?? '');
}

function buildParagraph(source: string, context: DocumentContext): RichCellBlock[] {
  const text = source
    .replace(/[ \t]+/g, ' ')
    .replace(/ ?\n ?/g, '\n')
    .trim()
    .replace(/^\\\\\s*|\s?\\\\$/g, '');
  const inlines = parseInlines(text, context);
  return inlines.length > 0 ? [{ type: 'paragraph', inlines }] : [];
}

function buildBoundaryBlock(match: RegExpExecArray, context: DocumentContext): RichCellBlock[] {
  const { display, punctuation = '', url, description = '' } = match.groups ?? {};
  if (display) {
    const inlines = parseInlines(INLINE_PLACEHOLDER_START + display + punctuation, context);
    return [{ type: 'paragraph', inlines, isCentered: true }];
  }
  if (!url) return [];
  const size = context.imageSizes.get(url);
  if (size) return [{ type: 'image', url, ...size, description }];
  context.errors.push(`Image "${url}" is not an uploaded image`);
  return [{ type: 'paragraph', inlines: [{ type: 'text', text: match[0] }] }];
}

function buildCellBlocks(text: string, context: DocumentContext): RichCellBlock[] {
  const blocks: RichCellBlock[] = [];
  let parsedLength = 0;
  for (const match of text.matchAll(BLOCK_BOUNDARY_PATTERN)) {
    blocks.push(...buildParagraph(text.slice(parsedLength, match.index), context));
    blocks.push(...buildBoundaryBlock(match, context));
    parsedLength = match.index + match[0].length;
  }
  return [...blocks, ...buildParagraph(text.slice(parsedLength), context)];
}

function buildCell({ text, columnSpan }: SourceCell, context: DocumentContext): RichTableCell {
  return { blocks: buildCellBlocks(text, context), ...(columnSpan > 1 && { columnSpan }) };
}

function buildTable(table: SourceTable, context: DocumentContext): RichBlock[] {
  const rowCount = table.rows.length;
  if (rowCount === 0) return [];
  const columnCount = Math.max(
    ...table.rows.map((row) => row.reduce((count, cell) => count + cell.columnSpan, 0)),
  );
  if (rowCount > MAX_TABLE_ROW_COUNT || columnCount > MAX_TABLE_COLUMN_COUNT) {
    context.errors.push(
      `A table may have ${MAX_TABLE_ROW_COUNT} rows and ${MAX_TABLE_COLUMN_COUNT} columns, received ${rowCount} and ${columnCount}`,
    );
    return buildCellBlocks(table.source, context);
  }
  const rows = table.rows.map((row) => row.map((cell) => buildCell(cell, context)));
  return [{ type: 'table', hasHeader: table.hasHeader, rows }];
}

/** Builds the document of `text`, whose formulas `extractFormulas` has replaced by placeholders. */
export function buildDocument(
  text: string,
  formulaInlines: readonly RichInline[][],
  imageSizes: ReadonlyMap<string, ImageSize>,
): TypesetResult {
  const context: DocumentContext = { formulaInlines, imageSizes, errors: [] };
  const blocks = splitTables(convertEnvironments(text)).flatMap((part) =>
    typeof part === 'string' ? buildCellBlocks(part, context) : buildTable(part, context),
  );
  return { document: { blocks }, errors: context.errors };
}
