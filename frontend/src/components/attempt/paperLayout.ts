import type { Schemas } from '@/api/types';

import { groupSections } from './sectionGroups';

export type PlayerQuestion = Schemas['PaperQuestion'] & {
  section: Schemas['PaperSection'];
  tabIndex: number;
};

export interface PaperTab {
  name: string;
  phaseIndex: number;
  questions: PlayerQuestion[];
}

export interface PaperLayout {
  paper: Schemas['Paper'];
  tabs: PaperTab[];
  questions: PlayerQuestion[];
}

export function createPaperLayout(paper: Schemas['Paper']): PaperLayout {
  const tabs = groupSections(paper.sections).map(({ name, sections }, tabIndex) => ({
    name,
    phaseIndex: sections[0]?.phaseIndex ?? 0,
    questions: sections.flatMap((section) =>
      section.questions.map((question) => ({ ...question, section, tabIndex })),
    ),
  }));
  return { paper, tabs, questions: tabs.flatMap((tab) => tab.questions) };
}

/** A phase starts at its `startMs`. The last one lasts for the rest of the attempt. */
export function getPhaseIndex({ paper }: PaperLayout, elapsedMs: number): number {
  return Math.max(0, paper.phases.filter((phase) => phase.startMs <= elapsedMs).length - 1);
}

export function listOpenQuestions(layout: PaperLayout, phaseIndex: number): PlayerQuestion[] {
  return layout.questions.filter(({ section }) => section.phaseIndex === phaseIndex);
}
