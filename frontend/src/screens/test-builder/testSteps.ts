import type { Schemas } from '@/api/types';

import {
  getDetailErrors,
  hasValidDurations,
  listQuestionProblems,
  listStructureProblems,
} from './draftProblems';
import type { TestDraft } from './testDraft';

export const stepHeadings = {
  pattern: {
    title: 'Choose a pattern',
    description: 'An official pattern sets the sections, marks and time. You can change them all.',
  },
  structure: { title: 'Time and sections', description: 'Tap a section to change its marks.' },
  questions: { title: 'Add questions', description: 'No question can appear twice in a test.' },
  details: { title: 'Name the test', description: 'Students find a test inside its series.' },
  review: { title: 'Review' },
};
export type TestStep = keyof typeof stepHeadings;

/** A saved test has no pattern step, and one with attempts keeps its structure and questions. */
export function listSteps(savedTest: Schemas['EditorTest'] | undefined): [TestStep, ...TestStep[]] {
  if (!savedTest) return ['pattern', 'structure', 'questions', 'details', 'review'];
  if (savedTest.isAttempted) return ['details', 'review'];
  return ['structure', 'questions', 'details', 'review'];
}

/** Returns the problems of `step` that no field shows. */
export function listStepProblems(step: TestStep, draft: TestDraft): string[] {
  if (step === 'pattern' && draft.patternId === null) return ['Choose a pattern to continue.'];
  if (step === 'structure') return listStructureProblems(draft);
  if (step === 'questions') return listQuestionProblems(draft);
  return [];
}

export function isStepValid(step: TestStep, draft: TestDraft): boolean {
  if (step === 'structure' && !hasValidDurations(draft)) return false;
  if (step === 'details' && Object.values(getDetailErrors(draft)).some(Boolean)) return false;
  return listStepProblems(step, draft).length === 0;
}
