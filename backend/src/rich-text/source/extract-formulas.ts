import { truncateText } from '../rich-document.js';

const MAX_FORMULA_COUNT = 1000;
/** Each unclosed delimiter costs a search of the remaining text. */
const MAX_UNCLOSED_COUNT = 10;
const MAX_QUOTE_LENGTH = 120;
/** Bounds the search for a delimiter outside braces, which is quadratic on unbalanced input. */
const MAX_BALANCED_SEARCH_LENGTH = 4100;

// Placeholders use Unicode noncharacters, which normalizeSource removes from the input.
export const INLINE_PLACEHOLDER_START = '\uFDD0';
export const DISPLAY_PLACEHOLDER_START = '\uFDD1';
export const PLACEHOLDER_END = '\uFDD2';

const MATH_ENVIRONMENT =
  /(?:align|alignat|gather|equation|eqnarray|multline)\*?|aligned|gathered|split|array|cases|(?:small|[pbBvV])?matrix/;
/** Also matches `\\` and `\$`, so that the scan steps over them. */
const OPENING_PATTERN = new RegExp(
  String.raw`\\[\\$]|\$\$?|\\[([]|\\(?:ce|pu)\{|\\begin\{(?:${MATH_ENVIRONMENT.source})\}`,
  'g',
);
const CLOSING_DELIMITERS: Record<string, string> = { $: '$', $$: '$$', '\\(': '\\)', '\\[': '\\]' };

interface SourceFormula {
  /** The formula as typed, with its delimiters. */
  source: string;
  tex: string;
}

export interface ExtractedSource {
  /** The source with a placeholder for each formula, which holds its index in `formulas`. */
  text: string;
  formulas: SourceFormula[];
  errors: string[];
}

export function quoteSource(source: string): string {
  return `"${truncateText(source.replace(/\s+/g, ' ').trim(), MAX_QUOTE_LENGTH)}"`;
}

/** Removes what jsonb refuses (NUL, lone surrogates) and the placeholder characters. */
function normalizeSource(source: string): string {
  return source.replace(/\r\n?/g, '\n').replace(/(?![\n\t])[\p{Cc}\p{Cs}\uFDD0-\uFDD2]/gu, '');
}

/** Finds `closing` outside braces and outside nested occurrences of `opening`; -1 if absent. */
function findBalancedClosing(
  source: string,
  start: number,
  opening: string,
  closing: string,
): number {
  const end = Math.min(source.length, start + MAX_BALANCED_SEARCH_LENGTH);
  let braceDepth = 0;
  let nestingDepth = 0;
  for (let index = start; index < end; index += 1) {
    if (braceDepth <= 0 && source.startsWith(closing, index)) {
      if (nestingDepth === 0) return index;
      nestingDepth -= 1;
    } else if (
      braceDepth <= 0 &&
      source.startsWith(opening, index) &&
      opening.startsWith('\\begin')
    ) {
      nestingDepth += 1;
    }
    if (source[index] === '\\') index += 1;
    else if (source[index] === '{') braceDepth += 1;
    else if (source[index] === '}') braceDepth -= 1;
  }
  return -1;
}

function getClosingDelimiter(opening: string): string {
  if (opening.startsWith('\\begin')) return opening.replace('\\begin', '\\end');
  return CLOSING_DELIMITERS[opening] ?? '}';
}

/** Returns the index after the formula that `opening` starts at `start`; null if it is unclosed. */
function findFormulaEnd(source: string, start: number, opening: string): number | null {
  const closing = getClosingDelimiter(opening);
  const bodyStart = start + opening.length;
  const balancedIndex = findBalancedClosing(source, bodyStart, opening, closing);
  // With unbalanced braces the nearest delimiter ends the formula, and MathJax names the fault.
  const closingIndex = balancedIndex >= 0 ? balancedIndex : source.indexOf(closing, bodyStart);
  return closingIndex >= 0 ? closingIndex + closing.length : null;
}

function isDisplayFormula(opening: string, textBefore: string, textAfter: string): boolean {
  if (opening !== '$$') return opening === '\\[' || opening.startsWith('\\begin');
  const lineBefore = textBefore.slice(textBefore.lastIndexOf('\n') + 1);
  return lineBefore.trim() === '' && /^[.,]?[ \t]*(?:\n|$)/.test(textAfter);
}

function toFormula(source: string, opening: string, isDisplay: boolean): SourceFormula {
  const hasDelimiters = opening in CLOSING_DELIMITERS;
  const body = hasDelimiters ? source.slice(opening.length, -opening.length) : source;
  return { source, tex: isDisplay ? `\\displaystyle ${body}` : body };
}

/** Replaces each formula by a placeholder, so that no text rule applies to its characters. */
export function extractFormulas(rawSource: string): ExtractedSource {
  const source = normalizeSource(rawSource);
  const formulas: SourceFormula[] = [];
  const errors: string[] = [];
  let text = '';
  let copiedLength = 0;

  OPENING_PATTERN.lastIndex = 0;
  for (let match = OPENING_PATTERN.exec(source); match; match = OPENING_PATTERN.exec(source)) {
    const { 0: opening, index: start } = match;
    if (opening === '\\\\' || opening === '\\$') continue;
    if (errors.length === MAX_UNCLOSED_COUNT) break;
    if (formulas.length === MAX_FORMULA_COUNT) {
      errors.push(`The text has more than ${MAX_FORMULA_COUNT} formulas`);
      break;
    }
    const end = findFormulaEnd(source, start, opening);
    if (end === null) {
      errors.push(describeUnclosedFormula(source, start, opening));
      continue;
    }
    const isDisplay = isDisplayFormula(opening, source.slice(0, start), source.slice(end));
    const placeholderStart = isDisplay ? DISPLAY_PLACEHOLDER_START : INLINE_PLACEHOLDER_START;
    text += `${source.slice(copiedLength, start)}${placeholderStart}${formulas.length}${PLACEHOLDER_END}`;
    formulas.push(toFormula(source.slice(start, end), opening, isDisplay));
    copiedLength = end;
    OPENING_PATTERN.lastIndex = end;
  }
  return { text: text + source.slice(copiedLength), formulas, errors };
}

function describeUnclosedFormula(source: string, start: number, opening: string): string {
  const context = source.slice(Math.max(0, start - 30), start + 60).replace(/\p{Cs}/gu, '');
  const hint = opening === '$' ? ' (write \\$ for a dollar sign)' : '';
  return `Unmatched ${opening} in ${quoteSource(context)}${hint}`;
}
