import type { Exam, QuestionType, Subject } from '../common/enums.js';
import type { ExamPattern } from './test-builder.schemas.js';

type PatternSection = ExamPattern['sections'][number];
type SectionFigures = [
  type: QuestionType,
  questionCount: number,
  marksCorrect: number,
  marksWrong: number,
];

function defineSection(
  subject: Subject,
  [questionType, questionCount, marksCorrect, marksWrong]: SectionFigures,
  phaseIndex: number | null = null,
): PatternSection {
  return {
    name: subject,
    subject,
    questionType,
    questionCount,
    marksCorrect,
    marksWrong,
    hasPartialMarking: questionType === 'multiMCQ',
    maxAnsweredCount: null,
    phaseIndex,
  };
}

function defineJeeSections(figuresPerSubject: SectionFigures[]): PatternSection[] {
  const subjects: Subject[] = ['Physics', 'Chemistry', 'Mathematics'];
  return subjects.flatMap((subject) =>
    figuresPerSubject.map((figures) => defineSection(subject, figures)),
  );
}

const PATTERN_DEFAULTS = {
  durationMin: 180,
  phaseDurationsMin: [],
  optionalNumericMarksWrong: null,
};

const MHT_CET_FIRST_PHASE = [
  defineSection('Physics', ['singleMCQ', 50, 1, 0], 0),
  defineSection('Chemistry', ['singleMCQ', 50, 1, 0], 0),
];

/** Starting points for the test builder, in which an editor can change every figure. */
export const EXAM_PATTERNS: ExamPattern[] = [
  {
    ...PATTERN_DEFAULTS,
    id: 'jeeMain',
    name: 'JEE Main',
    exam: 'jeeMain',
    optionalNumericMarksWrong: -1,
    sections: defineJeeSections([
      ['singleMCQ', 20, 4, -1],
      ['numeric', 5, 4, 0],
    ]),
  },
  {
    ...PATTERN_DEFAULTS,
    id: 'jeeAdvanced2026Paper1',
    name: 'JEE Advanced 2026 Paper 1',
    exam: 'jeeAdvanced',
    sections: defineJeeSections([
      ['singleMCQ', 4, 3, -1],
      ['multiMCQ', 4, 4, -1],
      ['numeric', 4, 4, 0],
      // Match-list questions are single-correct questions with a table.
      ['singleMCQ', 4, 4, -1],
    ]),
  },
  {
    ...PATTERN_DEFAULTS,
    id: 'jeeAdvanced2026Paper2',
    name: 'JEE Advanced 2026 Paper 2',
    exam: 'jeeAdvanced',
    sections: defineJeeSections([
      ['singleMCQ', 4, 3, -1],
      ['multiMCQ', 5, 4, -1],
      ['numeric', 5, 4, 0],
      ['numeric', 4, 2, 0],
    ]),
  },
  {
    ...PATTERN_DEFAULTS,
    id: 'neet',
    name: 'NEET',
    exam: 'neet',
    sections: [
      defineSection('Physics', ['singleMCQ', 45, 4, -1]),
      defineSection('Chemistry', ['singleMCQ', 45, 4, -1]),
      defineSection('Biology', ['singleMCQ', 90, 4, -1]),
    ],
  },
  {
    ...PATTERN_DEFAULTS,
    id: 'mhtCetPcm',
    name: 'MHT CET PCM',
    exam: 'mhtCet',
    phaseDurationsMin: [90, 90],
    sections: [...MHT_CET_FIRST_PHASE, defineSection('Mathematics', ['singleMCQ', 50, 2, 0], 1)],
  },
  {
    ...PATTERN_DEFAULTS,
    id: 'mhtCetPcb',
    name: 'MHT CET PCB',
    exam: 'mhtCet',
    phaseDurationsMin: [90, 90],
    sections: [...MHT_CET_FIRST_PHASE, defineSection('Biology', ['singleMCQ', 100, 1, 0], 1)],
  },
];

export function getDefaultMarks(
  exam: Exam,
  questionType: QuestionType,
): Pick<PatternSection, 'marksCorrect' | 'marksWrong'> {
  if (exam === 'mhtCet' || exam === 'boards') {
    return { marksCorrect: 1, marksWrong: 0 };
  }
  return { marksCorrect: 4, marksWrong: questionType === 'numeric' ? 0 : -1 };
}
