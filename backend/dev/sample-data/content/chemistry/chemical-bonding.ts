import { defineCalculation } from '../calculation.js';
import { defineMatchList, defineStatements } from '../concept-templates.js';
import { tex, type SampleTopic } from '../template.js';

export const chemicalBonding: SampleTopic = {
  chapter: 'Chemical Bonding',
  name: 'Shapes and molecular orbitals',
  templates: [
    defineCalculation('intermediate', (pick) => {
      const [species, bonding, antibonding] = pick(
        ['O2', 10, 6],
        ['O2+', 10, 5],
        ['O2-', 10, 7],
        ['O2^2-', 10, 8],
        ['N2+', 9, 4],
        ['NO', 10, 5],
        ['NO+', 10, 4],
        ['C2', 8, 4],
      );
      const order = (bonding - antibonding) / 2;
      return {
        text: tex`What is the bond order of $\ce{${species}}$ by molecular orbital theory?`,
        answer: order,
        distractors: [1, 2, 2.5, 3],
        explanation: tex`It has ${bonding} electrons in bonding orbitals and ${antibonding} in antibonding orbitals, so the bond order is $\frac{${bonding}-${antibonding}}{2}$.`,
      };
    }),
    defineCalculation('simple', (pick) => {
      const [species, electrons, bonds] = pick(
        ['XeF2', 8, 2],
        ['XeF4', 8, 4],
        ['ClF3', 7, 3],
        ['SF4', 6, 4],
        ['BrF5', 7, 5],
        ['XeF6', 8, 6],
        ['OF2', 6, 2],
        ['PCl3', 5, 3],
      );
      return {
        text: tex`How many lone pairs are on the central atom of $\ce{${species}}$?`,
        answer: (electrons - bonds) / 2,
        distractors: [0, 1, 2, 3],
        explanation: tex`The central atom has ${electrons} valence electrons and uses ${bonds} in bonds, which leaves $\frac{${electrons}-${bonds}}{2}$ pairs.`,
      };
    }),
    defineCalculation('simple', (pick) => {
      const [name, formula, sigma, pi] = pick(
        ['but-1-en-3-yne', 'C4H4', 7, 3],
        ['buta-1,3-diene', 'C4H6', 9, 2],
        ['propyne', 'C3H4', 6, 2],
        ['propenal', 'C3H4O', 7, 2],
        ['ethanenitrile', 'C2H3N', 5, 2],
        ['pent-1-en-4-yne', 'C5H6', 10, 3],
        ['propanone', 'C3H6O', 9, 1],
      );
      return {
        text: tex`How many $\sigma$ bonds are in a molecule of ${name}?`,
        answer: sigma,
        distractors: [sigma + pi, sigma - 1, sigma - 2],
        explanation: tex`$\ce{${formula}}$ has ${sigma + 1} atoms and no ring. Each bonded pair shares one $\sigma$ bond, so there is one fewer than there are atoms.`,
      };
    }),
    defineCalculation('intermediate', (pick) => {
      const [length, percent] = [pick(100, 125, 150), pick(10, 20, 25, 40)];
      const ionicMoment = (4.8 * length) / 100;
      return {
        text: `A diatomic molecule has a bond length of ${length} pm and a dipole moment of ${((ionicMoment * percent) / 100).toFixed(2)} D. Charges of $+e$ and $-e$ that are 100 pm apart give 4.8 D. Find the percentage ionic character of the bond.`,
        answer: percent,
        distractors: [100 - percent, percent / 2, percent * 1.5],
        explanation: `A fully ionic bond would give ${ionicMoment.toFixed(1)} D. The ionic character is the observed moment as a percentage of this.`,
      };
    }),
    defineMatchList('intermediate', ['molecule', 'shape'], {
      [tex`$\ce{SF4}$`]: 'See-saw',
      [tex`$\ce{ClF3}$`]: 'T-shaped',
      [tex`$\ce{XeF4}$`]: 'Square planar',
      [tex`$\ce{BrF5}$`]: 'Square pyramidal',
      [tex`$\ce{NH3}$`]: 'Trigonal pyramidal',
      [tex`$\ce{XeF2}$`]: 'Linear',
    }),
    defineStatements('difficult', [
      [
        tex`$\ce{NH3}$ has a larger dipole moment than $\ce{NF3}$.`,
        true,
        tex`The lone pair’s moment adds to the bond moments in $\ce{NH3}$ and opposes them in $\ce{NF3}$.`,
      ],
      [
        tex`$\ce{B2}$ is paramagnetic.`,
        true,
        tex`It has one electron in each of two $\pi$ orbitals.`,
      ],
      [
        tex`All five bonds in gaseous $\ce{PCl5}$ have the same length.`,
        false,
        'The two axial bonds are longer than the three equatorial ones.',
      ],
      [
        '2-Nitrophenol boils at a higher temperature than 4-nitrophenol.',
        false,
        'Its hydrogen bond is intramolecular, so it is the more volatile isomer.',
      ],
      [
        tex`The bond angle in $\ce{H2O}$ is larger than in $\ce{H2S}$.`,
        true,
        'The angles are about 104.5° and 92°.',
      ],
    ]),
  ],
};
