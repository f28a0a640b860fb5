import type { Subject } from '@/lib/labels';
import { gradients, type Gradient } from '@/theme';

import type { MotifName } from './Motif';

type CoverArt = { gradient: Gradient; motif: MotifName };

const subjectArt: Record<Subject, CoverArt> = {
  Physics: { gradient: gradients.physics, motif: 'atom' },
  Chemistry: { gradient: gradients.chemistry, motif: 'benzene' },
  Mathematics: { gradient: gradients.mathematics, motif: 'bellCurve' },
  Biology: { gradient: gradients.biology, motif: 'helix' },
};

/** Returns the art of `subject`; null stands for content that spans several subjects. */
export function getCoverArt(subject: Subject | null): CoverArt {
  return subject ? subjectArt[subject] : { gradient: gradients.hero, motif: 'answerSheet' };
}
