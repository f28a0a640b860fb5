import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';

/** The server's limit on a list in a practice filter. */
const MAX_ID_COUNT = 300;

type Scope = { topicIds: string[] } | { relatedQuestionIds: string[] };

/** The test id travels in the route, so that a retry or a remount creates no second test. */
export function openQuickPractice(scope: Scope): void {
  const idLists = Object.entries<string[]>(scope).map(
    ([name, ids]) => [name, [...new Set(ids)].slice(0, MAX_ID_COUNT).join(',')] as const,
  );
  router.push({
    pathname: '/practice/quick',
    params: { testId: randomUUID(), ...Object.fromEntries(idLists) },
  });
}
