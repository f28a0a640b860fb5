import { listDifficultyShares } from '../difficultyMix';

describe('listDifficultyShares', () => {
  it('rounds thirds so that they add up to 100', () => {
    const shares = listDifficultyShares({ simple: 1, intermediate: 1, difficult: 1 });
    expect(shares.map((share) => share.percent)).toEqual([33, 34, 33]);
  });

  it('omits a level with no questions', () => {
    const shares = listDifficultyShares({ simple: 3, intermediate: 0, difficult: 1 });
    expect(shares.map((share) => share.difficulty)).toEqual(['simple', 'difficult']);
  });

  it('is empty for a series with no questions', () => {
    expect(listDifficultyShares({ simple: 0, intermediate: 0, difficult: 0 })).toEqual([]);
  });
});
