import { defineCalculation } from '../calculation.js';
import { defineMatchList } from '../concept-templates.js';
import { drawParabolaRegion } from '../figures.js';
import { tex, type SampleTopic } from '../template.js';

export const integralCalculus: SampleTopic = {
  chapter: 'Integral Calculus',
  name: 'Definite integrals and areas',
  templates: [
    defineCalculation('intermediate', (pick) => {
      const [a, m] = pick([2, 6], [3, 6], [2, 12], [3, 9], [4, 12], [6, 12], [3, 12], [6, 6]);
      const area = m ** 3 / (6 * a * a);
      return {
        text: `Find the area enclosed by $y=${a}x^2$ and $y=${m}x$, shaded in the sketch.\n\n${drawParabolaRegion()}`,
        answer: area,
        distractors: [area * 2, area * 3, area / 2],
        explanation: tex`The curves meet at $x=0$ and $x=${m / a}$, so the area is $$\int_0^{${m / a}}(${m}x-${a}x^2)\,dx=\left[\frac{${m}x^2}{2}-\frac{${a}x^3}{3}\right]_0^{${m / a}}$$`,
      };
    }),
    defineCalculation('simple', (pick) => {
      const [a, b] = [pick(1, 2, 3), pick(5, 6, 7, 9)];
      const area = (a ** 2 + (b - a) ** 2) / 2;
      return {
        text: tex`Evaluate $\displaystyle\int_0^{${b}}|x-${a}|\,dx$.`,
        answer: area,
        distractors: [area - a ** 2, area * 2, b ** 2 / 2],
        explanation: tex`The graph makes two right isosceles triangles with the axis, of legs ${a} and ${b - a}. Their areas add up to $\frac{${a}^2+${b - a}^2}{2}$.`,
      };
    }),
    defineCalculation('difficult', (pick) => {
      const [a, base] = [pick(1, 2, 3), pick('e', '2', '5')];
      const k = pick(3, 6);
      const half = (k * a ** 3) / 3;
      return {
        text: tex`Evaluate $\displaystyle\int_{-${a}}^{${a}}\frac{${k}x^2}{1+${base}^x}\,dx$.`,
        answer: half,
        distractors: [0, half * 2, half / 2],
        explanation: tex`Replace $x$ by $-x$ and add. As $\frac1{1+${base}^x}+\frac1{1+${base}^{-x}}=1$, $2I=\int_{-${a}}^{${a}}${k}x^2\,dx=${2 * half}$.`,
      };
    }),
    defineCalculation('difficult', (pick) => {
      const [k, start, x] = [pick(4, 8), pick(3, 5, 6), pick(2, 4)];
      const constant = start - k / 4;
      const value = (k * x ** 3) / 4 + constant / x;
      return {
        text: tex`For $x>0$, $\dfrac{dy}{dx}+\dfrac yx=${k}x^2$ and $y(1)=${start}$. Find $y(${x})$.`,
        answer: value,
        distractors: [value + constant - constant / x, value - (2 * constant) / x, value * x],
        explanation: tex`The integrating factor is $x$, so $xy=\frac{${k}x^4}{4}+C$. From $y(1)=${start}$, $C=${constant}$. Then $${x}y(${x})=${(k * x ** 4) / 4}+${constant}$.`,
      };
    }),
    defineCalculation('intermediate', (pick) => {
      const [a, b] = [pick(1, 2, 3), pick(7, 8, 10, 13)];
      return {
        text: tex`Evaluate $\displaystyle\int_{${a}}^{${b}}\frac{\sqrt x}{\sqrt x+\sqrt{${a + b}-x}}\,dx$.`,
        answer: (b - a) / 2,
        distractors: [b - a, (a + b) / 2, (b - a) / 4],
        explanation: tex`Replace $x$ by $${a + b}-x$ and add the two forms: $2I=\int_{${a}}^{${b}}dx=${b - a}$.`,
      };
    }),
    defineMatchList('intermediate', ['integral', 'value'], {
      [tex`$\int_0^{\pi}\sin x\,dx$`]: '$2$',
      [tex`$\int_0^1xe^x\,dx$`]: '$1$',
      [tex`$\int_0^1\frac{dx}{1+x^2}$`]: tex`$\frac\pi4$`,
      [tex`$\int_0^{\pi}\sin^2x\,dx$`]: tex`$\frac\pi2$`,
      [tex`$\int_{-1}^1x^3\cos x\,dx$`]: '$0$',
      [tex`$\int_0^1\frac{2x\,dx}{1+x^2}$`]: tex`$\ln2$`,
    }),
  ],
};
