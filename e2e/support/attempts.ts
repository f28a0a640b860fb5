import type { Account } from './accounts';
import { readData } from './api';

/** Submits a short test through the API with `correctCount` right answers, worth 4 marks each. */
export async function sitShortTest(
  { api }: Account,
  testId: string,
  correctCount: number,
): Promise<string> {
  const { id } = await readData(api.POST('/attempts', { body: { testId } }));
  const params = { path: { id } };
  const { sections } = await readData(api.GET('/attempts/{id}/paper', { params }));
  const answers = sections
    .flatMap(({ questions }) => questions)
    .slice(0, correctCount)
    .map((question) => ({ questionId: question.id, value: [0], changedAtMs: 0 }));
  await api.POST('/attempts/{id}/submit', { params, body: { answers, visits: [] } });
  return id;
}
