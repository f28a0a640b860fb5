import type { FormulaSegment, RichParagraph, RichTextInline } from './richDocument';

const UNITS_PER_EM = 250;
/** The math font has a smaller x-height than the system fonts. */
const FORMULA_SCALE = 1.1;
/** Generous for the system fonts, so that an estimated width is rarely too small. */
const CHARACTER_WIDTH_EM = 0.6;

type WordPart = RichTextInline | { type: 'segment'; segment: FormulaSegment };

/** Parts that stay on one line, such as a formula and the comma after it. */
export type Word = { parts: WordPart[]; hasTrailingSpace: boolean };

/** Returns the size in dp of one unit of a formula segment. */
export function getUnitSize(fontSize: number): number {
  return (fontSize * FORMULA_SCALE) / UNITS_PER_EM;
}

/** Splits a paragraph at its line breaks, and each line at the points where it may wrap. */
export function splitIntoLines({ inlines }: RichParagraph): Word[][] {
  const lines: Word[][] = [[]];

  function appendPart(part: WordPart): void {
    const line = lines.at(-1) ?? [];
    const word = line.at(-1);
    const isBetweenSegments = part.type === 'segment' && word?.parts.at(-1)?.type === 'segment';
    if (word && !word.hasTrailingSpace && !isBetweenSegments) word.parts.push(part);
    else line.push({ parts: [part], hasTrailingSpace: false });
  }

  function appendText(inline: RichTextInline): void {
    for (const token of inline.text.match(/\n| +|[^ \n]+/g) ?? []) {
      const word = lines.at(-1)?.at(-1);
      if (token === '\n') lines.push([]);
      else if (!token.startsWith(' ')) appendPart({ ...inline, text: token });
      else if (word) word.hasTrailingSpace = true;
    }
  }

  for (const inline of inlines) {
    if (inline.type === 'text') appendText(inline);
    else inline.segments.forEach((segment) => appendPart({ type: 'segment', segment }));
  }
  return lines;
}

export function listSegments({ parts }: Word): FormulaSegment[] {
  return parts.flatMap((part) => (part.type === 'segment' ? [part.segment] : []));
}

/** Returns the width in dp: exact for formulas, an estimate for text. */
export function estimateWordWidth({ parts, hasTrailingSpace }: Word, fontSize: number): number {
  const characterWidth = fontSize * CHARACTER_WIDTH_EM;
  return parts.reduce(
    (width, part) =>
      width +
      (part.type === 'segment'
        ? part.segment.width * getUnitSize(fontSize)
        : part.text.length * characterWidth),
    hasTrailingSpace ? characterWidth / 2 : 0,
  );
}
