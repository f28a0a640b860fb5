import { defineCalculation } from '../calculation.js';
import { defineMatchList, defineStatements } from '../concept-templates.js';
import { tex, type SampleTopic } from '../template.js';

export const ecology: SampleTopic = {
  chapter: 'Ecology',
  name: 'Populations and ecosystems',
  templates: [
    defineCalculation('simple', (pick) => {
      const energy = pick(20_000, 40_000, 50_000);
      const [consumer, transfers] = pick(['frogs', 2], ['snakes', 3]);
      return {
        text: `In the food chain grass → grasshoppers → frogs → snakes, the grass stores ${energy} kJ. By the ten per cent law, how much reaches the ${consumer}?`,
        answer: energy / 10 ** transfers,
        unit: 'kJ',
        distractors: [10, 100, 1000, 10_000].map((divisor) => energy / divisor),
        explanation: `There are ${transfers} transfers, and each passes on one tenth of the energy.`,
      };
    }),
    defineCalculation('difficult', (pick) => {
      const [rate, size, capacity] = [pick(0.1, 0.2, 0.5), pick(100, 200, 300), pick(500, 1000)];
      const growth = (rate * size * (capacity - size)) / capacity;
      return {
        text: `A population of ${size} grows logistically with $r=${rate}$ per year and a carrying capacity of ${capacity}. Find its present rate of growth.`,
        answer: growth,
        unit: 'individuals per year',
        distractors: [rate * size, (rate * size * size) / capacity, rate * (capacity - size)],
        explanation: tex`$\frac{dN}{dt}=rN\frac{K-N}{K}=${rate}\times ${size}\times\frac{${capacity - size}}{${capacity}}$.`,
      };
    }),
    defineMatchList('simple', ['example', 'interaction'], {
      'Fig and fig wasp': 'Mutualism',
      'Cattle egret and cattle': 'Commensalism',
      'Cuscuta on a hedge plant': 'Parasitism',
      'Tiger and deer': 'Predation',
      'Balanus and Chthamalus': 'Competition',
    }),
    defineStatements('intermediate', [
      ['A pyramid of energy is always upright.', true, 'Energy is lost as heat at every transfer.'],
      [
        'Net primary productivity exceeds gross primary productivity.',
        false,
        'It is the gross productivity less respiration.',
      ],
      [
        'The pyramid of biomass in the sea is generally inverted.',
        true,
        'A small standing crop of phytoplankton supports a larger one of consumers.',
      ],
      [
        'A seed bank is a form of in situ conservation.',
        false,
        'It is ex situ, outside the natural habitat.',
      ],
      [
        'Species diversity generally falls from the equator to the poles.',
        true,
        'The tropics hold the most species.',
      ],
    ]),
  ],
};
