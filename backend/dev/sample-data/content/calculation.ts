import type { Difficulty } from '../../../src/common/enums.js';
import { buildOptions, createPicker, type PickValue, type QuestionTemplate } from './template.js';

interface Calculation {
  text: string;
  answer: number;
  unit?: string;
  /** The results of common mistakes. */
  distractors: number[];
  explanation: string;
}

const FLOAT_TOLERANCE = 1e-9;

/**
 * A template with a computed answer, asked as a single-correct or a numeric question. Parameters
 * whose answer needs more than two decimals are rejected, so no key depends on rounding.
 */
export function defineCalculation(
  difficulty: Difficulty,
  calculate: (pick: PickValue) => Calculation,
): QuestionTemplate {
  return {
    difficulty,
    formats: ['singleMCQ', 'numeric'],
    generate: (random, format) => {
      const { text, unit, distractors, ...calculation } = calculate(createPicker(random));
      const answer = roundToHundredths(calculation.answer);
      if (!Number.isFinite(answer) || Math.abs(answer - calculation.answer) > FLOAT_TOLERANCE) {
        return undefined;
      }
      const answerText = formatQuantity(answer, unit);
      const explanation = `${calculation.explanation}\n\n**Answer:** ${answerText}`;
      if (format === 'numeric') {
        const instruction = unit ? ` Give your answer in ${unit}.` : '';
        // The instruction ends the first paragraph, before any figure or table.
        return {
          text: text.replace(/(?=\n\n|$)/, instruction),
          explanation,
          numericAnswer: answer,
        };
      }
      const distractorTexts = [...distractors, answer * 2, answer * 3]
        .map(roundToHundredths)
        .filter((value) => Number.isFinite(value))
        .map((value) => formatQuantity(value, unit));
      const options = buildOptions(random, answerText, distractorTexts);
      return options && { text, explanation, ...options };
    },
  };
}

function roundToHundredths(value: number): number {
  return Math.round(value * 100) / 100;
}

function formatQuantity(value: number, unit?: string): string {
  const number = String(value).replace('-', '−');
  return unit ? `${number} ${unit}` : number;
}
