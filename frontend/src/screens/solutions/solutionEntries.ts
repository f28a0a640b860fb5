import type { Schemas } from '@/api/types';
import type { SelectOption } from '@/components/ui/selectOption';
import { toSelectOptions } from '@/lib/labels';

/** A question with the student's response to it. */
export type SolutionEntry = {
  question: Schemas['Solutions']['questions'][number];
  response: Schemas['Solutions']['responses'][number];
  /** Absent until enough students have submitted the test. */
  cohort?: { correctShare: number | null; medianTimeSec: number | null };
};

const filterLabels = { all: 'All', wrong: 'Wrong', skipped: 'Skipped', marked: 'Marked' };
export type SolutionFilter = keyof typeof filterLabels;

const filterPredicates: Record<SolutionFilter, (entry: SolutionEntry) => boolean> = {
  all: () => true,
  wrong: ({ response }) => response.outcome === 'wrong',
  skipped: ({ response }) => response.outcome === 'skipped',
  marked: ({ response }) => response.marked,
};

export function listEntries({
  questions,
  responses,
  cohort,
}: Schemas['Solutions']): SolutionEntry[] {
  const responseByQuestionId = new Map(
    responses.map((response) => [response.questionId, response]),
  );
  return questions.flatMap((question, index) => {
    const response = responseByQuestionId.get(question.id);
    const figures = cohort && {
      correctShare: cohort.correctShares[index] ?? null,
      medianTimeSec: cohort.medianTimesSec[index] ?? null,
    };
    return response ? [{ question, response, cohort: figures ?? undefined }] : [];
  });
}

/** Keeps the entries in `questionIds`, or all of them when none of the ids is in the paper. */
export function restrictEntries(entries: SolutionEntry[], questionIds: string[]): SolutionEntry[] {
  const matches = entries.filter(({ question }) => questionIds.includes(question.id));
  return matches.length > 0 ? matches : entries;
}

export function filterEntries(entries: SolutionEntry[], filter: SolutionFilter): SolutionEntry[] {
  return entries.filter(filterPredicates[filter]);
}

export function listFilterOptions(entries: SolutionEntry[]): SelectOption<SolutionFilter>[] {
  return toSelectOptions(filterLabels).map(({ value, label }) => ({
    value,
    label: `${label} ${filterEntries(entries, value).length}`,
  }));
}

type SectionGroup = { name: string; entries: SolutionEntry[] };

/** Groups consecutive entries that have the same section name. */
export function groupBySection(entries: SolutionEntry[]): SectionGroup[] {
  const groups: SectionGroup[] = [];
  for (const entry of entries) {
    const lastGroup = groups.at(-1);
    if (lastGroup?.name === entry.question.sectionName) lastGroup.entries.push(entry);
    else groups.push({ name: entry.question.sectionName, entries: [entry] });
  }
  return groups;
}
