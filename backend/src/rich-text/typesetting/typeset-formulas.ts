import type { LiteElement } from '@mathjax/src/js/adaptors/lite/Element.js';

import type { GlyphTable, RichInline } from '../rich-text.schemas.js';
import { buildSegment } from './build-segment.js';
import { type Drawing, flattenSvg, listChildElements } from './flatten-svg.js';
import { convertTex } from './mathjax.js';
import { prepareTex } from './prepare-tex.js';

/** Parts are joined up to this width, so `x = 1` never wraps and the app draws fewer views. */
const MAX_JOINED_WIDTH = 6500;
/** A lone symbol stays with what follows it, up to the width of an option on a small phone. */
const LONE_SYMBOL_WIDTH = 1500;
const MAX_JOINED_WIDTH_AFTER_LONE_SYMBOL = 11_000;
const MAX_OUTPUT_LENGTH = 150_000;

export type FormulaResult = { inlines: RichInline[] } | { error: string };

export interface FormulaBatch {
  results: [tex: string, result: FormulaResult][];
  glyphs: GlyphTable;
}

/** Returns the space that an `mjx-break` stands for, in thousandths of an em. */
function getBreakWidth({ attributes }: LiteElement): number {
  if (attributes.size) return ((Number(attributes.size) + 1) * 1000) / 18;
  const letterSpacing = /letter-spacing: (-?[\d.]+)/.exec(String(attributes.style))?.[1];
  return letterSpacing ? (Number(letterSpacing) + 1) * 1000 : 0;
}

/** Returns the breakable parts of each line; `\\` outside an environment starts a line. */
function splitLines(container: LiteElement): Drawing[][] {
  let line: Drawing[] = [];
  const lines = [line];
  for (const element of listChildElements(container)) {
    const previous = line.at(-1);
    if (element.kind === 'svg') {
      line.push(flattenSvg(element));
    } else if (element.attributes.newline) {
      line = [];
      lines.push(line);
    } else if (previous) {
      previous.width += getBreakWidth(element);
    }
  }
  return lines;
}

function groupNarrowParts(parts: Drawing[]): Drawing[][] {
  const groups: Drawing[][] = [];
  let groupWidth = Infinity;
  for (const part of parts) {
    const maxWidth =
      groupWidth < LONE_SYMBOL_WIDTH ? MAX_JOINED_WIDTH_AFTER_LONE_SYMBOL : MAX_JOINED_WIDTH;
    if (groupWidth + part.width > maxWidth) {
      groups.push([]);
      groupWidth = 0;
    }
    groups.at(-1)?.push(part);
    groupWidth += part.width;
  }
  return groups;
}

async function typesetFormula(tex: string, glyphs: GlyphTable): Promise<RichInline[]> {
  const { container, label } = await convertTex(prepareTex(tex));
  const lines = splitLines(container);
  const inlines = lines.flatMap((parts, index): RichInline[] => {
    const segments = groupNarrowParts(parts).map(buildSegment);
    if (index === 0) return [{ type: 'formula', label, segments }];
    return [
      { type: 'text', text: '\n' },
      { type: 'formula', label: '', segments },
    ];
  });
  if (JSON.stringify(inlines).length > MAX_OUTPUT_LENGTH) {
    throw new Error('The formula has too many symbols');
  }
  for (const { glyph } of lines.flat().flatMap((part) => part.placements)) {
    glyphs[glyph.id] = glyph.outline;
  }
  return inlines;
}

/** Typesets in the calling process. Untrusted TeX can exhaust its heap: use FormulaPool. */
export async function typesetFormulas(texs: readonly string[]): Promise<FormulaBatch> {
  const batch: FormulaBatch = { results: [], glyphs: {} };
  for (const tex of texs) {
    try {
      batch.results.push([tex, { inlines: await typesetFormula(tex, batch.glyphs) }]);
    } catch (error) {
      batch.results.push([tex, { error: error instanceof Error ? error.message : String(error) }]);
    }
  }
  return batch;
}
