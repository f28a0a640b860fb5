import { defineCalculation } from '../calculation.js';
import { defineChoice, defineMatchList } from '../concept-templates.js';
import { drawPedigree } from '../figures.js';
import { tex, type SampleTopic } from '../template.js';

export const genetics: SampleTopic = {
  chapter: 'Principles of Inheritance',
  name: 'Mendelian and human genetics',
  templates: [
    defineCalculation('intermediate', (pick) => {
      const [phenotype, share] = pick(
        ['round and green', 3],
        ['wrinkled and green', 1],
        ['round and yellow', 9],
        ['wrinkled and yellow', 3],
      );
      const unit = pick(20, 40, 50, 100);
      return {
        text: `A pea plant heterozygous for seed shape and seed colour (RrYy) is selfed and gives ${unit * 16} seeds. How many are expected to be ${phenotype}?`,
        answer: unit * share,
        distractors: [unit, unit * 3, unit * 9, unit * 4],
        explanation: tex`Round and yellow are dominant and the genes assort independently, giving 9 : 3 : 3 : 1. The share that is ${phenotype} is $\frac{${share}}{16}$.`,
      };
    }),
    defineChoice('difficult', (pick) => {
      const [question, answer, distractors, reason] = pick(
        [
          'What is the mode of inheritance?',
          'Autosomal recessive',
          ['Autosomal dominant', 'X-linked recessive', 'X-linked dominant'],
          '',
        ],
        [
          'What is the probability that the unaffected son is a carrier?',
          '2/3',
          ['1/2', '1/4', '1/3'],
          'Unaffected children are AA or Aa in the ratio 1 : 2.',
        ],
        [
          'What is the probability that the next child is an affected boy?',
          '1/8',
          ['1/4', '1/2', '1/16'],
          'A child is aa with probability 1/4 and a boy with probability 1/2.',
        ],
      );
      return {
        text: `The pedigree shows a fully penetrant single-gene disorder, with no new mutation. The filled symbol is affected. ${question}\n\n${drawPedigree()}`,
        answer,
        distractors,
        explanation: `Unaffected parents have an affected child, so the allele is recessive. If it were X-linked, the affected daughter’s father would be affected. So it is autosomal, and both parents are Aa. ${reason}`,
      };
    }),
    defineCalculation('difficult', (pick) => {
      const [percent, size] = [pick(10, 20, 30, 40), pick(1000, 2000, 5000)];
      const q = percent / 100;
      const carriers = 2 * q * (1 - q) * size;
      return {
        text: `In a population of ${size} in Hardy–Weinberg equilibrium, ${percent ** 2 / 100}% show an autosomal recessive trait. How many individuals are expected to be heterozygous?`,
        answer: carriers,
        distractors: [carriers / 2, q * size, (1 - q) ** 2 * size],
        explanation: tex`$q^2=${percent ** 2 / 10_000}$ gives $q=${q}$ and $p=${(100 - percent) / 100}$. The heterozygotes number $2pq\times ${size}$.`,
      };
    }),
    defineMatchList('simple', ['disorder', 'cause'], {
      'Down’s syndrome': 'Trisomy 21',
      'Turner’s syndrome': '45, X0',
      'Klinefelter’s syndrome': '47, XXY',
      'Haemophilia A': 'X-linked recessive allele',
      'Sickle-cell anaemia': 'Glu to Val in β-globin',
      Phenylketonuria: 'Lack of phenylalanine hydroxylase',
    }),
  ],
};
