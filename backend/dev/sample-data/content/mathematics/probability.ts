import { defineCalculation } from '../calculation.js';
import { defineStatements } from '../concept-templates.js';
import { tex, type SampleTopic } from '../template.js';

export const probability: SampleTopic = {
  chapter: 'Probability',
  name: 'Counting and probability',
  templates: [
    defineCalculation('simple', (pick) => {
      const [a, b] = [pick(0.2, 0.3, 0.4), pick(0.1, 0.5, 0.6)];
      return {
        text: `$A$ and $B$ are independent events with $P(A)=${a}$ and $P(B)=${b}$. Find the probability that exactly one of them occurs.`,
        answer: a + b - 2 * a * b,
        distractors: [a + b - a * b, a * b, (1 - a) * (1 - b), a + b],
        explanation: tex`$P(A)+P(B)-2P(A\cap B)=${a}+${b}-2\times ${a}\times ${b}$.`,
      };
    }),
    defineCalculation('difficult', (pick) => {
      const [share, rateA, rateB] = [pick(20, 25, 40, 60), pick(2, 3, 4, 6), pick(1, 2, 3)];
      const [fromA, fromB] = [share * rateA, (100 - share) * rateB];
      const posterior = fromA / (fromA + fromB);
      return {
        text: `Machine A makes ${share}% of a factory’s bolts and machine B makes the rest. ${rateA}% of A’s bolts and ${rateB}% of B’s are defective. A bolt chosen at random is defective. Find the probability that A made it.`,
        answer: posterior,
        distractors: [
          1 - posterior,
          share / 100,
          rateA / (rateA + rateB),
          posterior / 2,
          posterior / 4,
        ],
        explanation: tex`By Bayes’ theorem, $P=\frac{${share}\times ${rateA}}{${share}\times ${rateA}+${100 - share}\times ${rateB}}=\frac{${fromA}}{${fromA + fromB}}$.`,
      };
    }),
    defineCalculation('intermediate', (pick) => {
      const [total, least] = [pick(12, 14, 15, 18, 20), pick(1, 2, 3)];
      const rest = total - 3 * least;
      const countPairs = (n: number): number => (n * (n - 1)) / 2;
      return {
        text: `In how many ways can ${total} identical pens be shared among three students so that each gets at least ${least}?`,
        answer: countPairs(rest + 2),
        distractors: [countPairs(total + 2), countPairs(rest + 1), countPairs(rest + 3)],
        explanation: tex`Give each student ${least} first. Then $x+y+z=${rest}$ has $\binom{${rest + 2}}{2}$ solutions in non-negative integers.`,
      };
    }),
    defineCalculation('simple', (pick) => {
      const [variance, k, shift] = [pick(4, 5, 9), pick(2, 3), pick(1, 5, 7)];
      return {
        text: `Ten observations have variance ${variance}. Each is multiplied by ${k} and then increased by ${shift}. Find the new variance.`,
        answer: k * k * variance,
        distractors: [k * variance, k * k * variance + shift, k * variance + shift, variance],
        explanation: tex`A shift leaves the variance unchanged, and a scale factor multiplies it by its square: $${k}^2\times ${variance}$.`,
      };
    }),
    defineCalculation('intermediate', (pick) => {
      const [boys, girls] = [pick(4, 5, 6), pick(2, 3, 4)];
      const multiplyDown = (start: number, length: number): number =>
        Array.from({ length }, (_, index) => start - index).reduce(
          (product, factor) => product * factor,
        );
      const [rows, gaps] = [multiplyDown(boys, boys), multiplyDown(boys + 1, girls)];
      return {
        text: `In how many ways can ${boys} boys and ${girls} girls stand in a row with no two girls together?`,
        answer: rows * gaps,
        distractors: [
          (rows * gaps) / multiplyDown(girls, girls),
          rows * multiplyDown(boys, girls),
          rows * multiplyDown(girls, girls) * (boys + 1),
          (rows * gaps) / 2,
        ],
        explanation: tex`The boys stand in $${boys}!=${rows}$ ways and leave ${boys + 1} gaps, which the girls fill in $\frac{${boys + 1}!}{${boys + 1 - girls}!}=${gaps}$ ways.`,
      };
    }),
    defineStatements('intermediate', [
      [
        'If $A$ and $B$ are independent, so are $A$ and the complement of $B$.',
        true,
        tex`$P(A)-P(A\cap B)=P(A)(1-P(B))$.`,
      ],
      [
        'Mutually exclusive events of positive probability are independent.',
        false,
        tex`$P(A\cap B)=0$, but $P(A)P(B)>0$.`,
      ],
      [tex`Two fair dice total 7 with probability $\frac16$.`, true, 'Six of the 36 outcomes do.'],
      [
        'The letters of LEVEL have 60 distinct arrangements.',
        false,
        tex`There are $\frac{5!}{2!\,2!}=30$.`,
      ],
      ['A convex octagon has 20 diagonals.', true, tex`$\binom82-8=20$.`],
    ]),
  ],
};
