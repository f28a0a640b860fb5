import { defineCalculation } from '../calculation.js';
import { defineStatements } from '../concept-templates.js';
import { tex, type SampleTopic } from '../template.js';

export const matrices: SampleTopic = {
  chapter: 'Matrices and Determinants',
  name: 'Determinants and linear systems',
  templates: [
    defineCalculation('simple', (pick) => {
      const [a, b, c] = [pick(2, 3, 4), pick(1, 2, 5), pick(3, 4, 6)];
      const value = a * (3 * c - 1) - b * (2 * c);
      return {
        text: tex`Evaluate $\begin{vmatrix}${a}&${b}&0\\2&3&1\\0&1&${c}\end{vmatrix}$.`,
        answer: value,
        distractors: [value + 4 * b * c, value + 2 * a, -value, value + a],
        explanation: tex`Expanding along the first row gives $${a}(${3 * c}-1)-${b}(${2 * c}-0)$.`,
      };
    }),
    defineCalculation('difficult', (pick) => {
      const [determinant, k] = [pick(2, 3, 4, 5), pick(2, 3)];
      return {
        text: tex`$A$ is a $3\times3$ matrix with $|A|=${determinant}$. Find $|\operatorname{adj}(${k}A)|$.`,
        answer: k ** 6 * determinant ** 2,
        distractors: [k ** 3 * determinant ** 2, (k * determinant) ** 2, k ** 6 * determinant],
        explanation: tex`$|${k}A|=${k}^3|A|=${k ** 3 * determinant}$. For order 3, $|\operatorname{adj}B|=|B|^2=${k ** 3 * determinant}^2$.`,
      };
    }),
    defineCalculation('intermediate', (pick) => {
      const [p, q, c] = [pick(3, 4, 5), pick(4, 6), pick(9, 10, 14)];
      const [lambda, mu] = [p + 1, q + c];
      return {
        text: tex`The system $x+y+z=${q}$, $x+2y+${p}z=${c}$, $2x+3y+\lambda z=\mu$ has infinitely many solutions. Find $\lambda+\mu$.`,
        answer: lambda + mu,
        distractors: [mu - lambda, p + c, lambda + mu + 2],
        explanation: tex`The third equation must be a combination of the first two. Its $x$ and $y$ coefficients show that it is their sum, so $\lambda=${lambda}$ and $\mu=${mu}$.`,
      };
    }),
    defineCalculation('intermediate', (pick) => {
      const [a, n] = [pick(2, 3, 5), pick(10, 20, 25, 50)];
      return {
        text: tex`If $A=\begin{pmatrix}1&${a}\\0&1\end{pmatrix}$, find the sum of all the entries of $A^{${n}}$.`,
        answer: a * n + 2,
        distractors: [a * n, (a + 2) * n, a * (n - 1) + 2],
        explanation: tex`$A=I+N$ with $N^2=O$, so $A^{${n}}=I+${n}N=\begin{pmatrix}1&${a * n}\\0&1\end{pmatrix}$.`,
      };
    }),
    defineCalculation('difficult', (pick) => {
      const [a, b, d] = [pick(3, 4, 5), pick(2, 3), pick(4, 6)];
      const [trace, determinant] = [a + d, a * d - b];
      return {
        text: tex`$A=\begin{pmatrix}${a}&${b}\\1&${d}\end{pmatrix}$ satisfies $A^2-pA+qI=O$. Find $p+q$.`,
        answer: trace + determinant,
        distractors: [determinant - trace, trace + a * d + b, trace + a * d],
        explanation: tex`A matrix of order 2 satisfies $A^2-(\operatorname{tr}A)A+|A|I=O$, so $p=${trace}$ and $q=${determinant}$.`,
      };
    }),
    defineStatements('intermediate', [
      ['Every real skew-symmetric matrix of order 3 is singular.', true, '$|A|=|A^T|=|-A|=-|A|$.'],
      [
        'If $AB=O$ for square matrices, then $A=O$ or $B=O$.',
        false,
        tex`Take $A=B=\begin{pmatrix}0&1\\0&0\end{pmatrix}$.`,
      ],
      ['$AA^T$ is symmetric for every matrix $A$.', true, '$(AA^T)^T=AA^T$.'],
      [
        '$|A+B|=|A|+|B|$ for all matrices of order 2.',
        false,
        '$A=B=I$ gives 4 on the left and 2 on the right.',
      ],
      [
        'If $A$ and $B$ are symmetric and of one order, $AB-BA$ is skew-symmetric.',
        true,
        'Its transpose is $BA-AB$.',
      ],
    ]),
  ],
};
