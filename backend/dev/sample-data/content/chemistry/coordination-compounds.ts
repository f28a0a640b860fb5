import { defineCalculation } from '../calculation.js';
import { defineMatchList, defineStatements } from '../concept-templates.js';
import { tex, type SampleTopic } from '../template.js';

export const coordinationCompounds: SampleTopic = {
  chapter: 'Coordination Compounds',
  name: 'Bonding and isomerism in complexes',
  templates: [
    defineCalculation('difficult', (pick) => {
      const [complex, ion, field, unpaired] = pick(
        ['[Fe(CN)6]^3-', 'Fe(III), $d^5$', 'low-spin octahedral', 1],
        ['[FeF6]^3-', 'Fe(III), $d^5$', 'high-spin octahedral', 5],
        ['[CoF6]^3-', 'Co(III), $d^6$', 'high-spin octahedral', 4],
        ['[Co(NH3)6]^3+', 'Co(III), $d^6$', 'low-spin octahedral', 0],
        ['[NiCl4]^2-', 'Ni(II), $d^8$', 'tetrahedral', 2],
        ['[Ni(CN)4]^2-', 'Ni(II), $d^8$', 'square planar', 0],
        ['[Cr(NH3)6]^3+', 'Cr(III), $d^3$', 'octahedral', 3],
        ['[Mn(CN)6]^3-', 'Mn(III), $d^4$', 'low-spin octahedral', 2],
      );
      return {
        text: tex`How many unpaired electrons does $\ce{${complex}}$ have?`,
        answer: unpaired,
        distractors: [4, 2, 0, 1],
        explanation: `The metal is ${ion}, and the complex is ${field}. Filling the split $d$ orbitals leaves ${unpaired} unpaired.`,
      };
    }),
    defineCalculation('simple', (pick) => {
      const [ammonia, complex, ions] = pick(
        [6, '[Co(NH3)6]Cl3', 3],
        [5, '[Co(NH3)5Cl]Cl2', 2],
        [4, '[Co(NH3)4Cl2]Cl', 1],
      );
      const amount = pick(5, 10, 20, 25);
      return {
        text: tex`Excess $\ce{AgNO3}$ is added to a fresh solution of ${amount} mmol of the octahedral complex $\ce{CoCl3*${ammonia}NH3}$. How much $\ce{AgCl}$ precipitates at once?`,
        answer: amount * ions,
        unit: 'mmol',
        distractors: [amount, amount * 2, amount * 3, amount * 4],
        explanation: tex`The complex is $\ce{${complex}}$. Only chloride outside the coordination sphere precipitates: $${ions}\times ${amount}$ mmol.`,
      };
    }),
    defineCalculation('intermediate', (pick) => {
      const [complex, state, coordination, ligands] = pick(
        ['K3[Fe(C2O4)3]', 3, 6, 'three bidentate dianions'],
        ['[Co(en)2Cl2]Cl', 3, 6, 'two neutral bidentate ligands and two chloride ions'],
        ['[Pt(en)2Cl2]Cl2', 4, 6, 'two neutral bidentate ligands and two chloride ions'],
        ['K2[Ni(CN)4]', 2, 4, 'four cyanide ions'],
        ['[Fe(CO)5]', 0, 5, 'five neutral ligands'],
        ['[Ag(NH3)2]Cl', 1, 2, 'two neutral ligands'],
        ['K4[Fe(CN)6]', 2, 6, 'six cyanide ions'],
      );
      const sum = state + coordination;
      return {
        text: tex`Find the sum of the oxidation number and the coordination number of the central metal in $\ce{${complex}}$.`,
        answer: sum,
        distractors: [sum - 2, sum + 1, sum - 1],
        explanation: `The metal is bound to ${ligands}, so its coordination number is ${coordination}. Charge balance gives an oxidation number of ${state}.`,
      };
    }),
    defineMatchList('intermediate', ['complex', 'isomerism'], {
      [tex`$\ce{[Co(en)3]^3+}$`]: 'Optical',
      [tex`$\ce{[Pt(NH3)2Cl2]}$`]: 'Cis–trans',
      [tex`$\ce{[Co(NH3)5NO2]^2+}$`]: 'Linkage',
      [tex`$\ce{[Co(NH3)5Br]SO4}$`]: 'Ionisation',
      [tex`$\ce{[Cr(H2O)6]Cl3}$`]: 'Solvate',
    }),
    defineStatements('intermediate', [
      [
        tex`$\ce{[Ni(CO)4]}$ is tetrahedral and diamagnetic.`,
        true,
        'Ni(0) is $d^{10}$ here and uses $sp^3$ hybrids.',
      ],
      [
        tex`$\ce{EDTA^4-}$ can act as a hexadentate ligand.`,
        true,
        'It binds through two nitrogen and four oxygen atoms.',
      ],
      [
        tex`$\ce{Cl-}$ splits the $d$ orbitals more than $\ce{CN-}$ does.`,
        false,
        'Cyanide is far higher in the spectrochemical series.',
      ],
      [
        'Tetrahedral complexes show cis–trans isomerism.',
        false,
        'All four positions are adjacent to one another.',
      ],
      [
        tex`$\ce{[Ti(H2O)6]^3+}$ is coloured.`,
        true,
        'Its one $d$ electron absorbs visible light in a $d$–$d$ transition.',
      ],
    ]),
  ],
};
