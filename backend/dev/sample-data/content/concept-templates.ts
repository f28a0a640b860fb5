import type { Difficulty } from '../../../src/common/enums.js';
import type { Random } from '../random.js';
import {
  buildOptions,
  createPicker,
  OPTION_COUNT,
  type PickValue,
  type QuestionContent,
  type QuestionTemplate,
} from './template.js';

interface Choice {
  text: string;
  answer: string;
  distractors: readonly string[];
  explanation: string;
}

type Statement = readonly [text: string, isTrue: boolean, reason: string];

const ROW_LABELS = ['P', 'Q', 'R', 'S'];

/** A single-correct template. A distractor that equals the answer is dropped. */
export function defineChoice(
  difficulty: Difficulty,
  choose: (pick: PickValue) => Choice,
): QuestionTemplate {
  return {
    difficulty,
    formats: ['singleMCQ'],
    generate: (random) => {
      const { text, answer, distractors, explanation } = choose(createPicker(random));
      const options = buildOptions(random, answer, distractors);
      return options && { text, explanation, ...options };
    },
  };
}

/** Asks about four of `statements` as a multi-correct question, or two as a single-correct one. */
export function defineStatements(
  difficulty: Difficulty,
  statements: readonly Statement[],
): QuestionTemplate {
  return {
    difficulty,
    formats: ['singleMCQ', 'multiMCQ'],
    generate: (random, format) => {
      const shuffled = random.shuffleItems(statements);
      return format === 'multiMCQ'
        ? buildMultiCorrect(shuffled.slice(0, OPTION_COUNT))
        : buildStatementPair(shuffled.slice(0, 2));
    },
  };
}

/** Asks to match four of `pairs`. Each key must match its own value and no other. */
export function defineMatchList(
  difficulty: Difficulty,
  headings: readonly [string, string],
  pairs: Record<string, string>,
): QuestionTemplate {
  return {
    difficulty,
    formats: ['singleMCQ', 'matchList'],
    generate: (random) => {
      const rows = random.shuffleItems(Object.entries(pairs)).slice(0, ROW_LABELS.length);
      return buildMatchList(random, headings, rows);
    },
  };
}

function buildMultiCorrect(statements: Statement[]): QuestionContent | undefined {
  const correctOptions = statements.flatMap(([, isTrue], index) => (isTrue ? [index] : []));
  if (correctOptions.length === 0) {
    return undefined;
  }
  return {
    text: 'Which of the following statements is (are) correct?',
    options: statements.map(([text]) => text),
    correctOptions,
    explanation: explainStatements(statements, ['A', 'B', 'C', 'D']),
  };
}

function buildStatementPair(statements: Statement[]): QuestionContent {
  const labels = ['Statement I', 'Statement II'];
  const lines = statements.map(([text], index) => `**${labels[index]}:** ${text}`);
  const [isFirstTrue, isSecondTrue] = statements.map(([, isTrue]) => isTrue);
  return {
    text: [...lines, 'Choose the correct option.'].join('\n\n'),
    options: [
      'Both statements are true',
      'Statement I is true and Statement II is false',
      'Statement I is false and Statement II is true',
      'Both statements are false',
    ],
    correctOptions: [(isFirstTrue ? 0 : 2) + (isSecondTrue ? 0 : 1)],
    explanation: explainStatements(statements, labels),
  };
}

function explainStatements(statements: Statement[], labels: string[]): string {
  return statements
    .map(([, isTrue, reason], index) => `**${labels[index]} is ${isTrue}.** ${reason}`)
    .join('\n\n');
}

function buildMatchList(
  random: Random,
  headings: readonly [string, string],
  rows: [string, string][],
): QuestionContent | undefined {
  const values = random.shuffleItems(rows.map(([, value]) => value));
  const answer = rows.map(([, value]) => values.indexOf(value) + 1);
  const distractors = Array.from({ length: 6 }, () => formatMatches(random.shuffleItems(answer)));
  const options = buildOptions(random, formatMatches(answer), distractors);
  const table = [
    `| List I: ${headings[0]} | List II: ${headings[1]} |`,
    '| --- | --- |',
    ...rows.map(
      ([key], index) => `| ${ROW_LABELS[index]}. ${key} | ${index + 1}. ${values[index]} |`,
    ),
  ];
  const matches = rows.map(
    ([key, value], index) => `**${ROW_LABELS[index]}–${answer[index]}.** ${key}: ${value}`,
  );
  const text = `Match List I with List II.\n\n${table.join('\n')}`;
  return options && { text, explanation: matches.join('\n\n'), ...options };
}

function formatMatches(rowNumbers: number[]): string {
  return rowNumbers.map((rowNumber, index) => `${ROW_LABELS[index]}–${rowNumber}`).join(', ');
}
