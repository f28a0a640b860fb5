import { buildQuestion } from '@test/fixtures/questions';

import { parseQuestionInput } from '../questionInput';
import { type QuestionValues, toQuestionValues } from '../questionValues';

function parseValues(changes: Partial<QuestionValues>): ReturnType<typeof parseQuestionInput> {
  return parseQuestionInput({ ...toQuestionValues(buildQuestion()), ...changes });
}

describe('parseQuestionInput', () => {
  it('sends no options with a numeric question', () => {
    expect(parseValues({ type: 'numeric' })).toMatchObject({
      input: { options: [], correctOptions: [] },
    });
  });

  it.each([
    ['0', '', { min: 0, max: 0 }],
    ['−2.5', '0', { min: -2.5, max: 0 }],
    [' .5 ', '5.', { min: 0.5, max: 5 }],
  ])('reads "%s" to "%s" as a range', (min, max, expected) => {
    expect(parseValues({ type: 'numeric', numericRanges: [{ min, max }] })).toMatchObject({
      input: { numericRanges: [expected] },
    });
  });

  it.each([
    ['1.234', '', 'min'],
    ['1,5', '', 'min'],
    ['-', '', 'min'],
    ['', '3', 'min'],
    ['3', '2', 'max'],
  ])('refuses "%s" to "%s" at its %s', (min, max, bound) => {
    expect(parseValues({ type: 'numeric', numericRanges: [{ min, max }] })).toEqual({
      fieldErrors: { [`numericRanges.0.${bound}`]: expect.any(String) },
    });
  });

  it('accepts a question that has only a figure', () => {
    expect(parseValues({ text: '', imageUrl: '/uploads/1' })).toMatchObject({
      input: { text: '', imageUrl: '/uploads/1' },
    });
  });

  it('refuses a year outside the range', () => {
    expect(parseValues({ sourceYear: '24' })).toEqual({
      fieldErrors: { sourceYear: 'Enter a year from 1950 to 2100.' },
    });
  });
});
