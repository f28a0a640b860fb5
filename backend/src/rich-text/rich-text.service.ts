import { Injectable } from '@nestjs/common';

import { ValidationError } from '../common/errors/api-error.js';
import { getImageUrl, parseImageUrl } from '../uploads/image-url.js';
import { FormulaTypesetter, type Priority } from './formula-typesetter.js';
import { GlyphStore } from './glyph-store.js';
import { listGlyphIds } from './rich-document.js';
import { RichTextRepository } from './rich-text.repository.js';
import type {
  GlyphTable,
  Preview,
  RichDocument,
  RichInline,
  TypesetResult,
} from './rich-text.schemas.js';
import { buildDocument, type ImageSize, listSourceImageUrls } from './source/build-document.js';
import { type ExtractedSource, extractFormulas, quoteSource } from './source/extract-formulas.js';
import type { FormulaResult } from './typesetting/typeset-formulas.js';

const MAX_ERROR_COUNT = 10;

/** Turns source text into documents. It writes glyphs, so call it outside a transaction. */
@Injectable()
export class RichTextService {
  constructor(
    private readonly typesetter: FormulaTypesetter,
    private readonly glyphStore: GlyphStore,
    private readonly repository: RichTextRepository,
  ) {}

  /** Returns a result per source, in order. What is invalid is listed and stays as typed. */
  async typesetMany(
    sources: readonly string[],
    { priority = 'interactive' }: { priority?: Priority } = {},
  ): Promise<TypesetResult[]> {
    const extractedSources = sources.map(extractFormulas);
    const texs = extractedSources.flatMap(listTexs);
    const formulaResults = await this.typesetter.typesetAll(texs, priority);
    const imageSizes = await this.getImageSizes(extractedSources);
    return extractedSources.map((source) => assembleResult(source, formulaResults, imageSizes));
  }

  /** Typesets an editor's fields, keyed by their paths; any error is a ValidationError. */
  async typesetFields<Field extends string>(
    sources: Record<Field, string>,
  ): Promise<Record<Field, RichDocument>> {
    const fields = Object.keys(sources);
    const results = await this.typesetMany(Object.values<string>(sources));
    const fieldErrors = fields.flatMap((field, index) =>
      (results[index]?.errors ?? []).map((message) => ({
        field,
        code: 'invalidRichText',
        message,
      })),
    );
    if (fieldErrors.length > 0) throw new ValidationError(fieldErrors);
    const entries = fields.map((field, index) => [field, results[index]?.document]);
    return Object.fromEntries(entries) as Record<Field, RichDocument>;
  }

  /** Typesets a user's post: an invalid formula and any image markup stay as typed. */
  async typesetLeniently(source: string): Promise<RichDocument> {
    const extractedSource = extractFormulas(source);
    const formulaResults = await this.typesetter.typesetAll(
      listTexs(extractedSource),
      'interactive',
    );
    return assembleResult(extractedSource, formulaResults, new Map()).document;
  }

  /** Returns the one glyph table that a response needs for all of its `documents`. */
  getGlyphTable(documents: readonly (RichDocument | null)[]): Promise<GlyphTable> {
    const ids = documents.flatMap((document) => (document ? listGlyphIds(document) : []));
    return this.glyphStore.getGlyphs(ids);
  }

  async previewSources(sources: readonly string[]): Promise<Preview> {
    const results = await this.typesetMany(sources);
    return { results, glyphs: await this.getGlyphTable(results.map(({ document }) => document)) };
  }

  private async getImageSizes(sources: ExtractedSource[]): Promise<Map<string, ImageSize>> {
    const urls = new Set(sources.flatMap(({ text }) => listSourceImageUrls(text)));
    const ids = [...urls].flatMap((url) => parseImageUrl(url) ?? []);
    const images = ids.length > 0 ? await this.repository.findImageSizes(ids) : [];
    return new Map(images.map(({ id, width, height }) => [getImageUrl(id), { width, height }]));
  }
}

function listTexs({ formulas }: ExtractedSource): string[] {
  return formulas.map(({ tex }) => tex);
}

function assembleResult(
  { text, formulas, errors: extractionErrors }: ExtractedSource,
  formulaResults: ReadonlyMap<string, FormulaResult>,
  imageSizes: ReadonlyMap<string, ImageSize>,
): TypesetResult {
  const formulaErrors: string[] = [];
  const formulaInlines = formulas.map(({ source, tex }): RichInline[] => {
    const result = formulaResults.get(tex);
    if (!result) throw new Error(`Formula ${quoteSource(source)} has no typesetting result`);
    if ('inlines' in result) return result.inlines;
    formulaErrors.push(`Invalid formula ${quoteSource(source)}: ${result.error}`);
    return [{ type: 'text', text: source }];
  });
  const { document, errors } = buildDocument(text, formulaInlines, imageSizes);
  // An unmatched delimiter turns its formula into stray commands, which would only repeat it.
  const textErrors = extractionErrors.length > 0 ? extractionErrors : errors;
  return {
    document,
    errors: [...new Set([...textErrors, ...formulaErrors])].slice(0, MAX_ERROR_COUNT),
  };
}
