import { z } from 'zod';

import { boundedText } from '../common/validation/field-schemas.js';

const MAX_PREVIEW_SOURCE_COUNT = 12;
const MAX_PREVIEW_SOURCE_LENGTH = 20_000;

const textInlineSchema = z
  .object({
    type: z.literal('text'),
    text: z.string().describe('Literal text. A line feed is a line break.'),
    isBold: z.boolean().optional(),
    isItalic: z.boolean().optional(),
    script: z.enum(['sub', 'sup']).optional(),
  })
  .meta({ id: 'RichTextInline' });

const nativeTextSchema = z
  .object({ text: z.string(), centerX: z.number(), baselineY: z.number(), size: z.number() })
  .meta({
    id: 'FormulaNativeText',
    description: 'Characters that need the fonts and shaping of the device, such as Devanagari.',
  });

const formulaSegmentSchema = z
  .object({
    width: z.number(),
    ascent: z.number(),
    descent: z.number(),
    placements: z
      .string()
      .describe(
        'Comma-separated "dx y glyphId" or "dx y glyphId scale"; dx counts from the previous x.',
      ),
    path: z.string().optional().describe('SVG path data of rules and stretched shapes.'),
    nativeTexts: z.array(nativeTextSchema).optional(),
  })
  .meta({
    id: 'FormulaSegment',
    description:
      'An unbreakable part of a formula, in units of 1/250 em. The origin is the left end of the baseline and y grows downwards.',
  });

const formulaInlineSchema = z
  .object({
    type: z.literal('formula'),
    label: z.string().describe('The formula as one line of Unicode text.'),
    segments: z.array(formulaSegmentSchema),
  })
  .meta({ id: 'RichFormulaInline' });

const paragraphSchema = z
  .object({
    type: z.literal('paragraph'),
    inlines: z.array(z.discriminatedUnion('type', [textInlineSchema, formulaInlineSchema])),
    isCentered: z.boolean().optional(),
  })
  .meta({ id: 'RichParagraph' });

const imageSchema = z
  .object({
    type: z.literal('image'),
    url: z.string().describe('Relative to the address of the server.'),
    width: z.number(),
    height: z.number(),
    description: z.string(),
  })
  .meta({ id: 'RichImage' });

const tableCellSchema = z
  .object({
    blocks: z.array(z.discriminatedUnion('type', [paragraphSchema, imageSchema])),
    columnSpan: z.number().optional(),
  })
  .meta({ id: 'RichTableCell' });

const tableSchema = z
  .object({
    type: z.literal('table'),
    hasHeader: z.boolean(),
    rows: z.array(z.array(tableCellSchema)),
  })
  .meta({ id: 'RichTable' });

export const richDocumentSchema = z
  .object({
    blocks: z.array(z.discriminatedUnion('type', [paragraphSchema, imageSchema, tableSchema])),
  })
  .meta({ id: 'RichDocument' });

export const glyphTableSchema = z.record(z.string(), z.string()).meta({
  id: 'GlyphTable',
  description: 'Outlines by glyph id, as SVG path data with relative commands only.',
});

export const previewRequestSchema = z
  .object({
    sources: z.array(boundedText(0, MAX_PREVIEW_SOURCE_LENGTH)).max(MAX_PREVIEW_SOURCE_COUNT),
  })
  .meta({ id: 'RichTextPreviewRequest' });

const typesetResultSchema = z
  .object({ document: richDocumentSchema, errors: z.array(z.string()) })
  .meta({ id: 'TypesetResult' });

export const previewSchema = z
  .object({ results: z.array(typesetResultSchema), glyphs: glyphTableSchema })
  .meta({ id: 'RichTextPreview' });

export type RichDocument = z.infer<typeof richDocumentSchema>;
export type GlyphTable = z.infer<typeof glyphTableSchema>;
export type RichBlock = RichDocument['blocks'][number];
export type RichTableCell = z.infer<typeof tableCellSchema>;
export type RichCellBlock = RichTableCell['blocks'][number];
export type RichInline = z.infer<typeof paragraphSchema>['inlines'][number];
export type RichTextInline = z.infer<typeof textInlineSchema>;
export type FormulaSegment = z.infer<typeof formulaSegmentSchema>;
export type FormulaNativeText = z.infer<typeof nativeTextSchema>;
export type TypesetResult = z.infer<typeof typesetResultSchema>;
export type PreviewRequest = z.infer<typeof previewRequestSchema>;
export type Preview = z.infer<typeof previewSchema>;
