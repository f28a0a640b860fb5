import { randomUUID } from 'node:crypto';

import { beforeAll, describe, expect, it } from 'vitest';

import { createImage, uploadImage } from '../../test/image-factories.js';
import { type TestUser, useTestApp } from '../../test/test-app.js';
import { GlyphStore } from './glyph-store.js';
import { listGlyphIds, listImageUrls, toExcerpt, toPlainText } from './rich-document.js';
import { RichTextRepository } from './rich-text.repository.js';
import type { Preview, TypesetResult } from './rich-text.schemas.js';
import { RichTextService } from './rich-text.service.js';

const HEAP_EXHAUSTING_FORMULA = String.raw`$\begin{alignedat}{999999999}1\end{alignedat}$`;

const app = useTestApp();
let editor: TestUser;
let service: RichTextService;

beforeAll(async () => {
  editor = await app.createUser('editor');
  service = app.nest.get(RichTextService);
});

async function previewSources(...sources: string[]): Promise<Preview> {
  return (await editor.post('/editor/rich-text/preview', { sources }).expect(200)).body;
}

async function previewSource(source: string): Promise<TypesetResult> {
  return (await previewSources(source)).results[0]!;
}

describe('POST /editor/rich-text/preview', () => {
  it('returns one outline for each distinct glyph of all sources', async () => {
    const { results, glyphs } = await previewSources('Find $x+y$.', '$x$');

    expect(Object.keys(glyphs)).toHaveLength(3);
    expect(Object.keys(glyphs)).toEqual(listGlyphIds(results[0]!.document));
  });

  it('quotes an invalid formula in its error', async () => {
    const { errors } = await previewSource(String.raw`Find $\fract{1}{2}$.`);

    expect(errors).toEqual([
      String.raw`Invalid formula "$\fract{1}{2}$": Undefined control sequence \fract`,
    ]);
  });

  it.each([
    [`$${'x'.repeat(4001)}$`, '4000 characters, received 4001'],
    [`$${'{'.repeat(31)}x${'}'.repeat(31)}$`, 'nested 30 deep, received 31'],
    [String.raw`$\rule{99999em}{99999em}$`, 'too large'],
    [String.raw`$\begin{array}{*{99999999}{c}}1\end{array}$`, 'too many columns'],
    [String.raw`$\DeclareMathOperator{\sin}{cos}$`, 'not allowed'],
    [String.raw`$\newcolumntype{c}{r}$`, 'not allowed'],
    [String.raw`$\mmlToken{mi}{x}$`, 'not allowed'],
    [String.raw`$\def\x{y}$`, 'Undefined control sequence'],
  ])('refuses a formula past a limit (case %#)', async (source, expectedCause) => {
    expect((await previewSource(source)).errors).toEqual([expect.stringContaining(expectedCause)]);
  });

  it('refuses only the formula that crashes its process', async () => {
    const { results } = await previewSources('$p+1$', HEAP_EXHAUSTING_FORMULA, '$q+1$');

    expect(results.map(({ errors }) => errors)).toEqual([
      [],
      [expect.stringContaining('too much time or memory')],
      [],
    ]);
  });

  it('gives an uploaded image its size', async () => {
    const { body } = await uploadImage(editor, await createImage(30, 20).png().toBuffer());

    const { document } = await previewSource(`![Circuit](${body.url})`);

    expect(document.blocks).toEqual([
      { type: 'image', url: body.url, width: 30, height: 20, description: 'Circuit' },
    ]);
  });

  it.each([`/uploads/${randomUUID()}`, 'https://example.com/figure.png'])(
    'reports an image that was not uploaded (case %#)',
    async (url) => {
      expect((await previewSource(`![](${url})`)).errors).toEqual([expect.stringContaining(url)]);
    },
  );

  it('refuses a source above 20,000 characters', async () => {
    await editor.post('/editor/rich-text/preview', { sources: ['a'.repeat(20_001)] }).expect(400);
  });

  it('refuses a student', async () => {
    const student = await app.createUser('student');

    await student.post('/editor/rich-text/preview', { sources: [] }).expect(403);
  });
});

describe('RichTextService', () => {
  it('names the field of an invalid formula', async () => {
    const documents = service.typesetFields({ text: '$x$', 'options.1': '$x^$' });

    await expect(documents).rejects.toMatchObject({
      status: 400,
      fieldErrors: [{ field: 'options.1', code: 'invalidRichText' }],
    });
  });

  it('returns the results of a bulk request in the order of its sources', async () => {
    const numbers = Array.from({ length: 120 }, (_, index) => String(index));

    const results = await service.typesetMany(
      numbers.map((number) => `$${number}$`),
      { priority: 'bulk' },
    );

    expect(results.map(({ document }) => toPlainText(document))).toEqual(numbers);
  });

  it('shows an invalid formula of a post as typed', async () => {
    const document = await service.typesetLeniently('Is $x^2$ equal to $x^$?');

    expect(toPlainText(document)).toBe('Is x² equal to $x^$?');
  });

  it('shows no image that the text of a post names', async () => {
    const { body } = await uploadImage(editor, await createImage(30, 20).png().toBuffer());

    expect(listImageUrls(await service.typesetLeniently(`![](${body.url})`))).toEqual([]);
  });

  it('serves the glyphs of a document from another server instance', async () => {
    const document = await service.typesetLeniently(String.raw`$\omega$`);
    const otherStore = new GlyphStore(app.nest.get(RichTextRepository));

    expect(await otherStore.getGlyphs(listGlyphIds(document))).toEqual(
      await service.getGlyphTable([document]),
    );
  });

  it('gives an excerpt without TeX', async () => {
    const document = await service.typesetLeniently(
      String.raw`Is $\frac{1}{2}mv^2$ the kinetic energy?`,
    );

    expect(toExcerpt(document, 15)).toBe('Is (1/2)mv² th…');
  });
});
