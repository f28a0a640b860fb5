import { router } from 'expo-router';

/** `questionId` sets the first question shown; `questionIds` hides the rest of the paper. */
export function openSolutions(
  attemptId: string,
  { questionId, questionIds }: { questionId?: string; questionIds?: string[] },
): void {
  router.navigate({
    pathname: '/attempts/[attemptId]/solutions',
    params: { attemptId, questionId, questionIds: questionIds?.join(',') },
  });
}

/** A mentor passes the `studentId` of the attempt. */
export function openAttemptReport(attemptId: string, studentId?: string): void {
  router.navigate({ pathname: '/attempts/[attemptId]/report', params: { attemptId, studentId } });
}
