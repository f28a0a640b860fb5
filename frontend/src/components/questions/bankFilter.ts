import type { Schemas } from '@/api/types';
import { difficultyLabels, examLabels, questionTypeLabels } from '@/lib/labels';

import { questionStatusLabels } from './questionWording';

/** The server's filter, with the name under which `topicId` is shown. */
export type BankFilter = Schemas['QuestionFilter'] & { topicName?: string };

export const flagLabels = {
  isUnused: 'Not in any test',
  isOpenForPractice: 'Open for practice',
  isIncomplete: 'Incomplete',
};

export function toQuestionFilter({ topicName, ...filter }: BankFilter): Schemas['QuestionFilter'] {
  return filter;
}

/** Applies `changes`. A new subject clears the chapter, and a new chapter clears the topic. */
export function changeFilter(filter: BankFilter, changes: BankFilter): BankFilter {
  const nextFilter = { ...filter, ...changes };
  if (nextFilter.subject !== filter.subject) nextFilter.chapter = changes.chapter;
  if (nextFilter.subject !== filter.subject || nextFilter.chapter !== filter.chapter) {
    nextFilter.topicId = changes.topicId;
  }
  return nextFilter;
}

/** Lists each condition other than the search text, in the words of the filter drawer. */
export function listActiveFilters(filter: BankFilter): { key: keyof BankFilter; label: string }[] {
  const labels: [keyof BankFilter, string | false | undefined][] = [
    ['importId', filter.importId && 'From one import'],
    ['status', filter.status && questionStatusLabels[filter.status]],
    ['exam', filter.exam && examLabels[filter.exam]],
    ['subject', filter.subject],
    ['chapter', filter.chapter],
    ['topicId', filter.topicId && (filter.topicName ?? 'One topic')],
    ['difficulty', filter.difficulty && difficultyLabels[filter.difficulty]],
    ['type', filter.type && questionTypeLabels[filter.type]],
    ['sourceYear', filter.sourceYear?.toString()],
    ['isUnused', filter.isUnused && flagLabels.isUnused],
    ['isOpenForPractice', filter.isOpenForPractice && flagLabels.isOpenForPractice],
    ['isIncomplete', filter.isIncomplete && flagLabels.isIncomplete],
  ];
  return labels.flatMap(([key, label]) => (label ? [{ key, label }] : []));
}
