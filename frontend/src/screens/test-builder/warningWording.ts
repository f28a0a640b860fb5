import type { Schemas } from '@/api/types';

export type WarningCode = Schemas['QuestionWarning']['code'];

interface WarningWording {
  badge: string;
  /** Follows a count of questions. */
  summary: string;
  title: string;
  explanation: string;
}

export const warningWording: Record<WarningCode, WarningWording> = {
  draft: {
    badge: 'Draft',
    summary: 'still in draft',
    title: 'Publish these questions first',
    explanation: 'A test cannot be published while one of its questions is a draft.',
  },
  openForPractice: {
    badge: 'Open for practice',
    summary: 'open for practice',
    title: 'Open for practice',
    explanation: 'Students may already have practised these questions and read their solutions.',
  },
  inAnotherTest: {
    badge: 'In another test',
    summary: 'also in another test',
    title: 'Also in another test',
    explanation: 'Students who sat the other test may remember these questions.',
  },
  regraded: {
    badge: 'Regraded',
    summary: 'with a regraded answer',
    title: 'Regraded questions',
    explanation: 'The regrade of these questions applies in this test too.',
  },
};
