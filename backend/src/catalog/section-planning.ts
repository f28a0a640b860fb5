import { type Difficulty, difficultySchema } from '../common/enums.js';
import type { Question } from '../questions/questions.schemas.js';
import type { FillSection } from './test-builder.schemas.js';
import type { SectionInput } from './tests.schemas.js';

export interface Quota {
  difficulty?: Difficulty;
  count: number;
}

/** Divides a section's question count among the difficulties by the largest remainder method. */
export function listQuotas({ questionCount, difficultyMix }: FillSection): Quota[] {
  if (!difficultyMix) {
    return [{ count: questionCount }];
  }
  const totalWeight = difficultyMix.simple + difficultyMix.intermediate + difficultyMix.difficult;
  const quotas = difficultySchema.options.map((difficulty) => {
    const scaledWeight = questionCount * difficultyMix[difficulty];
    return {
      difficulty,
      count: Math.floor(scaledWeight / totalWeight),
      remainder: scaledWeight % totalWeight,
    };
  });
  const unassignedCount = questionCount - quotas.reduce((sum, quota) => sum + quota.count, 0);
  const byRemainder = quotas.toSorted((left, right) => right.remainder - left.remainder);
  for (const quota of byRemainder.slice(0, unassignedCount)) {
    quota.count += 1;
  }
  return quotas.filter((quota) => quota.count > 0);
}

/** Starts a section, named after its subject, wherever the subject or the type changes. */
export function splitIntoSections(questions: Question[]): SectionInput[] {
  const sections: SectionInput[] = [];
  questions.forEach((question, index) => {
    const name = getSectionName(question);
    const lastSection = sections.at(-1);
    if (lastSection?.name === name && questions[index - 1]?.type === question.type) {
      lastSection.questionIds.push(question.id);
    } else {
      sections.push({
        name,
        questionIds: [question.id],
        hasPartialMarking: false,
        maxAnsweredCount: null,
        phaseIndex: null,
      });
    }
  });
  return sections;
}

/** Groups by subject and then by type, each in the order of its first appearance. */
export function groupBySubjectAndType(questions: Question[]): Question[] {
  const names = questions.map(getSectionName);
  const types = questions.map((question) => question.type);
  return questions.toSorted(
    (left, right) =>
      names.indexOf(getSectionName(left)) - names.indexOf(getSectionName(right)) ||
      types.indexOf(left.type) - types.indexOf(right.type),
  );
}

function getSectionName(question: Question): string {
  return question.topic?.subject ?? 'General';
}
