import {
  buildFormula,
  buildParagraph,
  buildSegment,
  buildTable,
  buildText,
} from '@test/fixtures/richBlocks';

import { splitIntoLines } from '../paragraphLayout';
import type { RichParagraph } from '../richDocument';
import { buildSegmentPath } from '../segmentPath';
import { getColumnWidths, sum } from '../tableLayout';

/** Writes each word as its text, with # for a formula segment. */
function describeLines(paragraph: RichParagraph): string[][] {
  return splitIntoLines(paragraph).map((words) =>
    words.map(({ parts }) =>
      parts.map((part) => (part.type === 'text' ? part.text : '#')).join(''),
    ),
  );
}

describe('splitIntoLines', () => {
  it('keeps punctuation with its formula', () => {
    const paragraph = buildParagraph(buildText('If ('), buildFormula('x'), buildText('), then'));

    expect(describeLines(paragraph)).toEqual([['If', '(#),', 'then']]);
  });

  it('lets a formula wrap between its segments', () => {
    const formula = buildFormula('a+b', [buildSegment(), buildSegment()]);

    expect(describeLines(buildParagraph(formula, buildText('.')))).toEqual([['#', '#.']]);
  });

  it('keeps a subscript inside its word', () => {
    const paragraph = buildParagraph(
      buildText('H'),
      buildText('2', { script: 'sub' }),
      buildText('O is'),
    );

    expect(describeLines(paragraph)).toEqual([['H2O', 'is']]);
  });

  it('starts a line at a line feed', () => {
    expect(describeLines(buildParagraph(buildText('a\nb')))).toEqual([['a'], ['b']]);
  });
});

describe('buildSegmentPath', () => {
  const glyphs = { x: 'm2-4l10 0z' };

  it('positions each glyph from the previous one', () => {
    const segment = buildSegment({ placements: '5 0 x,20 -7 x' });

    expect(buildSegmentPath(segment, glyphs)).toBe('M5 0m2-4l10 0zM25 -7m2-4l10 0z');
  });

  it('scales the glyph of a script', () => {
    expect(buildSegmentPath(buildSegment({ placements: '0 0 x 0.5' }), glyphs)).toBe(
      'M0 0m1-2l5 0z',
    );
  });

  it('draws a segment that has only rules', () => {
    expect(buildSegmentPath(buildSegment({ placements: '', path: 'M0 0h9v1z' }), glyphs)).toBe(
      'M0 0h9v1z',
    );
  });
});

describe('getColumnWidths', () => {
  it('stretches a narrow table to the available width', () => {
    const table = buildTable([[buildText('a'), buildText('b')]]);

    expect(getColumnWidths(table, 15, 300)).toEqual([150, 150]);
  });

  it('wraps long text to fit the available width', () => {
    const table = buildTable([[buildText('word '.repeat(40)), buildText('word '.repeat(20))]]);

    expect(sum(getColumnWidths(table, 15, 300))).toBeCloseTo(300);
  });

  it('never makes a column narrower than its formula', () => {
    const table = buildTable([[buildFormula('x', [buildSegment({ width: 10_000 })])]]);

    expect(getColumnWidths(table, 15, 300)[0]).toBeGreaterThan(660);
  });

  it('counts the columns that only a spanning cell covers', () => {
    const table = { ...buildTable([]), rows: [[{ blocks: [], columnSpan: 3 }]] };

    expect(getColumnWidths(table, 15, 300)).toEqual([100, 100, 100]);
  });
});
