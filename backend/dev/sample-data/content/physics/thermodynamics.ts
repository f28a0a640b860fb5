import { defineCalculation } from '../calculation.js';
import { defineStatements } from '../concept-templates.js';
import { drawGraph } from '../figures.js';
import { tex, type SampleTopic } from '../template.js';

export const thermodynamics: SampleTopic = {
  chapter: 'Thermodynamics',
  name: 'First law and ideal gases',
  templates: [
    defineCalculation('intermediate', (pick) => {
      const [p1, p2, v1, v2] = [pick(100, 200), pick(300, 400, 500), pick(1, 2), pick(4, 5)];
      const area = (p2 - p1) * (v2 - v1);
      const graph = drawGraph('V (L)', 'P (kPa)', [
        [v1, p1],
        [v1, p2],
        [v2, p1],
        [v1, p1],
      ]);
      return {
        text: `A gas is taken once clockwise round the cycle shown. Find the net work done by the gas.\n\n${graph}`,
        answer: area / 2,
        unit: 'J',
        distractors: [area, -area / 2, ((p1 + p2) * (v2 - v1)) / 2],
        explanation: tex`The work in a clockwise cycle is positive and equals the enclosed area. As 1 kPa × 1 L = 1 J, $W=\frac12\times ${p2 - p1}\times ${v2 - v1}$.`,
      };
    }),
    defineCalculation('intermediate', (pick) => {
      const [gas, freedom] = pick(['monatomic', 3], ['rigid diatomic', 5]);
      const work = pick(40, 60, 100, 120, 200);
      return {
        text: `A ${gas} ideal gas does ${work} J of work while expanding at constant pressure. How much heat does it absorb?`,
        answer: (work * (freedom + 2)) / 2,
        unit: 'J',
        distractors: [(work * freedom) / 2, work, (work * (freedom + 4)) / 2],
        explanation: tex`At constant pressure $W=nR\Delta T$ and $Q=nC_p\Delta T$. Here $C_p=\frac{${freedom + 2}}{2}R$, so $Q=\frac{${freedom + 2}}{2}\times ${work}$.`,
      };
    }),
    defineCalculation('simple', (pick) => {
      const [celsius, factor] = [pick(7, 27, 47, 77, 127), pick(2, 3)];
      const kelvin = celsius + 273;
      return {
        text: `To what temperature must an ideal gas at ${celsius} °C be heated for the rms speed of its molecules to become ${factor} times as large? Take 0 °C as 273 K.`,
        answer: kelvin * factor ** 2 - 273,
        unit: '°C',
        distractors: [celsius * factor ** 2, kelvin * factor - 273, kelvin * factor ** 2],
        explanation: tex`$v_{\text{rms}}\propto\sqrt T$, so $T=${factor}^2\times ${kelvin}=${kelvin * factor ** 2}$ K. Subtract 273 to get degrees Celsius.`,
      };
    }),
    defineCalculation('difficult', (pick) => {
      const [kelvin, ratio] = [pick(250, 280, 300, 320), pick(8, 27)];
      const root = ratio === 8 ? 2 : 3;
      return {
        text: tex`A monatomic ideal gas at ${kelvin} K is compressed reversibly and adiabatically to $\frac1{${ratio}}$ of its volume. By how much does its temperature rise?`,
        answer: kelvin * (root ** 2 - 1),
        unit: 'K',
        distractors: [kelvin * root ** 2, kelvin * (root - 1), kelvin * (ratio - 1)],
        explanation: tex`$TV^{\gamma-1}$ is constant with $\gamma=\frac53$, so the final temperature is $${kelvin}\times ${ratio}^{2/3}=${kelvin * root ** 2}$ K.`,
      };
    }),
    defineStatements('difficult', [
      [
        'An ideal gas cools in a reversible adiabatic expansion.',
        true,
        tex`With $Q=0$, $\Delta U=-W<0$.`,
      ],
      [
        'An ideal gas cools when it expands freely into an insulated vacuum.',
        false,
        '$Q=W=0$, so its internal energy and temperature do not change.',
      ],
      [
        'At a given point of the $P$–$V$ diagram of an ideal gas, the adiabat is steeper than the isotherm.',
        true,
        tex`Their slopes are in the ratio $\gamma>1$.`,
      ],
      [
        'An ideal gas absorbs no heat in a reversible isothermal expansion.',
        false,
        tex`$\Delta U=0$, so $Q=W>0$.`,
      ],
      [
        tex`For a monatomic ideal gas in the process $P\propto V$, the molar heat capacity is $2R$.`,
        true,
        tex`For $PV^n$ constant, $C=C_V+\frac{R}{1-n}$, and here $n=-1$.`,
      ],
    ]),
  ],
};
