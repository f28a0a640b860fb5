import { defineCalculation } from '../calculation.js';
import { defineMatchList, defineStatements } from '../concept-templates.js';
import { type SampleTopic } from '../template.js';

export const cellBiology: SampleTopic = {
  chapter: 'Cell Structure and Function',
  name: 'Organelles and cell division',
  templates: [
    defineMatchList('simple', ['structure', 'function'], {
      Nucleolus: 'Synthesis of rRNA',
      'Smooth ER': 'Synthesis of lipids',
      Lysosome: 'Intracellular digestion',
      'Golgi apparatus': 'Packaging for secretion',
      Mitochondrion: 'Oxidative phosphorylation',
      Centriole: 'Forms the basal body of cilia',
    }),
    defineMatchList('intermediate', ['stage of meiosis', 'event'], {
      Zygotene: 'Synapsis',
      Pachytene: 'Crossing over',
      Diplotene: 'Chiasmata first become visible',
      Diakinesis: 'Terminalisation is completed',
      'Anaphase I': 'Homologues move to opposite poles',
      'Anaphase II': 'Centromeres split',
    }),
    defineCalculation('intermediate', (pick) => {
      const count = pick(14, 16, 20, 24, 46);
      const [stage, factor, reason] = pick(
        ['the G₂ phase', 2, 'Replication in S phase gives every chromosome two chromatids.'],
        [
          'metaphase II',
          1,
          'Meiosis I halves the number of chromosomes, and each still has two chromatids.',
        ],
      );
      return {
        text: `An organism has $2n=${count}$. How many chromatids are in one of its dividing cells at ${stage}?`,
        answer: count * factor,
        distractors: [count / 2, count, count * 2, count * 4],
        explanation: reason,
      };
    }),
    defineStatements('simple', [
      ['Mitochondria have 70S ribosomes.', true, 'They resemble those of prokaryotes.'],
      [
        'The nucleolus is bound by a membrane.',
        false,
        'Its content is continuous with the nucleoplasm.',
      ],
      ['DNA replicates in the S phase.', true, 'The DNA content doubles from 2C to 4C.'],
      [
        'The chromosome number doubles in the S phase.',
        false,
        'The sister chromatids stay joined, so the number is unchanged.',
      ],
      [
        'The axoneme of a motile cilium has a 9 + 2 array of microtubules.',
        true,
        'Nine doublets surround a central pair.',
      ],
    ]),
  ],
};
