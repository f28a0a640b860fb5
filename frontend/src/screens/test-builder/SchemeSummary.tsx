import type { ReactElement } from 'react';

import { MarkingScheme } from '@/screens/instructions/MarkingScheme';

import { getTargetCount, type TestDraft } from './testDraft';

type Props = {
  draft: TestDraft;
  /** Counts the questions that were added, not those that are planned. */
  isActual?: boolean;
};

/** The marking scheme, as the test's instructions show it to students. */
export function SchemeSummary({ draft, isActual = false }: Props): ReactElement {
  const hasPhases = draft.durationsMin.length > 1;
  const sections = draft.sections.map((section) => ({
    questionType: section.questionType,
    marksCorrect: section.marksCorrect,
    marksWrong: section.marksWrong,
    hasPartialMarking: section.hasPartialMarking,
    maxAnsweredCount: section.maxAnsweredCount,
    phaseIndex: section.phaseIndex,
    name: hasPhases ? `${section.name} (part ${section.phaseIndex + 1})` : section.name,
    questionCount: isActual ? section.questionIds.length : getTargetCount(section),
  }));
  return <MarkingScheme sections={sections} />;
}
