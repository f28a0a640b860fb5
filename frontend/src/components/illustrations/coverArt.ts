import type { Kind, Subject } from '@/lib/labels';
import { gradients, type Gradient } from '@/theme';

import type { MotifName } from './Motif';

type CoverArt = { gradient: Gradient; motif: MotifName };

const subjectArt: Record<Subject, CoverArt> = {
  Physics: { gradient: gradients.physics, motif: 'atom' },
  Chemistry: { gradient: gradients.chemistry, motif: 'benzene' },
  Mathematics: { gradient: gradients.mathematics, motif: 'bellCurve' },
  Biology: { gradient: gradients.biology, motif: 'helix' },
};

const kindArt: Record<Kind, CoverArt> = {
  chapter: { gradient: gradients.teal, motif: 'answerSheet' },
  subject: { gradient: gradients.violet, motif: 'answerSheet' },
  combination: { gradient: gradients.crimson, motif: 'overlap' },
  mock: { gradient: gradients.hero, motif: 'stopwatch' },
  previousYear: { gradient: gradients.slate, motif: 'calendar' },
};

/** Returns the art of `subject`, or of `kind` when `subject` is null (several subjects). */
export function getCoverArt(subject: Subject | null, kind: Kind = 'chapter'): CoverArt {
  return subject ? subjectArt[subject] : kindArt[kind];
}
