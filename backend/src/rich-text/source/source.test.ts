import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { isStorableText } from '../../common/validation/field-schemas.js';
import { toPlainText } from '../rich-document.js';
import { type RichBlock, richDocumentSchema, type TypesetResult } from '../rich-text.schemas.js';
import { buildDocument } from './build-document.js';
import { extractFormulas } from './extract-formulas.js';

/** Parses `source` with each formula standing as a label that holds its TeX. */
function parseSource(source: string): TypesetResult {
  const { text, formulas, errors } = extractFormulas(source);
  const result = buildDocument(
    text,
    formulas.map(({ tex }) => [{ type: 'formula', label: tex, segments: [] }]),
    new Map([['/uploads/1', { width: 4, height: 3 }]]),
  );
  return { document: result.document, errors: [...errors, ...result.errors] };
}

function getBlocks(source: string): RichBlock[] {
  return parseSource(source).document.blocks;
}

function getBlockTexts(source: string): string[] {
  return getBlocks(source).map((block) => toPlainText({ blocks: [block] }));
}

function getCellTexts(source: string): string[][] {
  const rows = getBlocks(source).flatMap((block) => (block.type === 'table' ? block.rows : []));
  return rows.map((row) => row.map(toPlainText));
}

function listTexs(source: string): string[] {
  return extractFormulas(source).formulas.map(({ tex }) => tex);
}

describe('formulas', () => {
  it.each([
    ['a $x$ b', ['x']],
    ['a $ x $b', [' x ']],
    [String.raw`a \(x\) b`, ['x']],
    ['a $$x$$ b', ['x']],
    ['$x$$y$', ['x', 'y']],
    [String.raw`$\text{if $x$}$`, [String.raw`\text{if $x$}`]],
    [String.raw`$\$5$`, [String.raw`\$5`]],
    [String.raw`Add \ce{H_{2}O} now`, [String.raw`\ce{H_{2}O}`]],
    [String.raw`\$5 and \$6`, []],
  ])('finds the inline formulas of %s', (source, expectedTexs) => {
    expect(listTexs(source)).toEqual(expectedTexs);
  });

  it.each(['a\n$$x$$\nb', String.raw`a \[x\] b`, String.raw`a \begin{align}x\end{align} b`])(
    'centres the display formula of %j',
    (source) => {
      expect(getBlocks(source)).toMatchObject([{}, { isCentered: true }, {}]);
    },
  );

  it('keeps closing punctuation with its display formula', () => {
    expect(getBlockTexts('Find \\[x\\]\n?')).toEqual(['Find', String.raw`\displaystyle x?`]);
  });

  it('ends a nested environment at its own end', () => {
    const source = String.raw`\begin{array}{c}\begin{array}{c}1\end{array}\end{array}`;

    expect(extractFormulas(source).formulas).toMatchObject([{ source }]);
  });

  it('reports an unmatched dollar sign', () => {
    expect(parseSource('It costs $5').errors).toEqual([expect.stringContaining('Unmatched $')]);
  });

  it('reports TeX outside a formula', () => {
    expect(parseSource(String.raw`2 \times 3`).errors).toEqual([
      String.raw`"\times" is not supported outside a formula`,
    ]);
  });

  it('reports more than 1,000 formulas', () => {
    expect(parseSource('$x$ '.repeat(1001)).errors).toEqual([
      'The text has more than 1000 formulas',
    ]);
  });
});

