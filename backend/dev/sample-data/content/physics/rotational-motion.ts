import { defineCalculation } from '../calculation.js';
import { defineMatchList } from '../concept-templates.js';
import { tex, type SampleTopic } from '../template.js';

export const rotationalMotion: SampleTopic = {
  chapter: 'Rotational Motion',
  name: 'Rigid body dynamics',
  templates: [
    defineCalculation('intermediate', (pick) => {
      const [body, ratio] = pick(['solid sphere', 0.4], ['disc', 0.5], ['thin ring', 1]);
      const [mass, v] = [pick(2, 4, 5), pick(2, 4, 10)];
      const energy = (mass * v * v) / 2;
      return {
        text: `A uniform ${body} of mass ${mass} kg rolls without slipping, its centre moving at ${v} m/s. Find its total kinetic energy.`,
        answer: energy * (1 + ratio),
        unit: 'J',
        distractors: [energy, energy * ratio, energy * (1 + 2 * ratio), energy / 2],
        explanation: tex`For a ${body}, $\frac{I}{mR^2}=${ratio}$. With $v=\omega R$, $K=\frac12mv^2\left(1+\frac{I}{mR^2}\right)=${energy}\times ${1 + ratio}$.`,
      };
    }),
    defineCalculation('difficult', (pick) => {
      const [disc, bead, omega] = [pick(2, 4, 6, 8), pick(1, 2, 3), pick(12, 20, 30)];
      return {
        text: `A uniform ${disc} kg disc spins freely about its fixed vertical axis at ${omega} rad/s. A small ${bead} kg lump of clay is dropped gently on its rim and sticks. Find the new angular speed.`,
        answer: (omega * disc) / (disc + 2 * bead),
        unit: 'rad/s',
        distractors: [(omega * disc) / (disc + bead), omega, (omega * bead) / (disc + bead)],
        explanation: tex`Angular momentum about the axis is conserved: $\frac12MR^2\omega_0=\left(\frac12MR^2+mR^2\right)\omega$, so $\omega=\frac{M\omega_0}{M+2m}=\frac{${disc}\times ${omega}}{${disc + 2 * bead}}$.`,
      };
    }),
    defineCalculation('difficult', (pick) => {
      const [length, mass] = [pick(0.5, 0.6, 0.75, 1.5, 2.5), pick(1, 2, 3)];
      return {
        text: `A uniform rod of mass ${mass} kg and length ${length} m is smoothly hinged at one end and released from the horizontal. Find its initial angular acceleration, taking $g=10$ m/s².`,
        answer: 15 / length,
        unit: 'rad/s²',
        distractors: [10 / length, 30 / length, 60 / length],
        explanation: tex`About the hinge, $mg\frac L2=\frac{mL^2}{3}\alpha$, so $\alpha=\frac{3g}{2L}=\frac{30}{2\times ${length}}$.`,
      };
    }),
    defineCalculation('simple', (pick) => {
      const [inertia, torque, time] = [pick(2, 4, 5), pick(10, 20), pick(3, 4, 6)];
      const angle = (torque * time ** 2) / (2 * inertia);
      return {
        text: `A constant torque of ${torque} N m acts on a flywheel of moment of inertia ${inertia} kg m², initially at rest. Through what angle does it turn in ${time} s?`,
        answer: angle,
        unit: 'rad',
        distractors: [angle * 2, (torque * time) / inertia, angle / 2],
        explanation: tex`$\alpha=\frac{\tau}{I}=${torque / inertia}$ rad/s², and $\theta=\frac12\alpha t^2=\frac12\times ${torque / inertia}\times ${time}^2$.`,
      };
    }),
    defineMatchList('intermediate', ['uniform body', 'moment of inertia'], {
      'Ring, about its axis': '$MR^2$',
      'Disc, about its axis': tex`$\frac12MR^2$`,
      'Disc, about a diameter': tex`$\frac14MR^2$`,
      'Solid sphere, about a diameter': tex`$\frac25MR^2$`,
      'Solid sphere, about a tangent': tex`$\frac75MR^2$`,
      'Thin spherical shell, about a diameter': tex`$\frac23MR^2$`,
    }),
  ],
};
