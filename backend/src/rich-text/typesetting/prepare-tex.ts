const MAX_FORMULA_LENGTH = 4000;
const MAX_BRACE_DEPTH = 30;

/** The first two define names for all later formulas of the process; `\mmlToken` emits links. */
const FORBIDDEN_COMMAND_PATTERN = /\\(?:DeclareMathOperator|newcolumntype|mmlToken)/;
const LARGE_COLUMN_REPEAT_PATTERN = /array\}[^]*\*\s*\{\s*\d{3,}\s*\}/;

/** Environments that take a whole page's width or cannot be nested, and their inner forms. */
const INNER_ENVIRONMENTS = new Map([
  ['align', 'aligned'],
  ['flalign', 'aligned'],
  ['alignat', 'alignedat'],
  ['gather', 'gathered'],
  ['multline', 'gathered'],
]);

function convertPageEnvironment(command: string, boundary: string, name: string): string {
  if (name === 'equation') return '';
  if (name === 'eqnarray') return boundary === 'begin' ? '\\begin{array}{rcl}' : '\\end{array}';
  const innerName = INNER_ENVIRONMENTS.get(name);
  return innerName ? `\\${boundary}{${innerName}}` : command;
}

function getBraceDepth(tex: string): number {
  let depth = 0;
  let maxDepth = 0;
  for (const [token] of tex.matchAll(/\\.|[{}]/g)) {
    if (token === '{') depth += 1;
    if (token === '}') depth -= 1;
    maxDepth = Math.max(maxDepth, depth);
  }
  return maxDepth;
}

/** Returns why `tex` must not reach MathJax, or null if it may. */
export function findTexViolation(tex: string): string | null {
  const length = Array.from(tex.replace(/^\\displaystyle /, '').trim()).length;
  if (length > MAX_FORMULA_LENGTH) {
    return `A formula may have ${MAX_FORMULA_LENGTH} characters, received ${length}`;
  }
  const braceDepth = getBraceDepth(tex);
  if (braceDepth > MAX_BRACE_DEPTH) {
    return `Braces may be nested ${MAX_BRACE_DEPTH} deep, received ${braceDepth}`;
  }
  if (LARGE_COLUMN_REPEAT_PATTERN.test(tex)) return 'The array has too many columns';
  const command = FORBIDDEN_COMMAND_PATTERN.exec(tex)?.[0];
  return command ? `${command} is not allowed` : null;
}

/** Rewrites the constructs that MathJax would refuse, or draw wrongly on a phone. */
export function prepareTex(tex: string): string {
  return (
    tex
      // An unescaped % starts a TeX comment, which drops the rest of the line.
      .replace(/\\.|%/g, (token) => (token === '%' ? '\\%' : token))
      .replace(/\\(begin|end)\{([a-z]+)\*?\}/g, convertPageEnvironment)
      // An equation copied out of an align environment keeps its `&=`.
      .replace(/^(?![^]*\\begin)[^]*(?<!\\)&\s*=[^]*$/, '\\begin{aligned}$&\\end{aligned}')
      .replaceAll('\\tag*', '\\qquad\\text')
      // Math mode makes a token of each character; shaping needs the words in one token.
      .replace(
        /\\(?:text[a-z]*|mbox)\s*\{[^{}]*\}|(\p{sc=Devanagari}[\p{sc=Devanagari}\p{Join_Control} ]*)/gu,
        (match, devanagari?: string) => (devanagari ? `\\text{${devanagari}}` : match),
      )
  );
}
