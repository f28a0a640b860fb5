import type { Schemas } from '@/api/types';
import type { Difficulty } from '@/lib/labels';

type DifficultyShare = { difficulty: Difficulty; percent: number };

const DIFFICULTIES: Difficulty[] = ['simple', 'intermediate', 'difficult'];

/** Returns whole percentages that add up to 100, without the levels that round to 0. */
export function listDifficultyShares(mix: Schemas['DifficultyMix']): DifficultyShare[] {
  const totalCount = mix.simple + mix.intermediate + mix.difficult;
  if (totalCount === 0) return [];

  // Rounding the running total, not each share, keeps the sum at 100.
  let runningCount = 0;
  let previousPercent = 0;
  const shares: DifficultyShare[] = [];
  for (const difficulty of DIFFICULTIES) {
    runningCount += mix[difficulty];
    const runningPercent = Math.round((100 * runningCount) / totalCount);
    shares.push({ difficulty, percent: runningPercent - previousPercent });
    previousPercent = runningPercent;
  }
  return shares.filter((share) => share.percent > 0);
}
