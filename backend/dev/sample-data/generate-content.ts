import { SYLLABUS } from './content/syllabus.js';
import { type GeneratedQuestion, QuestionGenerator } from './question-generator.js';
import { PCM_SUBJECTS, SERIES_PLANS, type SectionPlan } from './series-plans.js';

export interface GeneratedContent {
  sectionQuestions: Map<SectionPlan, GeneratedQuestion[]>;
  /** Published and in no test: enough to fill one more JEE Main mock automatically. */
  unusedQuestions: GeneratedQuestion[];
  practiceQuestions: GeneratedQuestion[];
  draftQuestions: GeneratedQuestion[];
}

/** Deterministic: every call returns the same content. */
export function generateContent(): GeneratedContent {
  const generator = new QuestionGenerator();
  const sectionQuestions = new Map<SectionPlan, GeneratedQuestion[]>();
  for (const { sections, difficulty } of SERIES_PLANS.flatMap((series) => series.tests)) {
    generator.startPaper();
    for (const section of sections) {
      sectionQuestions.set(section, generator.generateQuestions({ ...section, difficulty }));
    }
  }

  generator.startPaper();
  const unusedQuestions = PCM_SUBJECTS.flatMap((subject) => [
    ...generator.generateQuestions({ topics: SYLLABUS[subject], format: 'numeric', count: 7 }),
    ...generator.generateQuestions({ topics: SYLLABUS[subject], format: 'singleMCQ', count: 23 }),
  ]);

  generator.startPaper();
  const practiceQuestions = Object.values(SYLLABUS)
    .flat()
    .flatMap((topic) =>
      generator.generateQuestions({ topics: [topic], format: 'singleMCQ', count: 3 }),
    );

  // The first draft of each subject lacks its explanation, which prevents publishing it.
  const draftQuestions = Object.values(SYLLABUS).flatMap((topics) =>
    generator
      .generateQuestions({ topics, format: 'singleMCQ', count: 2 })
      .map((question, index) => (index === 0 ? { ...question, explanation: '' } : question)),
  );
  return { sectionQuestions, unusedQuestions, practiceQuestions, draftQuestions };
}

export function listQuestions(content: GeneratedContent): GeneratedQuestion[] {
  return [
    ...[...content.sectionQuestions.values()].flat(),
    ...content.unusedQuestions,
    ...content.practiceQuestions,
    ...content.draftQuestions,
  ];
}
