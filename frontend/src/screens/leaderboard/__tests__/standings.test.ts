import { formatOrdinal } from '../standings';

describe('formatOrdinal', () => {
  it.each([
    [1, '1st'],
    [2, '2nd'],
    [3, '3rd'],
    [4, '4th'],
    [11, '11th'],
    [13, '13th'],
    [22, '22nd'],
    [111, '111th'],
  ])('formats %i as %s', (rank, expectedText) => {
    expect(formatOrdinal(rank)).toBe(expectedText);
  });
});
