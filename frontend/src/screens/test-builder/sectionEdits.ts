import type { Schemas } from '@/api/types';
import { moveItem } from '@/components/builder/moveItem';
import type { Exam } from '@/lib/labels';

import { getMissingCount, type SectionDraft } from './testDraft';

export const GENERAL_SECTION_NAME = 'General';

export type Marks = Pick<SectionDraft, 'marksCorrect' | 'marksWrong'>;
export type GetDefaultMarks = (questionType: Schemas['QuestionType']) => Marks;
type PlacedQuestion = Pick<Schemas['Question'], 'id' | 'type' | 'topic'>;

export function findDefaultMarks(
  defaultMarks: Schemas['ExamPatternList']['defaultMarks'],
  exam: Exam,
  questionType: Schemas['QuestionType'],
): Marks {
  const marks = defaultMarks.find(
    (entry) => entry.exam === exam && entry.questionType === questionType,
  );
  if (!marks) throw new Error(`defaultMarks has no entry for ${exam} and ${questionType}`);
  return { marksCorrect: marks.marksCorrect, marksWrong: marks.marksWrong };
}

/** Returns an empty section with the default marks, for the last phase of `sections`. */
export function createSection(
  sections: SectionDraft[],
  { subject, questionType }: Pick<SectionDraft, 'subject' | 'questionType'>,
  getDefaultMarks: GetDefaultMarks,
): SectionDraft {
  return {
    key: Math.max(-1, ...sections.map(({ key }) => key)) + 1,
    name: subject ?? GENERAL_SECTION_NAME,
    subject,
    questionType,
    plannedCount: null,
    ...getDefaultMarks(questionType),
    hasPartialMarking: false,
    maxAnsweredCount: null,
    phaseIndex: sections.at(-1)?.phaseIndex ?? 0,
    questionIds: [],
  };
}

function sortByPhase(sections: SectionDraft[]): SectionDraft[] {
  return [...sections].sort((left, right) => left.phaseIndex - right.phaseIndex);
}

/** Replaces the section that has the key of `section`, or appends `section`. */
export function saveSection(sections: SectionDraft[], section: SectionDraft): SectionDraft[] {
  const isNew = sections.every(({ key }) => key !== section.key);
  return sortByPhase(
    isNew
      ? [...sections, section]
      : sections.map((current) => (current.key === section.key ? section : current)),
  );
}

/** A section that passes one of another phase joins that phase. */
export function moveSection(
  sections: SectionDraft[],
  fromIndex: number,
  toIndex: number,
): SectionDraft[] {
  const phaseIndex = sections[toIndex]?.phaseIndex ?? 0;
  return moveItem(sections, fromIndex, toIndex).map((section, index) =>
    index === toIndex ? { ...section, phaseIndex } : section,
  );
}

/** Prefers a matching section that is not full; the last matching one takes any excess. */
function findSection(sections: SectionDraft[], question: PlacedQuestion): SectionDraft | undefined {
  const matches = sections.filter(
    ({ questionType, subject }) =>
      questionType === question.type && (subject === null || subject === question.topic?.subject),
  );
  return matches.find((section) => getMissingCount(section) > 0) ?? matches.at(-1);
}

export function appendQuestions(section: SectionDraft, questionIds: string[]): SectionDraft {
  return { ...section, questionIds: [...section.questionIds, ...questionIds] };
}

/** Adds `question` to a section of its subject and type, which is created when there is none. */
export function placeQuestion(
  sections: SectionDraft[],
  question: PlacedQuestion,
  getDefaultMarks: GetDefaultMarks,
): SectionDraft[] {
  const section = findSection(sections, question);
  if (section) return saveSection(sections, appendQuestions(section, [question.id]));

  const subject = question.topic?.subject ?? null;
  const newSection = createSection(
    sections,
    { subject, questionType: question.type },
    getDefaultMarks,
  );
  // Sections of one subject stay adjacent, so that they share a tab in the player.
  const sibling = sections.findLast((current) => current.subject === subject);
  const index = sibling ? sections.indexOf(sibling) + 1 : sections.length;
  const phaseIndex = (sibling ?? newSection).phaseIndex;
  return [
    ...sections.slice(0, index),
    { ...newSection, phaseIndex, questionIds: [question.id] },
    ...sections.slice(index),
  ];
}

/** An unplanned section is removed with its last question. */
export function removeQuestion(sections: SectionDraft[], questionId: string): SectionDraft[] {
  return sections
    .map((section) => ({
      ...section,
      questionIds: section.questionIds.filter((id) => id !== questionId),
    }))
    .filter((section) => section.plannedCount !== null || section.questionIds.length > 0);
}

/**
 * Returns sections that hold exactly `questions`, in that order within each phase. Each question
 * takes the name and marks of the section in `plannedSections` that it would be placed in.
 */
export function arrangeInOrder(
  plannedSections: SectionDraft[],
  questions: PlacedQuestion[],
  getDefaultMarks: GetDefaultMarks,
): SectionDraft[] {
  const placedSections = questions.reduce(
    (sections, question) => placeQuestion(sections, question, getDefaultMarks),
    plannedSections.map((section): SectionDraft => ({ ...section, questionIds: [] })),
  );
  const runs: SectionDraft[] = [];
  for (const { id } of questions) {
    const section = placedSections.find(({ questionIds }) => questionIds.includes(id));
    const lastRun = runs.at(-1);
    if (lastRun && lastRun.key === section?.key) lastRun.questionIds.push(id);
    else if (section) runs.push({ ...section, questionIds: [id] });
  }
  return sortByPhase(
    runs.map((run, key) => ({ ...run, key, plannedCount: run.questionIds.length })),
  );
}
