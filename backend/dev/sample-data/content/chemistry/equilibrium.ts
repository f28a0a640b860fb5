import { defineCalculation } from '../calculation.js';
import { defineStatements } from '../concept-templates.js';
import { tex, type SampleTopic } from '../template.js';

export const equilibrium: SampleTopic = {
  chapter: 'Equilibrium',
  name: 'Chemical and ionic equilibrium',
  templates: [
    defineCalculation('intermediate', (pick) => {
      const [pKa, ratio] = [pick(3.75, 4.2, 4.76, 4.87), pick(2, 4, 8)];
      const shift = 0.3 * Math.log2(ratio);
      return {
        text: tex`A buffer is 0.1 M in a weak acid HA of $\mathrm{p}K_a=${pKa}$ and ${ratio / 10} M in its salt NaA. Find its pH, taking $\log 2=0.30$.`,
        answer: pKa + shift,
        distractors: [pKa - shift, pKa, 14 - pKa - shift],
        explanation: tex`$\mathrm{pH}=\mathrm{p}K_a+\log\frac{[\text{salt}]}{[\text{acid}]}=${pKa}+\log ${ratio}$.`,
      };
    }),
    defineCalculation('simple', (pick) => {
      const [hydrogen, iodine, iodide] = [
        pick(0.1, 0.2, 0.4),
        pick(0.1, 0.2, 0.5),
        pick(0.8, 1.2, 2),
      ];
      const constant = iodide ** 2 / (hydrogen * iodine);
      return {
        text: tex`At equilibrium in $\ce{H2(g) + I2(g) <=> 2HI(g)}$, the concentrations of $\ce{H2}$, $\ce{I2}$ and $\ce{HI}$ are ${hydrogen} M, ${iodine} M and ${iodide} M. Find $K_c$.`,
        answer: constant,
        distractors: [constant / iodide, constant / 2, constant * 4],
        explanation: tex`$K_c=\frac{[\ce{HI}]^2}{[\ce{H2}][\ce{I2}]}=\frac{${iodide}^2}{${hydrogen}\times ${iodine}}$.`,
      };
    }),
    defineCalculation('difficult', (pick) => {
      const [alpha, pressure] = [pick(0.2, 0.5, 0.6), pick(1.2, 2.4, 3, 4, 6)];
      const constant = (4 * alpha ** 2 * pressure) / (1 - alpha ** 2);
      return {
        text: tex`Pure $\ce{N2O4}$ dissociates by $\ce{N2O4(g) <=> 2NO2(g)}$. At equilibrium its degree of dissociation is ${alpha} and the total pressure is ${pressure} atm. Find $K_p$.`,
        answer: constant,
        unit: 'atm',
        distractors: [constant / 4, constant * (1 + alpha), constant / 2],
        explanation: tex`One mole gives $1-\alpha$ of $\ce{N2O4}$ and $2\alpha$ of $\ce{NO2}$, $1+\alpha$ in all. So $K_p=\frac{4\alpha^2P}{1-\alpha^2}=\frac{4\times ${alpha}^2\times ${pressure}}{1-${alpha}^2}$.`,
      };
    }),
    defineCalculation('difficult', (pick) => {
      const [s, exponent] = [pick(2, 3), pick(3, 4, 5)];
      const salt = pick('MX2', 'M2X');
      return {
        text: tex`The solubility product of a salt $\ce{${salt}}$ is $${4 * s ** 3}\times10^{-${3 * exponent}}$. Its solubility in pure water is $x\times10^{-${exponent}}$ mol/L. Neglecting hydrolysis, find $x$.`,
        answer: s,
        distractors: [2 * s, 4 * s, s / 2],
        explanation: tex`The ions of $\ce{${salt}}$ have concentrations $s$ and $2s$, so $K_{sp}=4s^3$ and $s^3=${s ** 3}\times10^{-${3 * exponent}}$.`,
      };
    }),
    defineCalculation('intermediate', (pick) => {
      const [pKa, exponent] = [pick(3.8, 4.2, 4.76, 4.88), pick(1, 2)];
      const pH = 7 + (pKa - exponent) / 2;
      return {
        text: tex`Find the pH at 25 °C of a ${1 / 10 ** exponent} M solution of the sodium salt of a weak monobasic acid with $\mathrm{p}K_a=${pKa}$.`,
        answer: pH,
        distractors: [14 - pH, pH + exponent, 7],
        explanation: tex`The anion hydrolyses, so $\mathrm{pH}=7+\frac12(\mathrm{p}K_a+\log c)=7+\frac12(${pKa}-${exponent})$.`,
      };
    }),
    defineStatements('intermediate', [
      [
        'A catalyst raises the equilibrium constant.',
        false,
        'It speeds up both directions equally.',
      ],
      [
        'The equilibrium constant of an exothermic reaction falls as the temperature rises.',
        true,
        'Heating favours the endothermic, reverse direction.',
      ],
      [
        'Aqueous sodium acetate is basic at 25 °C.',
        true,
        tex`Acetate hydrolyses to give $\ce{OH-}$.`,
      ],
      [
        'The pH of $10^{-8}$ M HCl at 25 °C is 8.',
        false,
        'With the ions from water counted, it is just below 7.',
      ],
      [
        'AgCl is less soluble in 0.01 M NaCl than in pure water.',
        true,
        'The common chloride ion suppresses its dissolution.',
      ],
    ]),
  ],
};
