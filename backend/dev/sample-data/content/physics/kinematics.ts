import { defineCalculation } from '../calculation.js';
import { defineMatchList } from '../concept-templates.js';
import { drawGraph } from '../figures.js';
import { tex, type SampleTopic } from '../template.js';

export const kinematics: SampleTopic = {
  chapter: 'Kinematics',
  name: 'Motion in one and two dimensions',
  templates: [
    defineCalculation('simple', (pick) => {
      const [speed, t1, t2, t3] = [pick(10, 12, 20, 30), pick(2, 4), pick(6, 8), pick(10, 12)];
      const graph = drawGraph('t (s)', 'v (m/s)', [
        [0, 0],
        [t1, speed],
        [t2, speed],
        [t3, 0],
      ]);
      return {
        text: `The graph shows the velocity of a cart on a straight track. How far does it travel in ${t3} s?\n\n${graph}`,
        answer: (speed * (t3 + t2 - t1)) / 2,
        unit: 'm',
        distractors: [speed * t3, (speed * t3) / 2, speed * (t2 - t1)],
        explanation: tex`Distance is the area under the graph, a trapezium with parallel sides ${t3} s and ${t2 - t1} s: $s=\frac12(${t3}+${t2 - t1})\times ${speed}$.`,
      };
    }),
    defineCalculation('intermediate', (pick) => {
      const [ux, uy] = [pick(6, 8, 12, 15), pick(10, 20, 30)];
      return {
        text: tex`A ball is projected from level ground with velocity $(${ux}\hat i+${uy}\hat j)$ m/s, where $\hat j$ points vertically up. Find its horizontal range, taking $g=10$ m/s².`,
        answer: (ux * uy) / 5,
        unit: 'm',
        distractors: [(ux * uy) / 10, uy ** 2 / 20, (ux * uy) / 20],
        explanation: tex`The time of flight is $T=\frac{2u_y}{g}=${uy / 5}$ s. The horizontal velocity is constant, so $R=u_xT=${ux}\times ${uy / 5}$.`,
      };
    }),
    defineCalculation('difficult', (pick) => {
      const [k, x] = [pick(2, 3, 4, 6), pick(4, 9, 16, 25)];
      return {
        text: tex`A particle moves along the $x$-axis with velocity $v=${k}\sqrt{x}$ in SI units. Find its average velocity between $x=0$ and $x=${x}$ m.`,
        answer: (k * Math.sqrt(x)) / 2,
        unit: 'm/s',
        distractors: [k * Math.sqrt(x), (2 * k * Math.sqrt(x)) / 3, k ** 2 / 2],
        explanation: tex`$a=v\frac{dv}{dx}=\frac{${k * k}}{2}$ is constant, so the average velocity is the mean of the initial and final velocities: $\frac{0+${k}\sqrt{${x}}}{2}$.`,
      };
    }),
    defineCalculation('intermediate', (pick) => {
      const [speed, time] = [pick(5, 10, 15), pick(4, 5, 6, 7)];
      const drop = 5 * time ** 2;
      return {
        text: `A packet is released from a balloon that is rising at ${speed} m/s, and reaches the ground ${time} s later. From what height was it released? Neglect air resistance and take $g=10$ m/s².`,
        answer: drop - speed * time,
        unit: 'm',
        distractors: [drop, drop + speed * time, speed * time],
        explanation: tex`The packet starts upwards with the balloon’s velocity, so $-h=${speed}\times ${time}-\frac12\times10\times ${time}^2$.`,
      };
    }),
    defineCalculation('intermediate', (pick) => {
      const [boat, river, across] = pick([5, 3, 4], [5, 4, 3], [13, 5, 12], [10, 6, 8]);
      const width = pick(120, 240, 360);
      return {
        text: `A boat moves at ${boat} m/s in still water. How long does it take to cross a ${width} m wide river that flows at ${river} m/s, along the shortest path?`,
        answer: width / across,
        unit: 's',
        distractors: [width / boat, width / river, width / (boat + river)],
        explanation: tex`The boat heads upstream to cancel the current, leaving $\sqrt{${boat}^2-${river}^2}=${across}$ m/s across the river. So $t=\frac{${width}}{${across}}$.`,
      };
    }),
    defineMatchList('simple', ['quantity', 'dimensions'], {
      Acceleration: '$[LT^{-2}]$',
      Impulse: '$[MLT^{-1}]$',
      Power: '$[ML^2T^{-3}]$',
      Pressure: '$[ML^{-1}T^{-2}]$',
      'Angular momentum': '$[ML^2T^{-1}]$',
      'Angular velocity': '$[T^{-1}]$',
    }),
  ],
};
