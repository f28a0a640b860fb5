import { defineCalculation } from '../calculation.js';
import { defineStatements } from '../concept-templates.js';
import { tex, type SampleTopic } from '../template.js';

export const chemicalKinetics: SampleTopic = {
  chapter: 'Chemical Kinetics',
  name: 'Rate laws',
  templates: [
    defineCalculation('simple', (pick) => {
      const [halfLife, count] = [pick(12, 15, 20, 35), pick(2, 3, 4)];
      return {
        text: `A first-order reaction has a half-life of ${halfLife} min. How long does it take to be ${100 - 100 / 2 ** count}% complete?`,
        answer: halfLife * count,
        unit: 'min',
        distractors: [halfLife * (count + 1), halfLife * (count - 1), halfLife * 2 ** count],
        explanation: tex`The fraction left is $\frac1{${2 ** count}}=\left(\frac12\right)^{${count}}$, which takes ${count} half-lives.`,
      };
    }),
    defineCalculation('intermediate', (pick) => {
      const [orderA, orderB, rate] = [pick(1, 2), pick(0, 1, 2), pick(2, 3, 5)];
      const table = [
        '| [A] (M) | [B] (M) | Rate (µM/s) |',
        '| --- | --- | --- |',
        `| 0.1 | 0.1 | ${rate} |`,
        `| 0.2 | 0.1 | ${rate * 2 ** orderA} |`,
        `| 0.2 | 0.3 | ${rate * 2 ** orderA * 3 ** orderB} |`,
      ];
      return {
        text: `The table gives initial rates of a reaction between A and B at one temperature. Find the overall order.\n\n${table.join('\n')}`,
        answer: orderA + orderB,
        distractors: [1, 2, 3, 4],
        explanation: `Doubling [A] multiplies the rate by ${2 ** orderA}, so the order in A is ${orderA}. Tripling [B] multiplies it by ${3 ** orderB}, so the order in B is ${orderB}.`,
      };
    }),
    defineCalculation('difficult', (pick) => {
      const [slope, intercept] = [pick(2500, 5000, 7500, 10_000), pick(14, 20, 23)];
      return {
        text: tex`The rate constant of a reaction obeys $\ln k=${intercept}-\frac{${slope}\ \mathrm{K}}{T}$. A catalyst lowers the activation energy by 20%. Find the activation energy with the catalyst, taking $R=8.3$ J/(K mol).`,
        answer: slope * 0.0083 * 0.8,
        unit: 'kJ/mol',
        distractors: [slope * 0.0083, slope * 0.0083 * 0.2, slope * 0.0083 * 0.8 * 2.303],
        explanation: tex`Comparing with $\ln k=\ln A-\frac{E_a}{RT}$ gives $E_a=${slope}\times 8.3$ J/mol. The catalyst leaves 80% of this.`,
      };
    }),
    defineCalculation('intermediate', (pick) => {
      const [time, count] = [pick(12, 20, 25, 40, 45), pick(2, 3)];
      return {
        text: `A first-order reaction is 90% complete in ${time} min. How long after the start is it ${count === 2 ? 99 : 99.9}% complete?`,
        answer: time * count,
        unit: 'min',
        distractors: [time * 1.1, time * (count + 1), time * 10],
        explanation: `The concentration falls tenfold every ${time} min, and it must do so ${count} times.`,
      };
    }),
    defineCalculation('simple', (pick) => {
      const [rate, [species, ratio]] = [pick(2, 4, 6, 8, 12), pick(['NO2', 2], ['O2', 0.5])];
      return {
        text: tex`In $\ce{2N2O5 -> 4NO2 + O2}$, $\ce{N2O5}$ is used up at ${rate} mM/min. At what rate does $\ce{${species}}$ form?`,
        answer: rate * ratio,
        unit: 'mM/min',
        distractors: [rate, rate / ratio, rate * 4],
        explanation: tex`Each mole of $\ce{N2O5}$ gives ${ratio} mol of $\ce{${species}}$, so the rate is $${ratio}\times ${rate}$.`,
      };
    }),
    defineStatements('simple', [
      [
        'The half-life of a zero-order reaction is proportional to the initial concentration.',
        true,
        '$t_{1/2}=[A]_0/2k$.',
      ],
      [
        'The molecularity of an elementary step can be a fraction.',
        false,
        'It counts reacting particles; only the order can be fractional.',
      ],
      [
        'A first-order rate constant has the unit of inverse time.',
        true,
        'It is a rate divided by a concentration.',
      ],
      [
        'A catalyst changes the enthalpy of reaction.',
        false,
        'It changes the path, and not the initial and final states.',
      ],
      [
        tex`For a first-order reaction, $\ln[A]$ falls linearly with time.`,
        true,
        tex`$\ln[A]=\ln[A]_0-kt$.`,
      ],
    ]),
  ],
};
