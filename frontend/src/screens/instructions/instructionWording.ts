import type { Schemas } from '@/api/types';
import { groupSections } from '@/components/attempt/sectionGroups';
import { formatDuration, formatSignedNumber } from '@/lib/format';

type Test = Schemas['TestDetail'];

interface SharedScheme {
  names: string[];
  sections: Schemas['SectionScheme'][];
}

function getSchemeKey(sections: Schemas['SectionScheme'][]): string {
  return JSON.stringify(sections.map((section) => ({ ...section, name: null, phaseIndex: null })));
}

/** Lists each scheme once, with the names of the subjects that share it. */
export function listSharedSchemes(allSections: Schemas['SectionScheme'][]): SharedScheme[] {
  const schemes = new Map<string, SharedScheme>();
  for (const { name, sections } of groupSections(allSections)) {
    const key = getSchemeKey(sections);
    schemes.set(key, { names: [...(schemes.get(key)?.names ?? []), name], sections });
  }
  return [...schemes.values()];
}

/** States what the section's badges do not: optional questions and multi-correct marking. */
export function listSchemeNotes(section: Schemas['SectionScheme']): string[] {
  const { maxAnsweredCount, questionCount, questionType, hasPartialMarking } = section;
  const notes: string[] = [];
  if (maxAnsweredCount !== null) notes.push(`Answer any ${maxAnsweredCount} of ${questionCount}.`);
  if (questionType !== 'multiMCQ') return notes;
  const partialMarks = formatSignedNumber(section.marksCorrect / 4);
  const wrongMarks = formatSignedNumber(section.marksWrong);
  return [
    ...notes,
    hasPartialMarking
      ? `Choose only some of the correct options and you get ${partialMarks} for each. Any wrong option gets ${wrongMarks}.`
      : 'No partial marks: choose all the correct options and no other.',
  ];
}

/** One entry for each timed phase, such as "Part 1 · 1 h 30 min" with its section names. */
export function listPhases(test: Test): { title: string; sectionNames: string }[] {
  return test.phaseDurationsMin.map((durationMin, phaseIndex) => ({
    title: `Part ${phaseIndex + 1} · ${formatDuration(durationMin * 60)}`,
    sectionNames: groupSections(
      test.sections.filter((section) => section.phaseIndex === phaseIndex),
    )
      .map(({ name }) => name)
      .join(', '),
  }));
}

export function listRules(test: Test): string[] {
  const hasNumeric = test.sections.some((section) => section.questionType === 'numeric');
  return [
    'The timer keeps running if you leave. At zero the test is submitted for you.',
    'Every choice is saved at once. Clear Response removes an answer.',
    ...(hasNumeric ? ['Numeric answers take up to 2 decimal places.'] : []),
    'You need a connection only to start. If it drops, keep going: your answers are sent when it is back.',
  ];
}
