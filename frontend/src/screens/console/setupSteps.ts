import type { Href } from 'expo-router';

import type { Schemas } from '@/api/types';

export interface SetupStep {
  title: string;
  description: string;
  isDone: boolean;
  actionLabel: string;
  /** Absent when the step is done on the Console itself. */
  href?: Href;
}

type StepAction = Pick<SetupStep, 'description' | 'actionLabel' | 'href'>;

function getQuestionsAction({ counts }: Schemas['EditorOverview']): StepAction {
  if (counts.draftQuestionCount > 0) {
    return {
      description: 'Only published questions can go into a published test.',
      actionLabel: 'Review drafts',
      href: '/editor/questions?status=draft',
    };
  }
  return {
    description: 'Write them one by one, or import a spreadsheet.',
    actionLabel: 'Write a question',
    href: '/editor/questions/new',
  };
}

function getTestAction({ counts, draftTests: [draftTest] }: Schemas['EditorOverview']): StepAction {
  if (counts.testCount > counts.draftTestCount) {
    return {
      description: 'Your test is published. Students see it once its series is published too.',
      actionLabel: 'Open series',
      href: '/catalog',
    };
  }
  const description = 'Pick its questions, set the time and publish it for students.';
  return draftTest
    ? { description, actionLabel: 'Finish the test', href: `/editor/tests/${draftTest.id}` }
    : { description, actionLabel: 'Build a test', href: '/editor/tests/new' };
}

/** The steps from an empty database to a test that students can see. */
export function listSetupSteps(overview: Schemas['EditorOverview']): SetupStep[] {
  const { counts } = overview;
  return [
    {
      title: 'Add a topic',
      description: 'Every question belongs to a topic, such as Projectile motion in Kinematics.',
      isDone: counts.topicCount > 0,
      actionLabel: 'Create a topic',
    },
    {
      title: 'Publish questions',
      isDone: counts.questionCount > counts.draftQuestionCount,
      ...getQuestionsAction(overview),
    },
    {
      title: 'Start a series',
      description: 'A series holds tests, and is what students find in the catalogue.',
      isDone: counts.seriesCount > 0,
      actionLabel: 'Create a series',
      href: '/editor/series/new',
    },
    { title: 'Publish a test', isDone: counts.visibleTestCount > 0, ...getTestAction(overview) },
  ];
}
