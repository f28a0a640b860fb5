import { defineCalculation } from '../calculation.js';
import { defineChoice, defineStatements } from '../concept-templates.js';
import { drawSketch } from '../figures.js';
import { tex, type SampleTopic } from '../template.js';

export const electrostatics: SampleTopic = {
  chapter: 'Electrostatics',
  name: 'Fields and capacitors',
  templates: [
    defineCalculation('difficult', (pick) => {
      const [c1, c2, volts] = [pick(2, 4, 6), pick(3, 4, 12), pick(10, 20)];
      const energy = (c1 * volts ** 2) / 2;
      return {
        text: `A ${c1} µF capacitor is charged to ${volts} V, removed from the battery and connected across an uncharged ${c2} µF capacitor. How much electrostatic energy is lost?`,
        answer: (energy * c2) / (c1 + c2),
        unit: 'µJ',
        distractors: [(energy * c1) / (c1 + c2), energy, energy / 2, 0],
        explanation: tex`Charge is conserved, so the common potential is $\frac{C_1V}{C_1+C_2}$ and the loss is $\frac12\frac{C_1C_2}{C_1+C_2}V^2=\frac12\times\frac{${c1 * c2}}{${c1 + c2}}\times ${volts}^2$.`,
      };
    }),
    defineCalculation('intermediate', (pick) => {
      const [q1, q2, gap] = [pick(1, 4), pick(9, 16, 25), pick(30, 42, 60)];
      const [r1, r2] = [Math.sqrt(q1), Math.sqrt(q2)];
      return {
        text: `Point charges of +${q1} µC and +${q2} µC are ${gap} cm apart. How far from the smaller charge is the electric field zero?`,
        answer: (gap * r1) / (r1 + r2),
        unit: 'cm',
        distractors: [(gap * r2) / (r1 + r2), (gap * q1) / (q1 + q2), gap / 2],
        explanation: tex`The fields cancel between the charges, where $\frac{${q1}}{x^2}=\frac{${q2}}{(${gap}-x)^2}$. Taking square roots, $\frac{x}{${gap}-x}=\frac{${r1}}{${r2}}$.`,
      };
    }),
    defineChoice('simple', (pick) => {
      const curves = {
        shellField: drawSketch(
          'Zero, then a jump and a fall',
          ['r', 'y'],
          'M22 82H55V20Q65 72 115 77',
        ),
        sphereField: drawSketch(
          'A linear rise, then a fall',
          ['r', 'y'],
          'M22 82L55 20Q65 72 115 77',
        ),
        shellPotential: drawSketch('Constant, then a fall', ['r', 'y'], 'M22 25H55Q70 62 115 68'),
        spherePotential: drawSketch(
          'A rounded maximum at the centre, then a fall',
          ['r', 'y'],
          'M22 15Q40 15 55 38Q72 63 115 70',
        ),
      };
      const [quantity, answer, explanation] = pick(
        [
          'electric field of a thin spherical shell',
          curves.shellField,
          'The field is zero inside the shell and falls as $1/r^2$ outside.',
        ],
        [
          'electric field of a solid insulating sphere',
          curves.sphereField,
          'The field is proportional to $r$ inside and falls as $1/r^2$ outside.',
        ],
        [
          'potential of a thin spherical shell',
          curves.shellPotential,
          'The potential is constant inside the shell and falls as $1/r$ outside.',
        ],
        [
          'potential of a solid insulating sphere',
          curves.spherePotential,
          'The potential is proportional to $3R^2-r^2$ inside and falls as $1/r$ outside.',
        ],
      );
      return {
        text: `Let $y$ be the ${quantity} with uniform positive charge, at a distance $r$ from its centre. Which graph shows $y$ against $r$?`,
        answer,
        distractors: Object.values(curves),
        explanation,
      };
    }),
    defineCalculation('simple', (pick) => {
      const [a, b, x] = [pick(2, 3, 4), pick(5, 7), pick(2, 3)];
      return {
        text: `The potential in a region is $V=${a}x^2-${b}x$, in SI units. Find the $x$-component of the electric field at $x=${x}$ m.`,
        answer: b - 2 * a * x,
        unit: 'V/m',
        distractors: [2 * a * x - b, a * x * x - b * x, -2 * a * x, 2 * a * x + b],
        explanation: tex`$E_x=-\frac{dV}{dx}=${b}-${2 * a}x$, evaluated at $x=${x}$.`,
      };
    }),
    defineCalculation('intermediate', (pick) => {
      const [capacitance, k] = [pick(5, 10, 12, 20), pick(3, 4, 7)];
      return {
        text: `An air-filled parallel-plate capacitor has a capacitance of ${capacitance} pF. A slab of dielectric constant ${k}, with the area of the plates and half the thickness of the gap, is inserted. Find the new capacitance.`,
        answer: (2 * k * capacitance) / (k + 1),
        unit: 'pF',
        distractors: [(capacitance * (k + 1)) / 2, capacitance * k, (k * capacitance) / (k + 1)],
        explanation: tex`The halves are capacitors of $2C$ and $2KC$ in series, which gives $\frac{2KC}{K+1}=\frac{${2 * k}\times ${capacitance}}{${k + 1}}$.`,
      };
    }),
    defineStatements('intermediate', [
      [
        'A dielectric slab that fills an isolated charged capacitor lowers its stored energy.',
        true,
        tex`$U=\frac{Q^2}{2C}$, with $Q$ fixed and $C$ larger.`,
      ],
      [
        'The electric field is zero wherever the potential is zero.',
        false,
        'On the equatorial plane of a dipole the potential is zero and the field is not.',
      ],
      [
        'The net force on a dipole in a uniform electric field is zero.',
        true,
        'The forces on its two charges are equal and opposite.',
      ],
      [
        'Electrostatic field lines can form closed loops.',
        false,
        'The electrostatic field is conservative.',
      ],
      [
        'A charge outside a closed surface adds nothing to the net flux through it.',
        true,
        'By Gauss’s law the net flux depends only on the enclosed charge.',
      ],
    ]),
  ],
};
