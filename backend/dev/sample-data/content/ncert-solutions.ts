import type { NcertInput } from '../../../src/ncert/ncert.schemas.js';
import { drawGraph, drawIncline, drawResistorNetwork } from './figures.js';

type Entry = [exercise: string, questionNo: string, question: string, solution: string];

interface SampleChapter extends Pick<NcertInput, 'classLevel' | 'subject' | 'chapter'> {
  entries: Entry[];
}

const tex = String.raw;

/** Model-written exercises and solutions. None is taken from a textbook. */
export const NCERT_CHAPTERS: SampleChapter[] = [
  {
    classLevel: 'XI',
    subject: 'Physics',
    chapter: '2. Motion in a Straight Line',
    entries: [
      [
        '2.1',
        '1',
        'A scooter covers 6 km at 30 km/h and 6 km more at 20 km/h. Find its average speed.',
        tex`The two parts take $0.2$ h and $0.3$ h. \[\bar v = \frac{12}{0.5} = 24\ \text{km/h}\]`,
      ],
      [
        '2.1',
        '2',
        `The graph shows a metro train between two signals. How far does it travel?\n${drawGraph(
          't (s)',
          'v (m/s)',
          [
            [0, 0],
            [10, 12],
            [30, 12],
            [40, 0],
          ],
        )}`,
        tex`The distance is the area of the trapezium under the graph. \[s = \tfrac12 (40 + 20) \times 12 = 360\ \text{m}\]`,
      ],
      [
        '2.1',
        '10',
        tex`A mango falls 5 m from a branch. How fast does it land? Take $g = 10\ \text{m/s}^2$.`,
        tex`From $v^2 = 2gh = 100$, it lands at $10\ \text{m/s}$.`,
      ],
      [
        '2.2',
        '1',
        'A bus at 15 m/s brakes evenly and stops in 5 s. Find its stopping distance.',
        tex`Its average speed is $7.5\ \text{m/s}$, so $s = 7.5 \times 5 = 37.5\ \text{m}$.`,
      ],
    ],
  },
  {
    classLevel: 'XI',
    subject: 'Physics',
    chapter: '4. Laws of Motion',
    entries: [
      [
        '4.1',
        '1',
        `A crate slides down this smooth ramp. Find its acceleration.\n${drawIncline()}`,
        tex`Only the part of the weight along the ramp acts. \[a = g \sin 37^\circ \approx 10 \times 0.6 = 6\ \text{m/s}^2\]`,
      ],
      [
        '4.1',
        '2',
        'A fielder stops a 160 g ball moving at 20 m/s in 0.1 s. Find the average force.',
        tex`$F = \frac{\Delta p}{\Delta t} = \frac{0.16 \times 20}{0.1} = 32\ \text{N}$.`,
      ],
    ],
  },
  {
    classLevel: 'XI',
    subject: 'Physics',
    chapter: '11. Thermodynamics',
    entries: [
      [
        '11.1',
        '1',
        'A gas takes in 450 J of heat and does 170 J of work. How does its internal energy change?',
        tex`By the first law, $\Delta U = Q - W = 280\ \text{J}$, an increase.`,
      ],
    ],
  },
  {
    classLevel: 'XI',
    subject: 'Chemistry',
    chapter: '1. Some Basic Concepts of Chemistry',
    entries: [
      [
        '1.1',
        '1',
        'What mass of carbon dioxide does 25 g of pure limestone give on heating?',
        tex`\[\ce{CaCO3 -> CaO + CO2}\] 25 g is 0.25 mol, which gives $0.25 \times 44 = 11\ \text{g}$.`,
      ],
    ],
  },
  {
    classLevel: 'XI',
    subject: 'Mathematics',
    chapter: '1. Sets',
    entries: [
      [
        '1.2',
        '1',
        'How many subsets of a set of 6 colours contain red?',
        tex`Each of the other 5 colours is in or out, so there are $2^5 = 32$.`,
      ],
      [
        '1.10',
        '1',
        'Of 48 students, 30 play kabaddi, 25 play kho-kho and all play at least one. How many play both?',
        tex`$n(A \cap B) = 30 + 25 - 48 = 7$.`,
      ],
      [
        'Miscellaneous',
        '1',
        tex`Simplify $(A \cap B) \cup (A \cap B')$.`,
        tex`By the distributive law it is $A \cap (B \cup B') = A$.`,
      ],
    ],
  },
  {
    classLevel: 'XI',
    subject: 'Biology',
    chapter: '10. Cell Cycle and Cell Division',
    entries: [
      [
        '10.1',
        '1',
        'A cell with 18 chromosomes divides. Compare the products of mitosis and meiosis.',
        '| Division | Cells | Chromosomes in each |\n|---|---|---|\n| Mitosis | 2 | 18 |\n| Meiosis | 4 | 9 |',
      ],
    ],
  },
  {
    classLevel: 'XII',
    subject: 'Physics',
    chapter: '3. Current Electricity',
    entries: [
      [
        '3.1',
        '1',
        `Find the current through the battery.\n${drawResistorNetwork(12, 4, 6, 3)}`,
        tex`The parallel pair is $\frac{6 \times 3}{6 + 3} = 2\ \Omega$, so $I = \frac{12}{4 + 2} = 2\ \text{A}$.`,
      ],
    ],
  },
  {
    classLevel: 'XII',
    subject: 'Chemistry',
    chapter: '3. Chemical Kinetics',
    entries: [
      [
        '3.1',
        '1',
        'A dye fades by a first-order reaction with a half-life of 14 minutes. What fraction is left after 42 minutes?',
        tex`That is three half-lives, so $\left(\tfrac12\right)^3 = \tfrac18$ is left.`,
      ],
    ],
  },
  {
    classLevel: 'XII',
    subject: 'Mathematics',
    chapter: '7. Integrals',
    entries: [
      [
        '7.2',
        '1',
        tex`Find $\int 6x\,(x^2 + 7)^2\,dx$.`,
        tex`Put $u = x^2 + 7$, so that $du = 2x\,dx$. \[\int 3u^2\,du = (x^2 + 7)^3 + C\]`,
      ],
      [
        '7.10',
        '1',
        tex`Evaluate $\int_{-3}^{3} (x^5 + 2)\,dx$.`,
        tex`$x^5$ is odd and contributes nothing, which leaves $2 \times 6 = 12$.`,
      ],
    ],
  },
  {
    classLevel: 'XII',
    subject: 'Biology',
    chapter: '5. Molecular Basis of Inheritance',
    entries: [
      [
        '5.1',
        '1',
        'A piece of DNA has 600 base pairs and 420 guanine bases. How many adenine bases does it have?',
        '420 pairs are G–C, so the other 180 are A–T. It has **180** adenine bases.',
      ],
    ],
  },
];
