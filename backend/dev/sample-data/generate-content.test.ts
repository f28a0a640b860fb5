import { describe, expect, it } from 'vitest';

import { difficultySchema, questionTypeSchema } from '../../src/common/enums.js';
import { generateContent, listQuestions } from './generate-content.js';

describe('generateContent', () => {
  const content = generateContent();
  const questions = listQuestions(content);
  const choiceQuestions = questions.filter(({ type }) => type !== 'numeric');

  it('gives every multiple-choice question four distinct options', () => {
    const invalidQuestions = choiceQuestions.filter(
      ({ options }) => options?.length !== 4 || new Set(options).size !== 4,
    );

    expect(invalidQuestions).toEqual([]);
  });

  it('gives every multiple-choice question a key that suits its type', () => {
    const invalidQuestions = choiceQuestions.filter(({ type, correctOptions = [] }) => {
      const hasValidLength =
        type === 'singleMCQ' ? correctOptions.length === 1 : correctOptions.length > 0;
      return !hasValidLength || correctOptions.some((index) => ![0, 1, 2, 3].includes(index));
    });

    expect(invalidQuestions).toEqual([]);
  });

  it('gives every numeric question a key of at most two decimals', () => {
    const invalidQuestions = questions.filter(
      ({ type, numericAnswer }) =>
        type === 'numeric' && !/^-?\d+(\.\d{1,2})?$/.test(String(numericAnswer)),
    );

    expect(invalidQuestions).toEqual([]);
  });

  it('prints no floating-point artefact', () => {
    const sources = questions.flatMap(({ text, explanation, options = [] }) => [
      text,
      explanation,
      ...options,
    ]);

    expect(sources.filter((source) => /\d\.\d{7}|\bNaN\b|\bundefined\b/.test(source))).toEqual([]);
  });

  it('covers every question type at every difficulty', () => {
    const combinations = new Set(questions.map(({ type, difficulty }) => `${type} ${difficulty}`));

    expect(combinations.size).toBe(
      questionTypeSchema.options.length * difficultySchema.options.length,
    );
  });

  it('returns the same content on every call', () => {
    expect(listQuestions(generateContent())).toEqual(questions);
  });
});
