import { toPlainText, truncateText } from '../rich-text/rich-document.js';
import type { RichDocument } from '../rich-text/rich-text.schemas.js';
import type { NcertInput, NcertLocation } from './ncert.schemas.js';
import type { NcertRow, NewNcertRow } from './ncert.tables.js';
import { toSortKey } from './sort-key.js';

const EXCERPT_LENGTH = 140;

/** The columns of the unique index, in its order. */
export type LocationKey = [NcertRow['classLevel'], NcertRow['subject'], string, string, string];

export function toLocationKey({
  classLevel,
  subject,
  chapter,
  exercise,
  questionNo,
}: NcertLocation): LocationKey {
  return [classLevel, subject, toSortKey(chapter), toSortKey(exercise), toSortKey(questionNo)];
}

/** Returns the rich-text source that a student reads: the body, then the image. */
export function getFullSource({ body, imageUrl }: Pick<NcertInput, 'body' | 'imageUrl'>): string {
  return imageUrl ? `${body}\n![](${imageUrl})` : body;
}

export function toNewRow(input: NcertInput, document: RichDocument): NewNcertRow {
  const [, , chapterKey, exerciseKey, questionKey] = toLocationKey(input);
  const { chapter, exercise, questionNo } = input;
  const plainText = toPlainText(document);
  return {
    ...input,
    imageUrl: input.imageUrl ?? null,
    chapterKey,
    exerciseKey,
    questionKey,
    document,
    excerpt: truncateText(plainText, EXCERPT_LENGTH),
    searchText:
      `${chapter} exercise ${exercise} question q${questionNo} ${plainText}`.toLowerCase(),
  };
}
