import { defineCalculation } from '../calculation.js';
import { defineChoice, defineMatchList, defineStatements } from '../concept-templates.js';
import { drawRing } from '../figures.js';
import { tex, type SampleTopic } from '../template.js';

export const organicChemistry: SampleTopic = {
  chapter: 'Organic Chemistry',
  name: 'Reactivity and named reactions',
  templates: [
    defineChoice('intermediate', (pick) => {
      const activator = pick('OCH₃', 'NHCOCH₃', 'OC₂H₅');
      const deactivator = pick('NO₂', 'CN', 'COOH');
      const [speed, answer] = pick(['fastest', activator], ['slowest', deactivator]);
      return {
        text: `Which compound undergoes electrophilic substitution on the ring ${speed}?`,
        answer: drawRing(answer),
        distractors: [activator, 'CH₃', 'Cl', deactivator].map(drawRing),
        explanation: `–${activator} donates a lone pair by resonance, and –CH₃ activates only weakly. –Cl deactivates weakly, and –${deactivator} strongly. The rate falls in that order.`,
      };
    }),
    defineChoice('simple', (pick) => {
      const [start, reagent, product, explanation] = pick(
        [
          'NO₂',
          'tin and HCl, followed by alkali',
          'NH₂',
          'A metal in acid reduces the nitro group to an amine.',
        ],
        [
          'CONH₂',
          'bromine and aqueous NaOH',
          'NH₂',
          'The Hoffmann bromamide degradation gives an amine with one carbon fewer.',
        ],
        [
          'CH₃',
          'hot alkaline KMnO₄, followed by acid',
          'COOH',
          'Permanganate oxidises the side chain to a carboxyl group.',
        ],
        ['COCl', 'hydrogen over Pd–BaSO₄', 'CHO', 'The Rosenmund reduction stops at the aldehyde.'],
        [
          'CN',
          'SnCl₂ and HCl, followed by water',
          'CHO',
          'The Stephen reaction gives an imine, which hydrolyses to the aldehyde.',
        ],
        [
          'CH₃',
          'chromyl chloride, followed by water',
          'CHO',
          'The Étard reaction stops at the aldehyde.',
        ],
      );
      return {
        text: `The compound shown is treated with ${reagent}. What is the major product?\n\n${drawRing(start)}`,
        answer: drawRing(product),
        distractors: ['NH₂', 'COOH', 'CHO', 'CH₂OH'].map(drawRing),
        explanation,
      };
    }),
    defineCalculation('intermediate', (pick) => {
      const [carbons, hydrogens, suffix, nitrogens, halogens] = [
        pick(7, 8, 9),
        ...pick([8, 'O', 0, 0], [9, 'N', 1, 0], [7, 'Cl', 0, 1], [10, 'O2', 0, 0]),
      ];
      const degree = (2 * carbons + 2 + nitrogens - hydrogens - halogens) / 2;
      return {
        text: tex`Find the total number of rings and $\pi$ bonds in a molecule of $\ce{C${carbons}H${hydrogens}${suffix}}$.`,
        answer: degree,
        distractors: [degree + 1, degree - 1, degree + 2],
        explanation: tex`The degree of unsaturation is $\frac{2C+2+N-H-X}{2}=\frac{${2 * carbons}+2+${nitrogens}-${hydrogens}-${halogens}}{2}$. Oxygen does not affect it.`,
      };
    }),
    defineMatchList('simple', ['reaction', 'reagent'], {
      Clemmensen: 'Zn–Hg, conc. HCl',
      'Wolff–Kishner': tex`$\ce{N2H4}$, KOH, heat`,
      Wurtz: 'Na, dry ether',
      Finkelstein: 'NaI, dry acetone',
      'Reimer–Tiemann': tex`$\ce{CHCl3}$, aq. NaOH`,
      'Hell–Volhard–Zelinsky': tex`$\ce{Br2}$, red P`,
    }),
    defineStatements('difficult', [
      ['Benzaldehyde undergoes the Cannizzaro reaction.', true, tex`It has no $\alpha$-hydrogen.`],
      ['Pentan-3-one gives the iodoform test.', false, 'It is not a methyl ketone.'],
      [
        '4-Nitrophenol is a stronger acid than phenol.',
        true,
        'The nitro group delocalises the charge of the phenoxide ion.',
      ],
      [
        'Aniline is a stronger base than methylamine in water.',
        false,
        'The lone pair of aniline is delocalised into the ring.',
      ],
      [
        tex`An $\mathrm{S_N2}$ reaction inverts the configuration at the reacting carbon.`,
        true,
        'The nucleophile attacks opposite the leaving group.',
      ],
    ]),
  ],
};
