import { defineCalculation } from '../calculation.js';
import { defineMatchList } from '../concept-templates.js';
import { tex, type SampleTopic } from '../template.js';

export const electrochemistry: SampleTopic = {
  chapter: 'Electrochemistry',
  name: 'Cells and electrolysis',
  templates: [
    defineCalculation('difficult', (pick) => {
      const [metal, emf] = pick(['Zn', 1.1], ['Fe', 0.78], ['Ni', 0.59], ['Mg', 2.7]);
      const exponent = pick(1, 2, 3);
      return {
        text: tex`For the cell reaction $\ce{${metal} + Cu^2+ -> ${metal}^2+ + Cu}$, $E^\circ=${emf}$ V. Find the emf when $[\ce{${metal}^2+}]=1$ M and $[\ce{Cu^2+}]=10^{-${exponent}}$ M, taking $\frac{2.303RT}{F}=0.06$ V.`,
        answer: emf - 0.03 * exponent,
        unit: 'V',
        distractors: [emf + 0.03 * exponent, emf - 0.06 * exponent, emf],
        explanation: tex`Two electrons are transferred and $Q=10^{${exponent}}$. By the Nernst equation, $E=${emf}-\frac{0.06}{2}\times ${exponent}$.`,
      };
    }),
    defineCalculation('intermediate', (pick) => {
      const [ion, molar, charge] = pick(['Ag+', 108, 1], ['Cu^2+', 63.5, 2], ['Au^3+', 197, 3]);
      const [current, time] = [pick(2, 4, 6), pick(965, 1930, 9650)];
      const faradays = (current * time) / 96_500;
      return {
        text: tex`A current of ${current} A reduces $\ce{${ion}}$ to the metal (molar mass ${molar} g/mol) for ${time} s, with no side reaction. What mass is deposited? Take $F=96500$ C/mol.`,
        answer: (faradays * molar) / charge,
        unit: 'g',
        distractors: [
          faradays * molar,
          (faradays * molar) / (charge * 2),
          (faradays * molar * 10) / charge,
        ],
        explanation: tex`The charge is $\frac{It}{F}=${faradays}$ mol of electrons, and each ion takes ${charge}. So $m=\frac{${faradays}\times ${molar}}{${charge}}$.`,
      };
    }),
    defineCalculation('simple', (pick) => {
      const [conductivity, molarity] = [pick(0.0024, 0.0026, 0.0028, 0.003), pick(0.02, 0.025)];
      const molar = (1000 * conductivity) / molarity;
      return {
        text: `A ${molarity} M solution of an electrolyte has a conductivity of ${conductivity} S/cm. Find its molar conductivity.`,
        answer: molar,
        unit: 'S cm²/mol',
        distractors: [molar / 10, molar * 10, molar / 2],
        explanation: tex`$\Lambda_m=\frac{1000\kappa}{c}=\frac{1000\times ${conductivity}}{${molarity}}$.`,
      };
    }),
    defineCalculation('intermediate', (pick) => {
      const [salt, acidSalt, acid] = [pick(126, 127), pick(86, 91, 105), pick(425, 426)];
      const limit = acid + acidSalt - salt;
      return {
        text: `The limiting molar conductivities of NaCl, HCl and a salt NaA are ${salt}, ${acid} and ${acidSalt} S cm²/mol. Find that of the weak acid HA.`,
        answer: limit,
        unit: 'S cm²/mol',
        distractors: [acid + salt - acidSalt, acid - salt - acidSalt, acid + acidSalt],
        explanation: `By Kohlrausch’s law the ions contribute independently, so HA = HCl + NaA − NaCl = ${acid} + ${acidSalt} − ${salt}.`,
      };
    }),
    defineCalculation('intermediate', (pick) => {
      const [electrons, emf] = [pick(1, 2, 3), pick(0.4, 0.8, 1.1, 1.2)];
      const energy = 96.5 * electrons * emf;
      return {
        text: tex`A cell reaction transfers ${electrons} mol of electrons per mole of reaction, and $E^\circ=${emf}$ V. Find $\Delta_rG^\circ$, taking $F=96500$ C/mol.`,
        answer: -energy,
        unit: 'kJ/mol',
        distractors: [energy, -energy / 2, energy / 2],
        explanation: tex`$\Delta_rG^\circ=-nFE^\circ=-${electrons}\times96.5\times ${emf}$ kJ/mol.`,
      };
    }),
    defineMatchList('simple', ['cell', 'reduced on discharge'], {
      'Leclanché cell': tex`$\ce{MnO2}$`,
      'Lead storage battery': tex`$\ce{PbO2}$`,
      'Mercury cell': tex`$\ce{HgO}$`,
      'Hydrogen fuel cell': tex`$\ce{O2}$`,
      'Daniell cell': tex`$\ce{Cu^2+}$`,
    }),
  ],
};
