import type { SeriesInput } from '../../src/catalog/series.schemas.js';
import type { Difficulty, Exam, Subject } from '../../src/common/enums.js';
import { genetics } from './content/biology/genetics.js';
import { equilibrium } from './content/chemistry/equilibrium.js';
import { integralCalculus } from './content/mathematics/integral-calculus.js';
import { kinematics } from './content/physics/kinematics.js';
import { rotationalMotion } from './content/physics/rotational-motion.js';
import { SYLLABUS } from './content/syllabus.js';
import type { QuestionFormat, SampleTopic } from './content/template.js';

interface SectionPattern {
  format: QuestionFormat;
  count: number;
  marksCorrect: number;
  marksWrong: number;
  hasPartialMarking?: boolean;
  maxAnsweredCount?: number;
  phaseIndex?: number;
}

export interface SectionPlan extends SectionPattern {
  name: string;
  topics: SampleTopic[];
}

export interface TestPlan {
  title: string;
  durationMin: number;
  sections: SectionPlan[];
  phaseDurationsMin?: number[];
  difficulty?: Difficulty;
  isDraft?: boolean;
  /** The share of the cohort that sits the test, in the days from `daysAgo` on. */
  cohort?: { share: number; daysAgo: number };
  /** When the test student sat it. */
  studentDaysAgo?: number;
}

interface SeriesPlan {
  title: string;
  exam: Exam;
  kind: SeriesInput['kind'];
  priceInr?: number;
  storeProductId?: string;
  tests: TestPlan[];
}

export const PCM_SUBJECTS: Subject[] = ['Physics', 'Chemistry', 'Mathematics'];

const JEE_ADVANCED_PATTERNS: SectionPattern[] = [
  { format: 'singleMCQ', count: 4, marksCorrect: 3, marksWrong: -1 },
  { format: 'multiMCQ', count: 4, marksCorrect: 4, marksWrong: -1, hasPartialMarking: true },
  createNumericPattern(4),
  { format: 'matchList', count: 4, marksCorrect: 4, marksWrong: -1 },
];

function createSinglePattern(count: number): SectionPattern {
  return { format: 'singleMCQ', count, marksCorrect: 4, marksWrong: -1 };
}

function createNumericPattern(count: number): SectionPattern {
  return { format: 'numeric', count, marksCorrect: 4, marksWrong: 0 };
}

function createUnpenalizedPattern(
  count: number,
  marksCorrect: number,
  phaseIndex?: number,
): SectionPattern {
  return { format: 'singleMCQ', count, marksCorrect, marksWrong: 0, phaseIndex };
}

function planSections(subjects: Subject[], ...patterns: SectionPattern[]): SectionPlan[] {
  return subjects.flatMap((name) =>
    patterns.map((pattern) => ({ ...pattern, name, topics: SYLLABUS[name] })),
  );
}

function planChapterTest(name: Subject, topic: SampleTopic): TestPlan {
  return {
    title: topic.chapter,
    durationMin: 25,
    sections: [{ ...createSinglePattern(10), name, topics: [topic] }],
  };
}

function planJeeMainTest(
  title: string,
  subjects: Subject[],
  singleCount: number,
  numericCount: number,
): TestPlan {
  return {
    title,
    // JEE Main allows 180 minutes for 75 questions.
    durationMin: Math.round((subjects.length * (singleCount + numericCount) * 180) / 75),
    sections: planSections(
      subjects,
      createSinglePattern(singleCount),
      createNumericPattern(numericCount),
    ),
  };
}

