import type { Schemas } from '@/api/types';
import { questionTypeLabels, type Exam, type Kind, type Subject } from '@/lib/labels';
import { createDraftStore } from '@/store/draftStore';

export const SCRATCH_PATTERN_ID = 'scratch';
const SCRATCH_DURATION_MIN = 60;

export interface SectionDraft {
  /** Unique within the draft. */
  key: number;
  name: string;
  /** Limits automatic filling. Null admits every subject. */
  subject: Subject | null;
  questionType: Schemas['QuestionType'];
  /** Null for a section that exists only to hold the questions picked for it. */
  plannedCount: number | null;
  marksCorrect: number;
  marksWrong: number;
  hasPartialMarking: boolean;
  maxAnsweredCount: number | null;
  /** Index in `durationsMin`. Sections are sorted by it. */
  phaseIndex: number;
  questionIds: string[];
}

export interface SeriesChoice {
  /** Null until a new series has been created. */
  id: string | null;
  title: string;
  /** A new series is published together with the test. */
  isNew: boolean;
}

export interface TestDraft {
  patternId: string | null;
  exam: Exam;
  kind: Kind;
  title: string;
  series: SeriesChoice | null;
  /** As typed. One item for each timed phase; a single item is a test without phases. */
  durationsMin: string[];
  sections: SectionDraft[];
  /** The version of the saved test that the draft started from. */
  version: number | null;
}

export const testDraftStore = createDraftStore<TestDraft>('kasoti.testDrafts');

export const EMPTY_TEST_DRAFT: TestDraft = {
  patternId: null,
  exam: 'jeeMain',
  kind: 'chapter',
  title: '',
  series: null,
  durationsMin: [String(SCRATCH_DURATION_MIN)],
  sections: [],
  version: null,
};

function listDurations(test: { durationMin: number; phaseDurationsMin: number[] }): string[] {
  const { durationMin, phaseDurationsMin } = test;
  return (phaseDurationsMin.length > 0 ? phaseDurationsMin : [durationMin]).map(String);
}

function toSectionDraft(
  { questionCount, phaseIndex, ...scheme }: Schemas['SectionScheme'],
  fields: Pick<SectionDraft, 'key' | 'subject' | 'questionIds'>,
): SectionDraft {
  return { ...scheme, ...fields, plannedCount: questionCount, phaseIndex: phaseIndex ?? 0 };
}

/** A test that changes its exam needs a series of that exam. */
export function getExamFields(draft: TestDraft, exam: Exam): Pick<TestDraft, 'exam' | 'series'> {
  return { exam, series: exam === draft.exam ? draft.series : null };
}

/** Returns the fields that choosing `pattern` replaces. Undefined starts from scratch. */
export function getPatternFields(
  draft: TestDraft,
  pattern: Schemas['ExamPattern'] | undefined,
): Partial<TestDraft> {
  if (!pattern) {
    const { kind, durationsMin, sections } = EMPTY_TEST_DRAFT;
    return { patternId: SCRATCH_PATTERN_ID, kind, durationsMin, sections };
  }
  return {
    patternId: pattern.id,
    ...getExamFields(draft, pattern.exam),
    kind: 'mock',
    durationsMin: listDurations(pattern),
    sections: pattern.sections.map((section, key) =>
      toSectionDraft(section, { key, subject: section.subject, questionIds: [] }),
    ),
  };
}

export function toTestDraft(test: Schemas['EditorTest']): TestDraft {
  const subjectsById = new Map(test.questions.map(({ id, topic }) => [id, topic?.subject]));
  return {
    patternId: SCRATCH_PATTERN_ID,
    exam: test.exam,
    kind: test.kind,
    title: test.title,
    series: { id: test.seriesId, title: test.seriesTitle, isNew: false },
    durationsMin: listDurations(test),
    sections: test.sections.map((section, key) => {
      const { questionIds } = section;
      const [subject, ...otherSubjects] = new Set(questionIds.map((id) => subjectsById.get(id)));
      const commonSubject = subject && otherSubjects.length === 0 ? subject : null;
      return toSectionDraft(section, { key, subject: commonSubject, questionIds });
    }),
    version: test.version,
  };
}

export function getTotalMinutes({ durationsMin }: TestDraft): number {
  return durationsMin.reduce((sum, minutes) => sum + Number(minutes), 0);
}

export function toTestInput(
  draft: TestDraft,
  fields: { seriesId: string; published: boolean },
): Schemas['TestInput'] {
  const hasPhases = draft.durationsMin.length > 1;
  return {
    ...fields,
    title: draft.title.trim(),
    kind: draft.kind,
    exam: draft.exam,
    durationMin: getTotalMinutes(draft),
    phaseDurationsMin: hasPhases ? draft.durationsMin.map(Number) : [],
    sections: draft.sections.map((section) => ({
      name: section.name,
      questionIds: section.questionIds,
      marksCorrect: section.marksCorrect,
      marksWrong: section.marksWrong,
      hasPartialMarking: section.hasPartialMarking,
      maxAnsweredCount: section.maxAnsweredCount,
      phaseIndex: hasPhases ? section.phaseIndex : null,
    })),
  };
}

export function listQuestionIds(sections: { questionIds: string[] }[]): string[] {
  return sections.flatMap((section) => section.questionIds);
}

/** The number of questions that the section has or is planned to have, whichever is more. */
export function getTargetCount(section: SectionDraft): number {
  return Math.max(section.plannedCount ?? 0, section.questionIds.length);
}

export function getMissingCount(section: SectionDraft): number {
  return getTargetCount(section) - section.questionIds.length;
}

/** `Physics · Numeric`. Several sections of a test may share a name. */
export function getSectionLabel(section: Pick<SectionDraft, 'name' | 'questionType'>): string {
  return `${section.name} · ${questionTypeLabels[section.questionType]}`;
}
