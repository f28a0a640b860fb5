import { defineCalculation } from '../calculation.js';
import { defineMatchList, defineStatements } from '../concept-templates.js';
import { type SampleTopic } from '../template.js';

export const humanPhysiology: SampleTopic = {
  chapter: 'Human Physiology',
  name: 'Circulation, breathing and hormones',
  templates: [
    defineCalculation('simple', (pick) => {
      const [rate, filled, emptied] = [pick(60, 70, 75, 80), pick(120, 130), pick(50, 60)];
      return {
        text: `A heart beats ${rate} times a minute. The left ventricle holds ${filled} mL at the end of diastole and ${emptied} mL at the end of systole. Find the cardiac output.`,
        answer: (rate * (filled - emptied)) / 1000,
        unit: 'L/min',
        distractors: [filled, emptied, filled + emptied].map((volume) => (rate * volume) / 1000),
        explanation: `The stroke volume is ${filled - emptied} mL, and the cardiac output is stroke volume × heart rate.`,
      };
    }),
    defineCalculation('intermediate', (pick) => {
      const [inspiratory, expiratory, residual] = [
        pick(2500, 2800, 3000),
        pick(1000, 1100),
        pick(1150, 1200),
      ];
      const capacity = 500 + inspiratory + expiratory;
      return {
        text: `Find the vital capacity from these lung volumes.\n\n| Volume | mL |\n| --- | --- |\n| Tidal | 500 |\n| Inspiratory reserve | ${inspiratory} |\n| Expiratory reserve | ${expiratory} |\n| Residual | ${residual} |`,
        answer: capacity,
        unit: 'mL',
        distractors: [capacity + residual, capacity - expiratory, expiratory + residual],
        explanation:
          'Vital capacity is the tidal volume plus both reserve volumes. The residual volume cannot be breathed out.',
      };
    }),
    defineMatchList('simple', ['hormone', 'source'], {
      Melatonin: 'Pineal gland',
      Glucagon: 'α-cells of the pancreas',
      Aldosterone: 'Adrenal cortex',
      Adrenaline: 'Adrenal medulla',
      Calcitonin: 'Thyroid gland',
      Erythropoietin: 'Kidney',
    }),
    defineStatements('difficult', [
      [
        'The QRS complex represents depolarisation of the ventricles.',
        true,
        'It starts ventricular contraction.',
      ],
      [
        'The ascending limb of the loop of Henle is freely permeable to water.',
        false,
        'It is impermeable to water and transports electrolytes.',
      ],
      [
        'A fall in pH favours the release of oxygen from haemoglobin.',
        true,
        'It shifts the dissociation curve to the right.',
      ],
      [
        'The A band shortens when a muscle contracts.',
        false,
        'The I band shortens, and the A band keeps its length.',
      ],
      ['Most carbon dioxide travels in the blood as bicarbonate.', true, 'About 70% does.'],
    ]),
  ],
};
