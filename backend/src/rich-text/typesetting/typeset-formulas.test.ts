import svgpath from 'svgpath';
import { describe, expect, it } from 'vitest';

import type { FormulaSegment, RichInline } from '../rich-text.schemas.js';
import { getPathBounds } from './outlines.js';
import { typesetFormulas } from './typeset-formulas.js';

async function getInlines(tex: string): Promise<RichInline[]> {
  const [, result] = (await typesetFormulas([tex])).results[0]!;
  if ('error' in result) throw new Error(result.error);
  return result.inlines;
}

async function getSegments(tex: string): Promise<FormulaSegment[]> {
  return (await getInlines(tex)).flatMap((inline) =>
    inline.type === 'formula' ? inline.segments : [],
  );
}

describe('typesetFormulas', () => {
  it.each([
    [String.raw`6.6 \times 10^{-34}`, '6.6×10⁻³⁴'],
    [String.raw`\frac{a+b}{\sqrt{2}}`, '(a+b)/√2'],
    [String.raw`a \cos 30^\circ`, 'a cos 30°'],
    [String.raw`\ce{H2O <=> H+}`, 'H₂O ⇌ H⁺'],
    [String.raw`\begin{bmatrix}1&2\\3&4\end{bmatrix}`, '[1 2; 3 4]'],
    [String.raw`\displaystyle \begin{align*}a&=b\end{align*}`, 'a = b'],
    [String.raw`r &= 2`, 'r = 2'],
    [String.raw`x \tag{1}`, 'x (1)'],
    [String.raw`50% + x`, '50%+x'],
  ])('labels %s as %s', async (tex, label) => {
    expect(await getInlines(tex)).toMatchObject([{ label }]);
  });

  it('keeps a short equation in one segment', async () => {
    expect(await getSegments('x = 1')).toHaveLength(1);
  });

  it('keeps a number in scientific notation in one segment', async () => {
    expect(await getSegments(String.raw`6.62607015 \times 10^{-34} \mathrm{~J~s}`)).toHaveLength(1);
  });

  it('lets a long sum wrap at its operators', async () => {
    expect((await getSegments('a+b+c+d+e+f+g+h+i+j')).length).toBeGreaterThan(1);
  });

  it('starts a line at a line break', async () => {
    expect(await getInlines(String.raw`a \\ b`)).toMatchObject([
      { type: 'formula' },
      { text: '\n' },
      { type: 'formula' },
    ]);
  });

  it('draws the rules of an array', async () => {
    const [segment] = await getSegments(String.raw`\begin{array}{c|c}1&2\end{array}`);
    const { left, right } = getPathBounds(svgpath(segment!.path!));

    expect(right - left).toBeGreaterThan(10);
  });

  it('clips the shaft of a stretched arrow to the width of its base', async () => {
    const [segment] = await getSegments(String.raw`\overrightarrow{ABCD}`);
    const { left, right } = getPathBounds(svgpath(segment!.path!));

    expect(left).toBe(0);
    expect(right).toBeLessThan(segment!.width);
  });

  it('extends a segment to ink that TeX gives no height', async () => {
    const [segment] = await getSegments(String.raw`\smash{\dfrac{1}{2}}`);

    expect(segment!.ascent).toBeGreaterThan(250);
  });

  it.each([
    [String.raw`\text{₹}5`, ['₹']],
    [String.raw`\frac{\text{अंतर}}{वेळ}`, ['अंतर', 'वेळ']],
  ])('leaves the text of %s to the fonts of the device', async (tex, expectedTexts) => {
    const [segment] = await getSegments(tex);

    expect(segment!.nativeTexts?.map(({ text }) => text)).toEqual(expectedTexts);
  });

  it('loads a font file on demand', async () => {
    const { glyphs } = await typesetFormulas([String.raw`\mathfrak{R}`]);

    expect(Object.values(glyphs)).toEqual([expect.stringMatching(/^m[^A-Z]+$/)]);
  });

  it('gives a formula the same result after an invalid one', async () => {
    const { results } = await typesetFormulas(['x^2', String.raw`\begin{aligned}\frac{`, 'x^2']);

    expect(results[2]).toEqual(results[0]);
  });
});
