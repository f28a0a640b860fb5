import type { Schemas } from '@/api/types';

export type RichDocument = Schemas['RichDocument'];
export type GlyphTable = Schemas['GlyphTable'];
export type RichParagraph = Schemas['RichParagraph'];
export type RichTable = Schemas['RichTable'];
export type RichTableCell = Schemas['RichTableCell'];
export type RichCellBlock = RichTableCell['blocks'][number];
export type RichTextInline = Schemas['RichTextInline'];
export type FormulaSegment = Schemas['FormulaSegment'];

const DEFAULT_IMAGE_LABEL = 'Figure';

function listLeafBlocks(document: RichDocument): RichCellBlock[] {
  return document.blocks.flatMap((block) =>
    block.type === 'table' ? block.rows.flat().flatMap((cell) => cell.blocks) : [block],
  );
}

/** Returns the server-relative URL of each image. */
export function listImageUrls(document: RichDocument): string[] {
  return listLeafBlocks(document).flatMap((block) => (block.type === 'image' ? [block.url] : []));
}

export function getImageLabel(description?: string): string {
  return description || DEFAULT_IMAGE_LABEL;
}

export function getParagraphLabel({ inlines }: RichParagraph): string {
  return inlines.map((inline) => (inline.type === 'formula' ? inline.label : inline.text)).join('');
}

/** Returns the document as a screen reader's label. */
export function getSpokenText(document: RichDocument): string {
  return listLeafBlocks(document)
    .map((block) =>
      block.type === 'image' ? getImageLabel(block.description) : getParagraphLabel(block),
    )
    .join(' ');
}
