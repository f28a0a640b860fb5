import { defineCalculation } from '../calculation.js';
import { defineStatements } from '../concept-templates.js';
import { tex, type SampleTopic } from '../template.js';

export const quadratics: SampleTopic = {
  chapter: 'Complex Numbers and Quadratic Equations',
  name: 'Roots and complex numbers',
  templates: [
    defineCalculation('simple', (pick) => {
      const [sum, product] = [pick(4, 5, 6, 7), pick(1, 2, 3)];
      return {
        text: tex`If $\alpha$ and $\beta$ are the roots of $x^2-${sum}x+${product}=0$, find $\alpha^3+\beta^3$.`,
        answer: sum ** 3 - 3 * sum * product,
        distractors: [
          sum ** 3 + 3 * sum * product,
          sum ** 3 - 2 * sum * product,
          sum ** 3 - 3 * product,
        ],
        explanation: tex`$\alpha+\beta=${sum}$ and $\alpha\beta=${product}$, so $\alpha^3+\beta^3=(\alpha+\beta)^3-3\alpha\beta(\alpha+\beta)=${sum ** 3}-${3 * sum * product}$.`,
      };
    }),
    defineCalculation('intermediate', (pick) => {
      const [a, b, distance] = pick([3, 4, 5], [5, 12, 13], [8, 6, 10], [8, 15, 17]);
      const radius = pick(2, 3, 4);
      return {
        text: tex`If $|z-${a}-${b}i|\le ${radius}$, find the greatest value of $|z|$.`,
        answer: distance + radius,
        distractors: [distance - radius, distance, a + b + radius],
        explanation: tex`$z$ lies in a disc of radius ${radius} whose centre is $\sqrt{${a}^2+${b}^2}=${distance}$ from the origin. The farthest point is one radius beyond the centre.`,
      };
    }),
    defineCalculation('difficult', (pick) => {
      const [b, c, n] = [pick(6, 10, 12), pick(2, 4, 5), pick(10, 21)];
      return {
        text: tex`Let $\alpha>\beta$ be the roots of $x^2-${b}x-${c}=0$ and $a_n=\alpha^n-\beta^n$. Find $\dfrac{a_{${n}}-${c}a_{${n - 2}}}{2a_{${n - 1}}}$.`,
        answer: b / 2,
        distractors: [b, c, b / 2 + 1, b / 2 - 1],
        explanation: tex`Each root satisfies $x^{n}=${b}x^{n-1}+${c}x^{n-2}$, so $a_{${n}}-${c}a_{${n - 2}}=${b}a_{${n - 1}}$.`,
      };
    }),
    defineCalculation('intermediate', (pick) => {
      const [k, ratio] = [pick(2, 3, 4, 5), pick(2, 3, 4)];
      const [sum, product] = [k * (ratio + 1), k * k * ratio];
      return {
        text: `One root of $x^2-${sum}x+c=0$ is ${ratio} times the other. Find $c$.`,
        answer: product,
        distractors: [k * ratio, k * k, product + k * k],
        explanation: tex`The roots $\alpha$ and $${ratio}\alpha$ add up to ${sum}, so $\alpha=${k}$ and $c=${k}\times ${k * ratio}$.`,
      };
    }),
    defineCalculation('difficult', (pick) => {
      const count = pick(10, 14, 16, 20, 25, 27, 31, 36);
      const multiples = Math.floor(count / 3);
      return {
        text: tex`If $z^2+z+1=0$, find $\displaystyle\sum_{k=1}^{${count}}\left(z^k+\frac1{z^k}\right)^2$.`,
        answer: count + 3 * multiples,
        distractors: [count, count + multiples, count + 3 * multiples + 3],
        explanation: tex`$z$ is a non-real cube root of unity, so $z^k+z^{-k}$ is 2 when 3 divides $k$ and $-1$ otherwise. The sum is $4\times ${multiples}+${count - multiples}$.`,
      };
    }),
    defineStatements('intermediate', [
      [
        tex`$|z_1z_2|=|z_1||z_2|$ for all complex $z_1,z_2$.`,
        true,
        tex`Expand $z_1z_2\overline{z_1z_2}$.`,
      ],
      ['$(1+i)^8=-16$', false, '$(1+i)^2=2i$, so $(1+i)^8=16$.'],
      [tex`If $|z|=1$, then $z+\frac1z$ is real.`, true, tex`Here $\frac1z=\bar z$.`],
      [
        tex`For a non-real cube root of unity $\omega$, $(1+\omega)^3=1$.`,
        false,
        tex`$1+\omega=-\omega^2$, whose cube is $-1$.`,
      ],
      ['$x^2-3|x|+2=0$ has four real roots.', true, '$|x|$ is 1 or 2.'],
    ]),
  ],
};
