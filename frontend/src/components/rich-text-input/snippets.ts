/** Source text that the symbol bar inserts. */
export interface Snippet {
  /** Shown on the button. */
  symbol: string;
  /** The button's accessible name. */
  name: string;
  before: string;
  /** Follows the cursor or the selected text. Without it the snippet replaces the selection. */
  after?: string;
}

export const FORMULA_SNIPPETS: Snippet[] = [
  { symbol: '$x$', name: 'Formula', before: '', after: '' },
  { symbol: 'a⁄b', name: 'Fraction', before: '\\frac{', after: '}{}' },
  { symbol: 'x²', name: 'Power', before: '^{', after: '}' },
  { symbol: 'x₂', name: 'Subscript', before: '_{', after: '}' },
  { symbol: '√', name: 'Square root', before: '\\sqrt{', after: '}' },
  { symbol: 'H₂O', name: 'Chemical formula', before: '\\ce{', after: '}' },
  { symbol: 'π', name: 'Pi', before: '\\pi' },
  { symbol: 'θ', name: 'Theta', before: '\\theta' },
  { symbol: '×', name: 'Times', before: '\\times' },
  { symbol: '°', name: 'Degree', before: '^\\circ' },
  { symbol: 'vec', name: 'Vector', before: '\\vec{', after: '}' },
  { symbol: 'î', name: 'Unit vector', before: '\\hat{', after: '}' },
  { symbol: '∫', name: 'Integral', before: '\\int_{', after: '}^{}' },
  { symbol: '∑', name: 'Sum', before: '\\sum_{', after: '}^{}' },
  { symbol: 'lim', name: 'Limit', before: '\\lim_{x \\to ', after: '}' },
  { symbol: '( )', name: 'Tall brackets', before: '\\left(', after: '\\right)' },
  { symbol: '±', name: 'Plus or minus', before: '\\pm' },
  { symbol: '≤', name: 'Less than or equal', before: '\\le' },
  { symbol: '≥', name: 'Greater than or equal', before: '\\ge' },
  { symbol: '≠', name: 'Not equal', before: '\\ne' },
  { symbol: '≈', name: 'Approximately', before: '\\approx' },
  { symbol: '∞', name: 'Infinity', before: '\\infty' },
  { symbol: '→', name: 'Arrow', before: '\\rightarrow' },
  { symbol: '⇌', name: 'Equilibrium', before: '\\rightleftharpoons' },
  { symbol: 'α', name: 'Alpha', before: '\\alpha' },
  { symbol: 'β', name: 'Beta', before: '\\beta' },
  { symbol: 'λ', name: 'Lambda', before: '\\lambda' },
  { symbol: 'μ', name: 'Mu', before: '\\mu' },
  { symbol: 'ω', name: 'Omega', before: '\\omega' },
  { symbol: 'Δ', name: 'Delta', before: '\\Delta' },
  { symbol: 'Ω', name: 'Ohm', before: '\\Omega' },
];
