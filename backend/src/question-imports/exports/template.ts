import { writeCsv } from '../../common/table-files/csv-writer.js';
import { WRITTEN_COLUMNS, type WrittenColumn } from '../rows/question-columns.js';

/** Drafts, so that an example left in the file is never published. */
const EXAMPLE_ROWS: Partial<Record<WrittenColumn, string>>[] = [
  {
    question: String.raw`A body starts from rest with an acceleration of $2\,\mathrm{m/s^2}$. How far does it move in 3 s?`,
    option_a: '3 m',
    option_b: '6 m',
    option_c: '9 m',
    option_d: '18 m',
    answer: 'C',
    explanation: String.raw`$s = \frac{1}{2} a t^2 = \frac{1}{2} \times 2 \times 3^2 = 9$ m.`,
    subject: 'Physics',
    chapter: 'Kinematics',
    topic: 'Motion in a straight line',
    difficulty: 'simple',
    type: 'singleMCQ',
    exams: 'JEE Main, NEET',
    status: 'draft',
  },
  {
    question: 'Which of these molecules have a dipole moment of zero?',
    option_a: String.raw`$\ce{CO2}$`,
    option_b: String.raw`$\ce{H2O}$`,
    option_c: String.raw`$\ce{BF3}$`,
    option_d: String.raw`$\ce{NH3}$`,
    answer: 'AC',
    explanation: 'The bond dipoles cancel in a linear and in a trigonal planar molecule.',
    subject: 'Chemistry',
    chapter: 'Chemical bonding',
    topic: 'Dipole moment',
    difficulty: 'intermediate',
    type: 'multiMCQ',
    exams: 'JEE Advanced',
    status: 'draft',
  },
  {
    question: String.raw`Find $\int_0^2 x^2\,dx$, correct to two decimal places.`,
    answer: '2.66 to 2.67',
    explanation: String.raw`$\left[\frac{x^3}{3}\right]_0^2 = \frac{8}{3}$`,
    subject: 'Mathematics',
    chapter: 'Integrals',
    topic: 'Definite integrals',
    difficulty: 'simple',
    type: 'numeric',
    exams: 'JEE Main',
    status: 'draft',
  },
];

export function writeTemplate(): AsyncIterable<string> {
  const rows = EXAMPLE_ROWS.map((row) => WRITTEN_COLUMNS.map((column) => row[column] ?? ''));
  return writeCsv(WRITTEN_COLUMNS, [rows]);
}
