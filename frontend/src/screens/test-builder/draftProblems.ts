import {
  createIntegerSchema,
  getFieldError,
  titleSchema,
} from '@/components/builder/builderFields';
import { formatCount } from '@/lib/format';

import {
  getSectionLabel,
  getTargetCount,
  getTotalMinutes,
  listQuestionIds,
  type SectionDraft,
  type TestDraft,
} from './testDraft';

export const MAX_QUESTION_COUNT = 300;
export const MAX_SECTION_COUNT = 20;
const MAX_DURATION_MIN = 240;

export const durationSchema = createIntegerSchema(
  1,
  MAX_DURATION_MIN,
  `Choose a duration from 1 to ${MAX_DURATION_MIN} minutes.`,
);

export function hasValidDurations({ durationsMin }: TestDraft): boolean {
  return durationsMin.every((text) => durationSchema.safeParse(text).success);
}

/** The problems of the structure step that belong to no single field. */
export function listStructureProblems(draft: TestDraft): string[] {
  const problems: string[] = [];
  if (hasValidDurations(draft) && getTotalMinutes(draft) > MAX_DURATION_MIN) {
    problems.push(`The parts add up to more than ${MAX_DURATION_MIN} minutes.`);
  }
  if (draft.durationsMin.length > 1) {
    draft.durationsMin.forEach((_, phaseIndex) => {
      if (draft.sections.some((section) => section.phaseIndex === phaseIndex)) return;
      problems.push(`Part ${phaseIndex + 1} has no section. Open a section to choose its part.`);
    });
  }
  if (draft.sections.length > MAX_SECTION_COUNT) {
    problems.push(`A test can have up to ${MAX_SECTION_COUNT} sections.`);
  }
  if (
    draft.sections.reduce((sum, section) => sum + getTargetCount(section), 0) > MAX_QUESTION_COUNT
  ) {
    problems.push(`The sections add up to more than ${MAX_QUESTION_COUNT} questions.`);
  }
  return problems;
}

function listSectionProblems(section: SectionDraft): string[] {
  const label = getSectionLabel(section);
  const questionCount = section.questionIds.length;
  if (questionCount === 0) return [`${label} has no questions. Add some, or remove the section.`];
  if ((section.maxAnsweredCount ?? 0) > questionCount) {
    const contents = formatCount(questionCount, 'question');
    return [`${label} asks for ${section.maxAnsweredCount} answers but has ${contents}.`];
  }
  return [];
}

export function listQuestionProblems({ sections }: TestDraft): string[] {
  if (listQuestionIds(sections).length === 0) return ['Add at least one question.'];
  return sections.flatMap(listSectionProblems);
}

export function getDetailErrors({ title, series }: TestDraft): {
  title?: string;
  series?: string;
  seriesTitle?: string;
} {
  return {
    title: getFieldError(titleSchema, title),
    series: series ? undefined : 'Choose a series, or create one.',
    seriesTitle: series ? getFieldError(titleSchema, series.title) : undefined,
  };
}
