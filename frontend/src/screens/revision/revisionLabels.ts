import type { Schemas } from '@/api/types';

export const causeLabels: Record<Schemas['MistakeCause'], string> = {
  concept: 'Concept',
  calculation: 'Calculation',
  misread: 'Misread',
  guess: 'Guess',
};
