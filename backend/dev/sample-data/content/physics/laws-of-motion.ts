import { defineCalculation } from '../calculation.js';
import { defineStatements } from '../concept-templates.js';
import { drawIncline } from '../figures.js';
import { tex, type SampleTopic } from '../template.js';

export const lawsOfMotion: SampleTopic = {
  chapter: 'Laws of Motion',
  name: 'Forces, friction and momentum',
  templates: [
    defineCalculation('intermediate', (pick) => {
      const [mass, mu] = [pick(2, 4, 5), pick(0.1, 0.2, 0.25, 0.4, 0.5)];
      return {
        text:
          tex`A ${mass} kg block slides down the fixed incline shown. The coefficient of kinetic friction is ${mu}. Find its acceleration, taking $g=10$ m/s² and $\sin 37^\circ=0.6$.` +
          `\n\n${drawIncline()}`,
        answer: 6 - 8 * mu,
        unit: 'm/s²',
        distractors: [6 + 8 * mu, 8 - 6 * mu, 6 - 6 * mu],
        explanation: tex`Along the incline, $ma=mg\sin\theta-\mu mg\cos\theta$. The mass cancels: $a=10(0.6-${mu}\times 0.8)$.`,
      };
    }),
    defineCalculation('simple', (pick) => {
      const [m1, m2] = [pick(1, 2, 3, 4), pick(6, 7, 8, 9, 12)];
      return {
        text: `Masses of ${m1} kg and ${m2} kg hang from a light string over a fixed, smooth, light pulley. Find the tension after they are released, taking $g=10$ m/s².`,
        answer: (20 * m1 * m2) / (m1 + m2),
        unit: 'N',
        distractors: [(10 * m1 * m2) / (m1 + m2), 5 * (m1 + m2), 10 * (m2 - m1)],
        explanation: tex`From $m_2g-T=m_2a$ and $T-m_1g=m_1a$, $T=\frac{2m_1m_2g}{m_1+m_2}=\frac{2\times ${m1}\times ${m2}\times 10}{${m1 + m2}}$.`,
      };
    }),
    defineCalculation('intermediate', (pick) => {
      const [m1, m2, u] = [pick(1, 2, 4), pick(3, 6), pick(5, 6, 10)];
      const energy = (m1 * u * u) / 2;
      return {
        text: `A ${m1} kg block moving at ${u} m/s on a smooth floor hits a ${m2} kg block at rest and sticks to it. How much kinetic energy is lost?`,
        answer: (energy * m2) / (m1 + m2),
        unit: 'J',
        distractors: [(energy * m1) / (m1 + m2), energy, energy / 2],
        explanation: tex`Momentum is conserved, so $v=\frac{m_1u}{m_1+m_2}$ and the loss is $\frac12\frac{m_1m_2}{m_1+m_2}u^2=\frac12\times\frac{${m1 * m2}}{${m1 + m2}}\times ${u}^2$.`,
      };
    }),
    defineCalculation('difficult', (pick) => {
      const [upper, lower, mu] = [pick(1, 2, 4), pick(5, 6, 8), pick(0.2, 0.3, 0.5)];
      return {
        text: `A ${upper} kg block rests on a ${lower} kg plank on a smooth floor. The coefficient of static friction between them is ${mu}. Find the greatest horizontal force on the **block** for which they move together, taking $g=10$ m/s².`,
        answer: (10 * mu * upper * (upper + lower)) / lower,
        unit: 'N',
        distractors: [10 * mu * upper, 10 * mu * (upper + lower), 10 * mu * lower],
        explanation: tex`Only friction accelerates the plank, so $a_{\max}=\frac{\mu mg}{M}$ and $F=(m+M)a_{\max}=${upper + lower}\times\frac{${mu}\times ${upper}\times10}{${lower}}$.`,
      };
    }),
    defineCalculation('simple', (pick) => {
      const [mass, acceleration] = [pick(40, 50, 60, 70), pick(1, 2, 3)];
      return {
        text: `A ${mass} kg student stands in a lift that is moving down and slowing at ${acceleration} m/s². Find the normal force from the floor, taking $g=10$ m/s².`,
        answer: mass * (10 + acceleration),
        unit: 'N',
        distractors: [mass * (10 - acceleration), mass * 10, mass * acceleration],
        explanation: `The acceleration is upwards, so $N=m(g+a)=${mass}(10+${acceleration})$.`,
      };
    }),
    defineStatements('simple', [
      [
        'Static friction can do positive work on a body.',
        true,
        'It does so on a crate carried by an accelerating truck.',
      ],
      [
        'The weight of a book and the normal force on it from the table are an action–reaction pair.',
        false,
        'Both act on the book, while the forces of a pair act on different bodies.',
      ],
      [
        'The net force on a particle in uniform circular motion does no work.',
        true,
        'It is always perpendicular to the velocity.',
      ],
      [
        'Kinetic energy is conserved in every collision of an isolated system.',
        false,
        'Momentum is; kinetic energy is conserved only in elastic collisions.',
      ],
      [
        'Internal forces cannot change the velocity of the centre of mass.',
        true,
        'They cancel in pairs, leaving the total momentum unchanged.',
      ],
    ]),
  ],
};
