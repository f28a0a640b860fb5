import type { Schemas } from '@/api/types';
import { createIntegerSchema } from '@/components/builder/builderFields';
import type { Difficulty } from '@/lib/labels';

import { appendQuestions } from './sectionEdits';
import { getMissingCount, getSectionLabel, type SectionDraft } from './testDraft';

export type Chapter = Pick<Schemas['ChapterSummary'], 'subject' | 'chapter'>;
/** Percentages, as typed. */
export type MixFields = Record<Difficulty, string>;

const percentSchema = createIntegerSchema(0, 100, 'must be a whole percentage');

/** Returns undefined unless the three fields are whole percentages that add up to 100. */
export function parseMix(fields: MixFields): Schemas['DifficultyMix'] | undefined {
  const parsePercent = (text: string): number => percentSchema.safeParse(text || '0').data ?? NaN;
  const mix = {
    simple: parsePercent(fields.simple),
    intermediate: parsePercent(fields.intermediate),
    difficult: parsePercent(fields.difficult),
  };
  return mix.simple + mix.intermediate + mix.difficult === 100 ? mix : undefined;
}

/** A section draws on the chosen chapters of its subject, or on all when none is chosen. */
export function toFillSection(
  section: SectionDraft,
  chosenChapters: Chapter[],
  difficultyMix: Schemas['DifficultyMix'] | undefined,
): Schemas['FillSection'] {
  const chapters = chosenChapters
    .filter(({ subject }) => section.subject === null || subject === section.subject)
    .map(({ chapter }) => chapter);
  return {
    questionType: section.questionType,
    questionCount: getMissingCount(section),
    subject: section.subject ?? undefined,
    chapters: chapters.length > 0 ? chapters : undefined,
    difficultyMix,
  };
}

/** `filledSections` answers `requestedSections`, index by index. */
export function applyFill(
  sections: SectionDraft[],
  requestedSections: SectionDraft[],
  filledSections: Schemas['FilledSection'][],
): SectionDraft[] {
  return sections.map((section) => {
    const index = requestedSections.findIndex(({ key }) => key === section.key);
    return appendQuestions(section, filledSections[index]?.questionIds ?? []);
  });
}

/** `Physics · Numeric: 1 of 2 difficult`, for each quota that the bank could not meet. */
export function listShortfalls(
  requestedSections: SectionDraft[],
  filledSections: Schemas['FilledSection'][],
): string[] {
  return requestedSections.flatMap((section, index) =>
    (filledSections[index]?.shortfalls ?? []).map(
      ({ difficulty, qualifyingCount, requestedCount }) =>
        `${getSectionLabel(section)}: ${qualifyingCount} of ${requestedCount} ${difficulty ?? 'found'}`,
    ),
  );
}
