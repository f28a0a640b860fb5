import { defineCalculation } from '../calculation.js';
import { defineMatchList, defineStatements } from '../concept-templates.js';
import { tex, type SampleTopic } from '../template.js';

export const differentialCalculus: SampleTopic = {
  chapter: 'Differential Calculus',
  name: 'Limits and derivatives',
  templates: [
    defineCalculation('simple', (pick) => {
      const [a, b] = [pick(4, 6, 8, 10), pick(2, 4, 5)];
      const limit = a ** 2 / (2 * b);
      return {
        text: tex`Evaluate $\displaystyle\lim_{x\to0}\frac{1-\cos ${a}x}{x\sin ${b}x}$.`,
        answer: limit,
        distractors: [2 * limit, a / b, limit / 2, 0],
        explanation: tex`As $x\to0$, $1-\cos ${a}x\sim\frac{(${a}x)^2}{2}$ and $x\sin ${b}x\sim ${b}x^2$, so the limit is $\frac{${a * a}}{${2 * b}}$.`,
      };
    }),
    defineCalculation('intermediate', (pick) => {
      const [p, q, c] = [pick(1, 2), pick(3, 4, 5), pick(1, 5, 7)];
      const evaluateCubic = (x: number): number =>
        2 * x ** 3 - 3 * (p + q) * x ** 2 + 6 * p * q * x + c;
      return {
        text: `Find the local maximum value of $f(x)=2x^3-${3 * (p + q)}x^2+${6 * p * q}x+${c}$.`,
        answer: evaluateCubic(p),
        distractors: [evaluateCubic(q), c, evaluateCubic(p + 1), evaluateCubic(p) - c],
        explanation: `$f'(x)=6(x-${p})(x-${q})$ changes from positive to negative at $x=${p}$, so the local maximum value is $f(${p})$.`,
      };
    }),
    defineCalculation('difficult', (pick) => {
      const [a, b, x] = [pick(2, 3, 5), pick(1, 4), pick(1, 2)];
      const [y, slope] = [x ** 3 + a * x + b, 3 * x * x + a];
      return {
        text: tex`Let $g$ be the inverse of $f(x)=x^3+${a}x+${b}$. Find $\dfrac{1}{g'(${y})}$.`,
        answer: slope,
        distractors: [3 * y * y + a, a, 6 * x + a + 1],
        explanation: `$f(${x})=${y}$, so $g(${y})=${x}$. Differentiating $f(g(y))=y$ gives $1/g'(${y})=f'(${x})=${3 * x * x}+${a}$.`,
      };
    }),
    defineCalculation('intermediate', (pick) => {
      const [b, c] = [pick(3, 4, 6), pick(2, 3, 5)];
      const [p, q] = [2 * b * c, -b * c * c];
      return {
        text: tex`The function $$f(x)=\begin{cases}${b}x^2,&x\le ${c}\\px+q,&x>${c}\end{cases}$$ is differentiable everywhere. Find $p-q$.`,
        answer: p - q,
        distractors: [p + q, p, -q, b * c - q],
        explanation: `Equal slopes at $x=${c}$ give $p=${p}$. Continuity gives $${p * c}+q=${-q}$, so $q=${q}$.`,
      };
    }),
    defineCalculation('difficult', (pick) => {
      const side = pick(6, 9, 12, 15, 18, 24, 30, 36);
      const volume = (2 * side ** 3) / 27;
      return {
        text: `Equal squares are cut from the corners of a square sheet of side ${side} cm, and the sides are folded up to make an open box. Find its greatest possible volume.`,
        answer: volume,
        unit: 'cm³',
        distractors: [volume / 2, side ** 3 / 16, volume * 2],
        explanation: `With squares of side $x$, $V=x(${side}-2x)^2$ and $V'=(${side}-2x)(${side}-6x)$. The maximum is at $x=${side / 6}$.`,
      };
    }),
    defineMatchList('intermediate', ['expression', tex`limit as $x\to0$`], {
      [tex`$\frac{\tan x-x}{x^3}$`]: tex`$\frac13$`,
      [tex`$\frac{x-\sin x}{x^3}$`]: tex`$\frac16$`,
      [tex`$\frac{e^x-1-x}{x^2}$`]: tex`$\frac12$`,
      '$(1+2x)^{1/x}$': '$e^2$',
      [tex`$\frac{2^x-1}{x}$`]: tex`$\ln2$`,
      [tex`$x\sin\frac1x$`]: '$0$',
    }),
    defineStatements('difficult', [
      ['$x|x|$ is differentiable at $x=0$.', true, 'Both one-sided derivatives are 0.'],
      [
        tex`$\sin|x|$ is differentiable at $x=0$.`,
        false,
        'The one-sided derivatives are $-1$ and $1$.',
      ],
      [tex`$e^\pi>\pi^e$`, true, tex`$\frac{\ln x}{x}$ is greatest at $x=e$.`],
      ["If $f'(c)=0$, then $f$ has a local extremum at $c$.", false, 'Take $f(x)=x^3$ at $c=0$.'],
      [
        tex`$x+\sin x$ is strictly increasing on $\mathbb R$.`,
        true,
        tex`Its derivative $1+\cos x$ is positive except at isolated points.`,
      ],
    ]),
  ],
};
