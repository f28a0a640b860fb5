import { defineCalculation } from '../calculation.js';
import { defineMatchList, defineStatements } from '../concept-templates.js';
import { tex, type SampleTopic } from '../template.js';

export const plantPhysiology: SampleTopic = {
  chapter: 'Plant Physiology',
  name: 'Photosynthesis, respiration and growth',
  templates: [
    defineCalculation('intermediate', (pick) => {
      const [molecule, perCarbon] = pick(['ATP', 3], ['NADPH', 2]);
      const glucose = pick(2, 3, 4, 5);
      return {
        text: `How many molecules of ${molecule} does the Calvin cycle use to make ${glucose} molecules of glucose?`,
        answer: 6 * perCarbon * glucose,
        distractors: [12 * glucose, 18 * glucose, 6 * glucose, 30 * glucose],
        explanation: tex`Each $\ce{CO2}$ fixed needs ${perCarbon} ${molecule}, and a glucose needs six: $${perCarbon}\times6\times ${glucose}$.`,
      };
    }),
    defineMatchList('simple', ['regulator', 'effect'], {
      Auxin: 'Apical dominance',
      Gibberellin: 'Bolting',
      Cytokinin: 'Overcomes apical dominance',
      Ethylene: 'Fruit ripening',
      'Abscisic acid': 'Closure of stomata',
    }),
    defineMatchList('intermediate', ['process', 'site'], {
      Glycolysis: 'Cytosol',
      'Krebs cycle': 'Mitochondrial matrix',
      'Oxidative phosphorylation': 'Inner mitochondrial membrane',
      'Calvin cycle': 'Chloroplast stroma',
      Photophosphorylation: 'Thylakoid membrane',
    }),
    defineStatements('difficult', [
      [
        'Cyclic photophosphorylation makes ATP but no NADPH.',
        true,
        'The electrons return to photosystem I.',
      ],
      [
        'The splitting of water is associated with photosystem I.',
        false,
        'It is associated with photosystem II.',
      ],
      [
        'In C₄ plants the primary acceptor of carbon dioxide is PEP.',
        true,
        'PEP carboxylase fixes it in the mesophyll.',
      ],
      ['The respiratory quotient of fats is greater than 1.', false, 'It is about 0.7.'],
      [
        'Glycolysis yields a net 2 ATP per glucose by substrate-level phosphorylation.',
        true,
        'Four are made and two are used.',
      ],
    ]),
  ],
};