describe('text', () => {
  it.each([
    '- 4',
    '>7',
    '# 1',
    '1. a',
    '2*3*4',
    'π*2p and σ*2s',
    'is ____ and ____',
    '(a+b)*c*(d+e)',
    '2 * 3 * 4',
    '|x| = 2',
    'a<b and b>c',
    '<script>x</script>',
    '&lt;',
    '[A](B)',
    String.raw`A\B`,
    'line 1\nline 2',
  ])('keeps %j literal', (text) => {
    expect(parseSource(text)).toEqual({
      document: { blocks: [{ type: 'paragraph', inlines: [{ type: 'text', text }] }] },
      errors: [],
    });
  });

  it.each([
    ['**a b**', { text: 'a b', isBold: true }],
    ['*a*', { text: 'a', isItalic: true }],
    ['***a***', { text: 'a', isBold: true, isItalic: true }],
    [String.raw`\textbf{a}`, { text: 'a', isBold: true }],
    ['<sub>2</sub>', { text: '2', script: 'sub' }],
    ['<sup>2+</sup>', { text: '2+', script: 'sup' }],
    ['a<br>b', { text: 'a\nb' }],
    [String.raw`50\% of \$2`, { text: '50% of $2' }],
  ])('converts %s', (source, expectedInline) => {
    expect(getBlocks(source)).toEqual([
      { type: 'paragraph', inlines: [{ type: 'text', ...expectedInline }] },
    ]);
  });

  it('starts a paragraph at a blank line', () => {
    expect(getBlockTexts('a\r\n \r\nb')).toEqual(['a', 'b']);
  });

  it('gives an empty source no blocks', () => {
    expect(getBlocks(' \n')).toEqual([]);
  });

  it('turns LaTeX lists into labelled paragraphs', () => {
    const source = String.raw`\begin{enumerate}\item a \begin{itemize}\item b\end{itemize}\item c \item[(P)] d\end{enumerate}`;

    expect(getBlockTexts(source)).toEqual(['1. a', '• b', '2. c', '(P) d']);
  });

  it('gives any mixture of markup a storable document without placeholders', () => {
    const token = fc.constantFrom(
      ...String.raw`$ $$ \[ \] \ce{ { } * ** <sub> </sub> | |-|-| & \\ \item[ ] ![ ](/uploads/1) \textbf{ \quad \foo{ \begin{tabular}{c} \end{tabular} x`.split(
        ' ',
      ),
      ' ',
      '\n',
      '\0',
      '\uD800',
      '\uFDD0',
    );

    fc.assert(
      fc.property(fc.array(token, { maxLength: 30, size: 'max' }), (tokens) => {
        const result = parseSource(tokens.join(''));
        richDocumentSchema.parse(result.document);
        expect(isStorableText(toPlainText(result.document))).toBe(true);
        expect(JSON.stringify(result)).not.toMatch(/[\uFDD0-\uFDD2]/);
      }),
      { seed: 1, numRuns: 5000 },
    );
  });
});

describe('tables', () => {
  it('does not split a cell at the pipe of a formula', () => {
    expect(getCellTexts('| I | II |\n|---|:-:|\n| $|x|$ | 2 |')).toEqual([
      ['I', 'II'],
      ['|x|', '2'],
    ]);
  });

  it('keeps the cells of a row that is longer than the header', () => {
    expect(getCellTexts('| a |\n|---|\n| b | c |')).toEqual([['a'], ['b', 'c']]);
  });

  it('keeps the text around a table', () => {
    expect(getBlockTexts('before\n| a |\n|---|\nafter')).toEqual(['before', 'a', 'after']);
  });

  it('allows an image in a cell', () => {
    expect(getBlocks('| ![Ring](/uploads/1) |\n|---|')).toMatchObject([
      { rows: [[{ blocks: [{ type: 'image', description: 'Ring' }] }]] },
    ]);
  });

  it('converts a centred tabular', () => {
    const source = String.raw`\begin{center}\begin{tabular}{|c|p{2cm}|}\hline a & $x & y$ \\ \hline b \& c & 2 \\ \hline\end{tabular}\end{center}`;

    expect(getCellTexts(source)).toEqual([
      ['a', 'x & y'],
      ['b & c', '2'],
    ]);
  });

  it('gives a multicolumn cell its span', () => {
    const source = String.raw`\begin{tabular}{cc}\multicolumn{2}{|c|}{a} \\ b & c\end{tabular}`;

    expect(getBlocks(source)).toMatchObject([{ rows: [[{ columnSpan: 2 }], [{}, {}]] }]);
  });

  it('reports a table with more than 20 columns', () => {
    expect(parseSource(`${'|a'.repeat(21)}|\n|---|`).errors).toEqual([
      expect.stringContaining('received 1 and 21'),
    ]);
  });
});
