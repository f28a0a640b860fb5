import { createHash } from 'node:crypto';

import { collapseWhitespace, toExcerpt, toPlainText } from '../rich-text/rich-document.js';
import type { RichDocument } from '../rich-text/rich-text.schemas.js';
import {
  type MissingField,
  OPTION_COUNT,
  type QuestionDocuments,
  type QuestionInput,
} from './questions.schemas.js';
import type { NewQuestionRow } from './questions.tables.js';

const MAX_EXCERPT_LENGTH = 160;

export type ContentColumns = Omit<NewQuestionRow, 'createdAt' | 'updatedAt'>;

/** Lists what a question lacks for publishing. */
export function listMissingFields(input: QuestionInput): MissingField[] {
  const filledOptionCount = input.options.filter((option) => option !== '').length;
  const checks: [MissingField, boolean][] = [
    ['options', input.type !== 'numeric' && filledOptionCount < OPTION_COUNT],
    ['answer', input.correctOptions.length === 0 && input.numericRanges.length === 0],
    ['explanation', input.explanation === ''],
    ['topic', input.topicId === null],
  ];
  return checks.filter(([, isMissing]) => isMissing).map(([field]) => field);
}

export function normalizeSource(source: string): string {
  return collapseWhitespace(source.normalize('NFC'));
}

/** Equal for questions that show a student the same. Case matters: Co is not CO. */
export function computeContentHash({
  text,
  options,
  imageUrl,
}: Pick<QuestionInput, 'text' | 'options' | 'imageUrl'>): string {
  // A draft's trailing empty options count as absent.
  const filledOptions = options.slice(0, options.findLastIndex((option) => option !== '') + 1);
  const sources = [text, imageUrl ?? '', ...filledOptions].map(normalizeSource);
  return createHash('sha256').update(JSON.stringify(sources)).digest('base64url');
}

export function listDocuments(documents: QuestionDocuments): RichDocument[] {
  return [documents.textDocument, ...documents.optionDocuments, documents.explanationDocument];
}

/** Returns the input together with every column that is derived from it. */
export function toContentColumns(
  input: QuestionInput,
  documents: QuestionDocuments,
): ContentColumns {
  const searchedDocuments = [documents.textDocument, ...documents.optionDocuments];
  return {
    ...input,
    ...documents,
    missingFields: listMissingFields(input),
    contentHash: computeContentHash(input),
    excerpt: toExcerpt(documents.textDocument, MAX_EXCERPT_LENGTH),
    searchText: searchedDocuments.map(toPlainText).join(' ').toLowerCase(),
  };
}
