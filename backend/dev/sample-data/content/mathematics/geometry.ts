import { defineCalculation } from '../calculation.js';
import { defineMatchList } from '../concept-templates.js';
import { tex, type SampleTopic } from '../template.js';

export const geometry: SampleTopic = {
  chapter: 'Coordinate Geometry and Vectors',
  name: 'Conics and vectors',
  templates: [
    defineCalculation('intermediate', (pick) => {
      const [radius, distance, half] = pick([5, 3, 4], [5, 4, 3], [13, 5, 12], [10, 6, 8]);
      const [h, k] = [pick(1, 2, 3), pick(1, 2)];
      return {
        text: `Find the length of the chord that the circle $(x-${h})^2+(y-${k})^2=${radius ** 2}$ cuts from the line $3x+4y=${3 * h + 4 * k + 5 * distance}$.`,
        answer: 2 * half,
        distractors: [half, 2 * distance, 2 * radius],
        explanation: tex`The centre $(${h},${k})$ is $\frac{${5 * distance}}{5}=${distance}$ from the line, so the chord is $2\sqrt{${radius ** 2}-${distance ** 2}}$.`,
      };
    }),
    defineCalculation('simple', (pick) => {
      const [a, b, c] = pick(
        [5, 3, 4],
        [5, 4, 3],
        [10, 6, 8],
        [10, 8, 6],
        [13, 5, 12],
        [13, 12, 5],
        [17, 8, 15],
        [17, 15, 8],
      );
      return {
        text: tex`Find the distance between the foci of the ellipse $\dfrac{x^2}{${a * a}}+\dfrac{y^2}{${b * b}}=1$.`,
        answer: 2 * c,
        distractors: [c, 2 * a, 2 * b],
        explanation: tex`The foci are at $(\pm ae,0)$, where $ae=\sqrt{a^2-b^2}=\sqrt{${a * a - b * b}}=${c}$.`,
      };
    }),
    defineCalculation('intermediate', (pick) => {
      const [a, b, dot] = [pick(2, 3, 4), pick(5, 6), pick(4, 6, 8)];
      const square = (a * b) ** 2 - dot ** 2;
      return {
        text: tex`If $|\vec a|=${a}$, $|\vec b|=${b}$ and $\vec a\cdot\vec b=${dot}$, find $|(\vec a+\vec b)\times(\vec a-\vec b)|^2$.`,
        answer: 4 * square,
        distractors: [square, 2 * square, 4 * (square + 2 * dot ** 2)],
        explanation: tex`The product is $-2\,\vec a\times\vec b$, and $|\vec a\times\vec b|^2=|\vec a|^2|\vec b|^2-(\vec a\cdot\vec b)^2=${square}$. The square of its length is $4\times ${square}$.`,
      };
    }),
    defineCalculation('difficult', (pick) => {
      const [a, t] = [pick(1, 2, 4, 8, 9), pick(2, 3, 4)];
      const length = a * (t + 1 / t) ** 2;
      return {
        text: `One end of a focal chord of the parabola $y^2=${4 * a}x$ is $(${a * t * t},${2 * a * t})$. Find the length of the chord.`,
        answer: length,
        distractors: [a * (t * t + 1), 4 * a, length - 2 * a],
        explanation: tex`The point is $(at^2,2at)$ with $a=${a}$ and $t=${t}$, so the other end has parameter $-1/t$. The focal distances add up to $a\left(t+\frac1t\right)^2$.`,
      };
    }),
    defineCalculation('difficult', (pick) => {
      const [t, offset] = [pick(1, 2, 3), pick(1, 2, 3, 4)];
      const point = [t + 2 * offset, 2 * t + offset, 2 * t - 2 * offset];
      return {
        text: tex`Find the distance of the point $(${point.join(',')})$ from the line $\dfrac x1=\dfrac y2=\dfrac z2$.`,
        answer: 3 * offset,
        distractors: [3 * t, offset, 9 * offset, 3 * offset + 1],
        explanation: tex`The foot $(t,2t,2t)$ of the perpendicular satisfies $9t=${9 * t}$. The vector from it to the point is $(${2 * offset},${offset},-${2 * offset})$, of length $\sqrt{${9 * offset ** 2}}$.`,
      };
    }),
    defineMatchList('simple', ['conic', 'eccentricity'], {
      '$y^2=8x$': '$1$',
      '$x^2-y^2=9$': tex`$\sqrt2$`,
      '$9x^2+25y^2=225$': tex`$\frac45$`,
      '$9x^2-16y^2=144$': tex`$\frac54$`,
      '$3x^2+4y^2=12$': tex`$\frac12$`,
    }),
  ],
};
