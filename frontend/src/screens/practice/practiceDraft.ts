import type { Schemas } from '@/api/types';

export const DEFAULT_QUESTION_COUNT = 10;

type Group = Schemas['PracticeQuestionGroup'];
export type Chapter = Pick<Group, 'subject' | 'chapter'>;

/** An empty list does not filter. */
export type PracticeDraft = {
  exam: Schemas['Exam'];
  source: Schemas['PracticeSource'];
  chapters: Chapter[];
  difficulties: Schemas['Difficulty'][];
  questionCount: number;
  /** Null follows the pace of the exam. */
  durationMin: number | null;
};

export type DraftProps = {
  draft: PracticeDraft;
  overview: Schemas['PracticeOverview'];
  onChange: (changes: Partial<PracticeDraft>) => void;
};

export const NO_FILTERS: Pick<PracticeDraft, 'source' | 'chapters' | 'difficulties'> = {
  source: 'any',
  chapters: [],
  difficulties: [],
};

export function createDraft(exam: Schemas['Exam']): PracticeDraft {
  return { ...NO_FILTERS, exam, questionCount: DEFAULT_QUESTION_COUNT, durationMin: null };
}

/** Chapter names are equal when they differ only in case, as on the server. */
export function getChapterKey({ subject, chapter }: Chapter): string {
  return `${subject}/${chapter.toLowerCase()}`;
}

export function listChapters(groups: Group[]): Chapter[] {
  const chapters = groups.map(({ subject, chapter }) => ({ subject, chapter }));
  return [...new Map(chapters.map((chapter) => [getChapterKey(chapter), chapter])).values()];
}

export function countQuestions(groups: Group[], draft: PracticeDraft): number {
  const { source, chapters, difficulties } = draft;
  const chapterKeys = new Set(chapters.map(getChapterKey));
  return groups
    .filter((group) => chapterKeys.size === 0 || chapterKeys.has(getChapterKey(group)))
    .filter((group) => difficulties.length === 0 || difficulties.includes(group.difficulty))
    .reduce((sum, group) => sum + group.counts[source], 0);
}

/** Returns the size and duration of the test that `draft` would create. */
export function planTest(
  { groups, secondsPerQuestion }: Schemas['PracticeOverview'],
  draft: PracticeDraft,
): { matchCount: number; questionCount: number; durationMin: number } {
  const matchCount = countQuestions(groups, draft);
  const questionCount = Math.min(matchCount, draft.questionCount);
  const durationMin = draft.durationMin ?? Math.ceil((questionCount * secondsPerQuestion) / 60);
  return { matchCount, questionCount, durationMin };
}
