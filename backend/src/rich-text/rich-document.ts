import type { RichCellBlock, RichDocument, RichInline } from './rich-text.schemas.js';
import { toScriptText } from './script-text.js';

function listLeafBlocks(document: RichDocument): RichCellBlock[] {
  return document.blocks.flatMap((block) =>
    block.type === 'table' ? block.rows.flat().flatMap((cell) => cell.blocks) : [block],
  );
}

export function listImageUrls(document: RichDocument): string[] {
  return listLeafBlocks(document).flatMap((block) => (block.type === 'image' ? [block.url] : []));
}

/** Lists the id of every glyph placement, with repetitions. */
export function listGlyphIds(document: RichDocument): string[] {
  return listLeafBlocks(document)
    .flatMap((block) => (block.type === 'paragraph' ? block.inlines : []))
    .flatMap((inline) => (inline.type === 'formula' ? inline.segments : []))
    .flatMap((segment) => segment.placements.split(','))
    .flatMap((placement) => placement.split(' ')[2] ?? []);
}

function getInlineText(inline: RichInline): string {
  if (inline.type === 'formula') return inline.label;
  return inline.script ? toScriptText(inline.text, inline.script) : inline.text;
}

/** Returns the document as one line of text, with formulas in Unicode instead of TeX. */
export function toPlainText(document: RichDocument): string {
  const text = listLeafBlocks(document)
    .map((block) =>
      block.type === 'image'
        ? `[${block.description || 'Figure'}]`
        : block.inlines.map(getInlineText).join(''),
    )
    .join(' ');
  return collapseWhitespace(text);
}

/** Replaces each run of white space by one space. For speed, a lone space is not matched. */
export function collapseWhitespace(text: string): string {
  return text.replace(/\s{2,}|[^\S ]/g, ' ').trim();
}

/** Returns the plain text, truncated to `maxLength` code points including the ellipsis. */
export function toExcerpt(document: RichDocument, maxLength: number): string {
  return truncateText(toPlainText(document), maxLength);
}

export function truncateText(text: string, maxLength: number): string {
  const codePoints = Array.from(text);
  if (codePoints.length <= maxLength) return text;
  return `${codePoints
    .slice(0, maxLength - 1)
    .join('')
    .trimEnd()}…`;
}
