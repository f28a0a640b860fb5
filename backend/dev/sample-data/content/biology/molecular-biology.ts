import { defineCalculation } from '../calculation.js';
import { defineMatchList, defineStatements } from '../concept-templates.js';
import { tex, type SampleTopic } from '../template.js';

export const molecularBiology: SampleTopic = {
  chapter: 'Molecular Basis of Inheritance',
  name: 'DNA and gene expression',
  templates: [
    defineCalculation('simple', (pick) => {
      const adenine = pick(15, 18, 20, 22, 28, 30, 32);
      return {
        text: `Adenine makes up ${adenine}% of the bases of a double-stranded DNA. What percentage is cytosine?`,
        answer: 50 - adenine,
        distractors: [adenine, 100 - 2 * adenine, 100 - adenine],
        explanation: `By Chargaff’s rule A = T, so G and C share the other ${100 - 2 * adenine}% equally.`,
      };
    }),
    defineCalculation('difficult', (pick) => {
      const [cells, generations] = [pick(5, 10, 20), pick(3, 4, 5)];
      const total = cells * 2 ** generations;
      return {
        text: tex`${cells} DNA molecules with both strands labelled by $\ce{^{15}N}$ replicate ${generations} times in a medium that has only $\ce{^{14}N}$. How many of the resulting molecules have no $\ce{^{15}N}$?`,
        answer: total - 2 * cells,
        distractors: [total, total - cells, 2 * cells],
        explanation: `There are ${total} molecules. Replication is semiconservative, so each of the ${2 * cells} original strands lies in one hybrid molecule, and the rest are light.`,
      };
    }),
    defineMatchList('intermediate', ['scientists', 'finding'], {
      Griffith: 'Bacterial transformation',
      'Hershey and Chase': 'Phages inject DNA',
      'Meselson and Stahl': 'Semiconservative replication',
      'Jacob and Monod': 'The lac operon',
      'Alec Jeffreys': 'DNA fingerprinting',
    }),
    defineStatements('intermediate', [
      ['AUG codes for methionine and is the start codon.', true, 'It has both functions.'],
      [
        'RNA polymerase II transcribes the tRNA genes of eukaryotes.',
        false,
        'RNA polymerase III does; II makes the precursor of mRNA.',
      ],
      [
        'DNA polymerase extends a strand only in the 5′ to 3′ direction.',
        true,
        'It adds nucleotides to a free 3′ hydroxyl group.',
      ],
      ['Introns are retained in mature mRNA.', false, 'Splicing removes them and joins the exons.'],
      [
        'The z gene of the lac operon codes for β-galactosidase.',
        true,
        'The y and a genes code for permease and transacetylase.',
      ],
    ]),
  ],
};
