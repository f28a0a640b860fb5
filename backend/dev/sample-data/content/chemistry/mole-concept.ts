import { defineCalculation } from '../calculation.js';
import { tex, type SampleTopic } from '../template.js';

export const moleConcept: SampleTopic = {
  chapter: 'Some Basic Concepts of Chemistry',
  name: 'Mole concept',
  templates: [
    defineCalculation('simple', (pick) => {
      const [solute, molar] = pick(['NaOH', 40], ['KOH', 56], ['Na2CO3', 106]);
      const [moles, volume] = [pick(0.1, 0.25, 0.5), pick(200, 250, 500)];
      const mass = (molar * moles).toFixed(1);
      const molarity = (moles * 1000) / volume;
      return {
        text: tex`${mass} g of $\ce{${solute}}$ (molar mass ${molar} g/mol) is dissolved in water to make ${volume} mL of solution. Find its molarity.`,
        answer: molarity,
        unit: 'mol/L',
        distractors: [moles, molarity / 2, molarity * 10],
        explanation: tex`$n=\frac{${mass}}{${molar}}=${moles}$ mol, so the molarity is $\frac{${moles}}{${volume / 1000}}$.`,
      };
    }),
    defineCalculation('intermediate', (pick) => {
      const [nitrogen, hydrogen] = [pick(1, 2, 4), pick(1.5, 4.5, 7.5, 9)];
      const extent = Math.min(nitrogen, hydrogen / 3);
      return {
        text: tex`${nitrogen * 28} g of $\ce{N2}$ and ${hydrogen * 2} g of $\ce{H2}$ react by $\ce{N2 + 3H2 -> 2NH3}$ until one is used up. What mass of ammonia forms? (N = 14, H = 1)`,
        answer: extent * 34,
        unit: 'g',
        distractors: [
          Math.max(nitrogen, hydrogen / 3) * 34,
          extent * 17,
          nitrogen * 28 + hydrogen * 2,
        ],
        explanation: tex`There are ${nitrogen} mol of $\ce{N2}$ and ${hydrogen} mol of $\ce{H2}$, which react in the ratio 1 : 3. So ${extent === nitrogen ? 'nitrogen' : 'hydrogen'} is limiting, and ${extent * 2} mol of $\ce{NH3}$ (17 g/mol) forms.`,
      };
    }),
    defineCalculation('difficult', (pick) => {
      const [molarity, volume] = [pick(0.02, 0.04, 0.05), pick(10, 20, 25, 40)];
      const millimoles = molarity * volume;
      return {
        text: tex`In dilute sulphuric acid, ${volume} mL of ${molarity} M $\ce{KMnO4}$ exactly oxidises a sample of ferrous oxalate, $\ce{FeC2O4}$. How much ferrous oxalate did 3 such samples contain in all?`,
        answer: millimoles * 5,
        unit: 'mmol',
        distractors: [millimoles * 15, millimoles * 7.5, millimoles * 3],
        explanation: tex`$\ce{MnO4-}$ gains 5 electrons. $\ce{FeC2O4}$ loses 3: one from iron and two from oxalate. Three samples hold $3\times\frac53\times ${molarity}\times ${volume}$ mmol.`,
      };
    }),
    defineCalculation('intermediate', (pick) => {
      const [mass, purity] = [pick(10, 20, 25, 50), pick(60, 75, 80, 90)];
      const pure = (mass * purity) / 100;
      return {
        text: tex`${mass} g of limestone that is ${purity}% $\ce{CaCO3}$ by mass is decomposed completely; the impurities are inert. What mass of $\ce{CO2}$ is released? (Ca = 40, C = 12, O = 16)`,
        answer: pure * 0.44,
        unit: 'g',
        distractors: [mass * 0.44, pure * 0.56, pure * 0.22],
        explanation: tex`By $\ce{CaCO3 -> CaO + CO2}$, 100 g of carbonate gives 44 g of gas. The sample holds ${pure} g of carbonate, which gives $${pure}\times 0.44$ g.`,
      };
    }),
    defineCalculation('difficult', (pick) => {
      const [carbons, hydrogens] = pick([2, 4], [2, 6], [3, 6], [3, 8], [4, 10]);
      const volume = pick(10, 20);
      const oxygen = volume * (carbons + hydrogens / 4);
      return {
        text: tex`${volume} mL of a gaseous hydrocarbon burns completely in exactly ${oxygen} mL of $\ce{O2}$ to give ${volume * carbons} mL of $\ce{CO2}$, all measured at one temperature and pressure. Find its molar mass. (C = 12, H = 1)`,
        answer: 12 * carbons + hydrogens,
        unit: 'g/mol',
        distractors: [2, -2, 14].map((offset) => 12 * carbons + hydrogens + offset),
        explanation: tex`One volume of $\mathrm{C}_x\mathrm{H}_y$ needs $x+\frac y4$ volumes of oxygen and gives $x$ of carbon dioxide. So $x=${carbons}$, $x+\frac y4=${oxygen / volume}$ and $y=${hydrogens}$.`,
      };
    }),
    defineCalculation('simple', (pick) => {
      const [m1, v1, m2, v2] = [pick(0.5, 1), pick(100, 200), pick(2, 3), pick(50, 300)];
      const amount = m1 * v1 + m2 * v2;
      return {
        text: `${v1} mL of ${m1} M HCl is mixed with ${v2} mL of ${m2} M HCl, and the mixture is diluted to 500 mL. Find the final molarity.`,
        answer: amount / 500,
        unit: 'mol/L',
        distractors: [amount / (v1 + v2), (m1 + m2) / 2, amount / 1000],
        explanation: tex`The acid totals $${m1 * v1}+${m2 * v2}=${amount}$ mmol, in 500 mL.`,
      };
    }),
  ],
};
