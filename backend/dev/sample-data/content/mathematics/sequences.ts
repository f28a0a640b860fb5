import { defineCalculation } from '../calculation.js';
import { tex, type SampleTopic } from '../template.js';

export const sequences: SampleTopic = {
  chapter: 'Sequences and Series',
  name: 'Progressions and binomial sums',
  templates: [
    defineCalculation('simple', (pick) => {
      const [first, step, count] = [pick(2, 3, 5), pick(3, 4, 7), pick(12, 20)];
      const sum = (count * (2 * first + (count - 1) * step)) / 2;
      return {
        text: `The 3rd term of an arithmetic progression is ${first + 2 * step} and the 8th is ${first + 7 * step}. Find the sum of its first ${count} terms.`,
        answer: sum,
        distractors: [sum + (count * step) / 2, sum + count * step, sum - (count * first) / 2],
        explanation: tex`$5d=${5 * step}$ gives $d=${step}$ and $a=${first}$. So $S=\frac{${count}}{2}(2\times ${first}+${count - 1}\times ${step})$.`,
      };
    }),
    defineCalculation('intermediate', (pick) => {
      const [step, count] = [pick(2, 3, 4), pick(10, 12, 20, 33)];
      const last = step * count + 1;
      return {
        text: tex`If $\displaystyle\sum_{k=1}^{${count}}\frac{1}{(${step}k-${step - 1})(${step}k+1)}=\frac mn$ for coprime positive integers $m$ and $n$, find $m+n$.`,
        answer: count + last,
        distractors: [2 * last - 1, last, count + last + step + 1],
        explanation: tex`Each term is $\frac1{${step}}\left(\frac1{${step}k-${step - 1}}-\frac1{${step}k+1}\right)$. The sum telescopes to $\frac1{${step}}\left(1-\frac1{${last}}\right)=\frac{${count}}{${last}}$.`,
      };
    }),
    defineCalculation('intermediate', (pick) => {
      const [n, r, binomial] = pick([3, 2, 3], [6, 4, 15], [9, 6, 84]);
      const a = pick(2, 3, 4);
      const power = n - r;
      return {
        text: tex`Find the term independent of $x$ in $\left(${a}x^2+\dfrac1x\right)^{${n}}$.`,
        answer: binomial * a ** power,
        distractors: [binomial * a ** r, binomial, binomial * a ** (power + 1)],
        explanation: tex`The general term is $\binom{${n}}{r}${a}^{${n}-r}x^{${2 * n}-3r}$. The power of $x$ vanishes at $r=${r}$, which gives $${binomial}\times ${a}^{${power}}$.`,
      };
    }),
    defineCalculation('difficult', (pick) => {
      const [step, base] = [pick(2, 3, 4, 6), pick(2, 3, 5)];
      const sum = base / (base - 1) + (step * base) / (base - 1) ** 2;
      return {
        text: tex`Find the sum of the infinite series $1+\frac{${1 + step}}{${base}}+\frac{${1 + 2 * step}}{${base}^2}+\frac{${1 + 3 * step}}{${base}^3}+\cdots$, whose numerators are in arithmetic progression.`,
        answer: sum,
        distractors: [1 + step / (base - 1), sum - 1, sum + 1],
        explanation: tex`Subtracting $rS$ from $S$ gives $S=\frac{a}{1-r}+\frac{dr}{(1-r)^2}$, with $a=1$, $d=${step}$ and $r=\frac1{${base}}$.`,
      };
    }),
    defineCalculation('intermediate', (pick) => {
      const [first, ratio, count] = [pick(2, 3, 5), pick(2, 3), pick(5, 6)];
      const sum = (first * (ratio ** count - 1)) / (ratio - 1);
      return {
        text: `The 2nd term of a real geometric progression is ${first * ratio} and the 5th is ${first * ratio ** 4}. Find the sum of its first ${count} terms.`,
        answer: sum,
        distractors: [sum - first, sum * ratio, (sum - first) / ratio],
        explanation: tex`$r^3=${ratio ** 3}$ gives $r=${ratio}$ and $a=${first}$. So $S=\frac{${first}(${ratio}^{${count}}-1)}{${ratio}-1}$.`,
      };
    }),
    defineCalculation('difficult', (pick) => {
      const [base, exponent] = [pick(6, 11, 16), pick(102, 2023, 2026, 2029)];
      const unreduced = 1 + (base - 1) * exponent;
      const remainder = unreduced % 25;
      return {
        text: `Find the remainder when $${base}^{${exponent}}$ is divided by 25.`,
        answer: remainder,
        distractors: [1, 6, 11, 16, 21],
        explanation: tex`In $(1+${base - 1})^{${exponent}}$ every term after the first two is a multiple of 25. Those two add up to $${unreduced}=25\times ${Math.floor(unreduced / 25)}+${remainder}$.`,
      };
    }),
  ],
};