export const SERIES_PLANS: SeriesPlan[] = [
  {
    title: 'JEE Main Chapter Tests',
    exam: 'jeeMain',
    kind: 'chapter',
    tests: [
      {
        title: '3-Minute Warm-up: Kinematics',
        durationMin: 3,
        difficulty: 'simple',
        sections: [{ ...createSinglePattern(3), name: 'Physics', topics: [kinematics] }],
        cohort: { share: 0.5, daysAgo: 55 },
      },
      {
        ...planChapterTest('Physics', rotationalMotion),
        cohort: { share: 0.6, daysAgo: 52 },
        studentDaysAgo: 50,
      },
      {
        ...planChapterTest('Chemistry', equilibrium),
        cohort: { share: 0.6, daysAgo: 45 },
        studentDaysAgo: 41,
      },
      {
        ...planChapterTest('Mathematics', integralCalculus),
        cohort: { share: 0.6, daysAgo: 38 },
        studentDaysAgo: 33,
      },
    ],
  },
  {
    title: 'JEE Main Full Mocks',
    exam: 'jeeMain',
    kind: 'mock',
    tests: [
      {
        ...planJeeMainTest('JEE Main Mock 1', PCM_SUBJECTS, 20, 5),
        cohort: { share: 1, daysAgo: 26 },
        studentDaysAgo: 21,
      },
      {
        ...planJeeMainTest('JEE Main Mock 2', PCM_SUBJECTS, 20, 5),
        cohort: { share: 0.6, daysAgo: 12 },
      },
    ],
  },
  {
    title: 'JEE Main Subject Tests',
    exam: 'jeeMain',
    kind: 'subject',
    tests: [
      {
        ...planJeeMainTest('Physics Subject Test', ['Physics'], 12, 3),
        cohort: { share: 0.5, daysAgo: 6 },
        studentDaysAgo: 3,
      },
      {
        ...planJeeMainTest('Chemistry Subject Test', ['Chemistry'], 12, 3),
        cohort: { share: 0.5, daysAgo: 6 },
        studentDaysAgo: 2,
      },
      {
        ...planJeeMainTest('Mathematics Subject Test', ['Mathematics'], 12, 3),
        cohort: { share: 0.3, daysAgo: 32 },
      },
      { ...planJeeMainTest('Physics Subject Test 2', ['Physics'], 4, 1), isDraft: true },
    ],
  },
  {
    title: 'JEE Main Combination Tests',
    exam: 'jeeMain',
    kind: 'combination',
    tests: [
      {
        ...planJeeMainTest('Physics and Mathematics', ['Physics', 'Mathematics'], 8, 2),
        cohort: { share: 0.5, daysAgo: 5 },
        studentDaysAgo: 1,
      },
    ],
  },
  {
    title: 'Previous-Year Pattern (not real papers)',
    exam: 'jeeMain',
    kind: 'previousYear',
    tests: [
      {
        title: 'Practice Paper in the 2021–24 Pattern',
        durationMin: 180,
        sections: planSections(PCM_SUBJECTS, createSinglePattern(20), {
          ...createNumericPattern(10),
          maxAnsweredCount: 5,
        }),
        cohort: { share: 0.6, daysAgo: 0 },
        studentDaysAgo: 0,
      },
    ],
  },
  {
    title: 'JEE Main Rank Booster',
    exam: 'jeeMain',
    kind: 'combination',
    priceInr: 199,
    storeProductId: 'jee_main_rank_booster',
    tests: [
      { ...planJeeMainTest('Rank Booster 1', PCM_SUBJECTS, 4, 1), difficulty: 'difficult' },
      { ...planJeeMainTest('Rank Booster 2', PCM_SUBJECTS, 4, 1), difficulty: 'difficult' },
    ],
  },
  {
    title: 'JEE Advanced Mocks',
    exam: 'jeeAdvanced',
    kind: 'mock',
    tests: [
      {
        title: 'JEE Advanced Mock: Paper 1',
        durationMin: 180,
        difficulty: 'difficult',
        sections: planSections(PCM_SUBJECTS, ...JEE_ADVANCED_PATTERNS),
        cohort: { share: 0.4, daysAgo: 19 },
      },
    ],
  },
  {
    title: 'NEET Mini Mocks',
    exam: 'neet',
    kind: 'mock',
    tests: [
      {
        title: 'NEET Mini Mock 1',
        durationMin: 48,
        sections: [
          ...planSections(['Physics', 'Chemistry'], createSinglePattern(12)),
          ...planSections(['Biology'], createSinglePattern(24)),
        ],
        cohort: { share: 0.4, daysAgo: 2 },
      },
    ],
  },
  {
    title: 'NEET Chapter Tests',
    exam: 'neet',
    kind: 'chapter',
    tests: [planChapterTest('Biology', genetics)],
  },
  {
    title: 'MHT CET Mini Mocks',
    exam: 'mhtCet',
    kind: 'mock',
    tests: [
      {
        title: 'MHT CET PCM Mini Mock 1',
        durationMin: 36,
        phaseDurationsMin: [18, 18],
        difficulty: 'intermediate',
        sections: [
          ...planSections(['Physics', 'Chemistry'], createUnpenalizedPattern(10, 1, 0)),
          ...planSections(['Mathematics'], createUnpenalizedPattern(10, 2, 1)),
        ],
        cohort: { share: 0.4, daysAgo: 3 },
      },
    ],
  },
  {
    title: 'Board Exam Revision',
    exam: 'boards',
    kind: 'combination',
    tests: [
      {
        title: 'Science Objective Test 1',
        durationMin: 30,
        difficulty: 'simple',
        sections: planSections(['Physics', 'Chemistry', 'Biology'], createUnpenalizedPattern(6, 1)),
        cohort: { share: 0.3, daysAgo: 30 },
      },
    ],
  },
];
