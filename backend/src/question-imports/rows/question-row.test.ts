import { describe, expect, it } from 'vitest';

import { buildFileRow, type FileRow } from '../../../test/question-import-factories.js';
import { parseQuestionRow } from './question-row.js';

const NO_OPTIONS = { option_a: '', option_b: '', option_c: '', option_d: '' };
const NUMBER_OPTIONS = { option_a: '2', option_b: '$4$', option_c: '6', option_d: '8' };

function parseRow(overrides: FileRow) {
  const entries = Object.entries(buildFileRow(overrides)).map(([column, text]) => [
    column,
    { text },
  ]);
  return parseQuestionRow({
    rowNumber: 2,
    cells: Object.fromEntries(entries),
    hasExtraCells: false,
  });
}

function expectRejection(overrides: FileRow, code: string, column: string = 'answer') {
  expect(() => parseRow(overrides)).toThrow(expect.objectContaining({ code, column }));
}

describe('option keys', () => {
  it.each([
    ['B', [1]],
    ['b)', [1]],
    ['(2)', [1]],
    ['2.0', [1]],
    ['Option C', [2]],
    ['option_d', [3]],
    ['ABD', [0, 1, 3]],
    ['C, A', [0, 2]],
    ['(A)(C)', [0, 2]],
    ['A and D', [0, 3]],
    ['1,3', [0, 2]],
  ])('reads %s as the options %j', (answer, expected) => {
    expect(parseRow({ answer }).input.correctOptions).toEqual(expected);
  });

  it.each(['E', '5', '13', '1.3', 'A or C', 'A/C', 'A-C', 'AA', 'A2', 'Bonus'])(
    'rejects %s',
    (answer) => {
      expectRejection({ answer }, 'invalidOptionAnswer');
    },
  );

  it("rejects an option's text", () => {
    expectRejection({ answer: 'Second' }, 'answerIsOptionText');
  });

  it("rejects a number that is also another option's text", () => {
    expectRejection({ ...NUMBER_OPTIONS, answer: '4' }, 'ambiguousOptionAnswer');
  });

  it("rejects letters that are also another option's text", () => {
    expectRejection({ option_c: 'AB', answer: 'AB' }, 'ambiguousOptionAnswer');
  });

  it('accepts a number on which both readings agree', () => {
    expect(parseRow({ option_b: '2', answer: '2' }).input.correctOptions).toEqual([1]);
  });

  it('reads a number in parentheses as a position among numeric options', () => {
    expect(parseRow({ ...NUMBER_OPTIONS, answer: '(4)' }).input.correctOptions).toEqual([3]);
  });
});

describe('numeric keys', () => {
  it.each([
    ['6', [[6, 6]]],
    ['−0.5', [[-0.5, -0.5]]],
    ['$.25$', [[0.25, 0.25]]],
    ['5.22 to 5.24', [[5.22, 5.24]]],
    ['[-3 to -1]', [[-3, -1]]],
    ['5-6', [[5, 6]]],
    [
      '8 or 6',
      [
        [8, 8],
        [6, 6],
      ],
    ],
    ['1.005', [[1, 1.01]]],
    ['2.664', [[2.66, 2.66]]],
    ['-9.996', [[-10, -9.99]]],
  ])('reads %s as the ranges %j', (answer, expected) => {
    const { numericRanges } = parseRow({ ...NO_OPTIONS, answer }).input;

    expect(numericRanges.map(({ min, max }) => [min, max])).toEqual(expected);
  });

  it.each(['1,234', '0,5', '8, 6'])('reports the comma in %s as ambiguous', (answer) => {
    expectRejection({ ...NO_OPTIONS, answer }, 'ambiguousNumericAnswer');
  });

  it.each(['6 to 5', '5 -6', '(2)', '1/2', '5 m', '1E+3', '50%', '6 or'])(
    'rejects %s',
    (answer) => {
      expectRejection({ ...NO_OPTIONS, answer }, 'invalidNumericAnswer');
    },
  );
});

describe('question type', () => {
  it.each([
    [{ answer: 'B' }, 'singleMCQ'],
    [{ answer: 'BC' }, 'multiMCQ'],
    [{ answer: 'B', type: 'MCQ (multiple)' }, 'multiMCQ'],
    [{ option_a: '-', option_b: '-', option_c: 'NA', option_d: '', answer: '2' }, 'numeric'],
  ])('follows from %j', (cells, expected) => {
    expect(parseRow(cells).input.type).toBe(expected);
  });

  it.each(['', 'MCQ'])(
    'must be more exact than "%s" for JEE Advanced with one correct option',
    (type) => {
      expectRejection({ exams: 'JEE Advanced', type }, 'typeRequired', 'type');
    },
  );

  it('must agree with the key', () => {
    expectRejection({ type: 'single', answer: 'AB' }, 'typeMismatch');
  });
});

describe('other cells', () => {
  it('understands common names of subjects, levels and exams', () => {
    expect(
      parseRow({ subject: 'ZOOLOGY', difficulty: 'Hard', exams: 'neet; MHT-CET' }),
    ).toMatchObject({
      input: { difficulty: 'difficult' },
      topic: { subject: 'Biology', exams: ['neet', 'mhtCet'] },
    });
  });

  it('names the topic after the chapter by default', () => {
    expect(parseRow({ chapter: 'Optics' }).topic?.name).toBe('Optics');
  });

  it.each<[FileRow, string, string]>([
    [{ option_c: '' }, 'missingValue', 'option_c'],
    [{ ...NO_OPTIONS }, 'missingValue', 'option_a'],
    [{ answer: '' }, 'missingValue', 'answer'],
    [{ option_e: 'Fifth' }, 'tooManyOptions', 'option_e'],
    [{ subject: 'History' }, 'unknownValue', 'subject'],
    [{ source_year: '1800' }, 'limitExceeded', 'source_year'],
    [{ question: 'a\0b' }, 'unreadableText', 'question'],
  ])('rejects %j as %s in %s', (cells, code, column) => {
    expectRejection(cells, code, column);
  });

  it('rejects an option past its length limit', () => {
    expectRejection({ option_b: 'x'.repeat(2001) }, 'limitExceeded', 'option_b');
  });
});
