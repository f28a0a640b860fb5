import type { Subject } from '../../src/common/enums.js';

/** A role names its test login; a number is an index into the cohort. */
export type SampleAuthor = 'student' | 'mentor' | 'editor' | number;

export interface SampleThread {
  author: SampleAuthor;
  subject: Subject;
  title: string;
  body: string;
  replies?: { author: SampleAuthor; body: string; isAccepted?: boolean }[];
  /** Links a question of `subject` from a test that the author has submitted. */
  hasLinkedQuestion?: boolean;
  reportCount?: number;
}

/** Model-written, oldest first. */
export const SAMPLE_THREADS: SampleThread[] = [
  {
    author: 3,
    subject: 'Biology',
    title: 'Why is the lagging strand made in pieces?',
    body: 'Both strands open at the same fork, so why does only one of them need Okazaki fragments?',
    replies: [
      {
        author: 'mentor',
        body: 'DNA polymerase adds nucleotides only in the 5′ to 3′ direction. The strands are antiparallel, so on one of them it moves away from the fork and must keep restarting.',
        isAccepted: true,
      },
    ],
  },
  {
    author: 7,
    subject: 'Chemistry',
    title: 'pH of very dilute HCl',
    body: String.raw`For $10^{-8}$ M HCl I get pH 8. How can an acid be basic?`,
    replies: [
      {
        author: 12,
        body: String.raw`You left out the water. Solve $x(x - 10^{-8}) = 10^{-14}$ for the total concentration $x$, and the pH comes to 6.98.`,
      },
    ],
  },
  {
    author: 20,
    subject: 'Physics',
    title: 'Selling my old notes',
    body: 'Full set of coaching notes at half price. Reply with your phone number.',
    reportCount: 3,
  },
  {
    author: 15,
    subject: 'Mathematics',
    title: 'When can I replace sin x by x in a limit?',
    body: String.raw`It gives 0 for $\lim_{x \to 0} \frac{x - \sin x}{x^3}$, but the answer is $\frac{1}{6}$. What went wrong?`,
  },
  {
    author: 'student',
    subject: 'Mathematics',
    title: 'Is there a faster way to do this one?',
    body: 'I followed the solution, but it took me over four minutes in the test. Can I rule out options first?',
    hasLinkedQuestion: true,
  },
  {
    author: 'student',
    subject: 'Physics',
    title: 'Why does a solid sphere beat a ring down a slope?',
    body: String.raw`Both start from the same height $h$ with the same mass. I get $v = \sqrt{2gh}$ for both, so shouldn’t they arrive together?`,
    replies: [
      { author: 5, body: 'That formula is for sliding. Some of the energy goes into spinning.' },
      {
        author: 'editor',
        body: String.raw`Include the rotational energy. With $I = mk^2$,
$$v = \sqrt{\frac{2gh}{1 + k^2/R^2}}$$
The ratio $k^2/R^2$ is $\frac{2}{5}$ for the sphere and 1 for the ring, so the sphere is faster.`,
        isAccepted: true,
      },
    ],
  },
];
