import type { Schemas } from '@/api/types';

import type { OnboardingDraft } from './onboardingDraftStore';

export const STEPS = ['role', 'targetExam', 'classLevel', 'review'] as const;

export type Step = (typeof STEPS)[number];

interface StepWording {
  title: string;
  description: string;
}

const STUDENT_WORDING: Record<Step, StepWording> = {
  role: { title: 'How will you use Kasoti?', description: 'You cannot change this later.' },
  targetExam: {
    title: 'Which exam are you aiming for?',
    description: 'We show its tests first. You can still take tests for any exam.',
  },
  classLevel: {
    title: 'Which class are you in?',
    description: 'You can change this later in Profile.',
  },
  review: { title: 'Does this look right?', description: 'Tap a row to change it.' },
};

const MENTOR_WORDING: Record<Step, StepWording> = {
  ...STUDENT_WORDING,
  targetExam: {
    title: 'Which exam are your students aiming for?',
    description: 'Skip this if there is more than one.',
  },
  classLevel: {
    title: 'Which class are they in?',
    description: 'Skip this if there is more than one.',
  },
};

export function getStepWording(step: Step, draft: OnboardingDraft): StepWording {
  return (draft.role === 'mentor' ? MENTOR_WORDING : STUDENT_WORDING)[step];
}

/** A student must choose an exam and a class; a mentor may leave both out. */
export function canLeaveStep(step: Step, draft: OnboardingDraft): boolean {
  return step === 'review' || draft[step] !== null || draft.role === 'mentor';
}

export function getNextLabel(step: Step, draft: OnboardingDraft): string {
  if (step === 'review') return 'Get started';
  return draft.role === 'mentor' && draft[step] === null ? 'Skip' : 'Continue';
}

/** Converts a draft that has passed `canLeaveStep` on every step into the request body. */
export function toOnboarding({
  role,
  targetExam,
  classLevel,
}: OnboardingDraft): Schemas['Onboarding'] {
  if (role === 'mentor') return { role, targetExam, classLevel };
  if (role && targetExam && classLevel) return { role, targetExam, classLevel };
  throw new Error('A student draft must have role, targetExam and classLevel');
}
