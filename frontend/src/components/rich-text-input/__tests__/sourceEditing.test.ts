import { getFormulaErrorMessage } from '../formulaErrorWording';
import { insertImage, insertSnippet, type SourceEdit, type TextSelection } from '../sourceEditing';

const SQUARE_ROOT = { before: '\\sqrt{', after: '}' };
const PI = { before: '\\pi' };

/** Runs `edit` on a source in which ‸ marks the cursor, or both ends of the selection. */
function applyEdit(
  markedSource: string,
  edit: (source: string, selection: TextSelection) => SourceEdit,
): string {
  const start = markedSource.indexOf('‸');
  const end = Math.max(start, markedSource.lastIndexOf('‸') - 1);
  const { source, cursorIndex } = edit(markedSource.replaceAll('‸', ''), { start, end });
  return `${source.slice(0, cursorIndex)}‸${source.slice(cursorIndex)}`;
}

describe('insertSnippet', () => {
  it.each([
    ['opens a formula in plain text', 'Find ‸.', SQUARE_ROOT, 'Find $\\sqrt{‸}$.'],
    ['adds no dollar signs inside a formula', '$1+‸$', SQUARE_ROOT, '$1+\\sqrt{‸}$'],
    ['recognises a display formula', '$$1+‸$$', SQUARE_ROOT, '$$1+\\sqrt{‸}$$'],
    ['recognises a bracketed formula', '\\(1+‸\\)', SQUARE_ROOT, '\\(1+\\sqrt{‸}\\)'],
    ['opens a formula after a closed one', '$a$ or ‸', PI, '$a$ or $\\pi$‸'],
    ['does not take an escaped dollar sign for a formula', '\\$5 ‸', PI, '\\$5 $\\pi$‸'],
    ['wraps the selected text', '$‸x+1‸$', SQUARE_ROOT, '$\\sqrt{x+1‸}$'],
    ['separates a command from the next letter', '$‸r$', PI, '$\\pi ‸r$'],
  ])('%s', (_, source, snippet, expected) => {
    expect(applyEdit(source, (text, selection) => insertSnippet(text, selection, snippet))).toBe(
      expected,
    );
  });
});

describe('insertImage', () => {
  it.each([
    ['keeps the selected text', 'See ‸this‸', 'See this ![](/uploads/1) ‸'],
    ['never splits a formula', '$a+‸b$', '$a+b$ ![](/uploads/1) ‸'],
  ])('%s', (_, source, expected) => {
    expect(applyEdit(source, (text, selection) => insertImage(text, selection, '/uploads/1'))).toBe(
      expected,
    );
  });
});

describe('getFormulaErrorMessage', () => {
  it.each([
    ['Invalid formula "$x^{2$": Missing close brace', 'Add the missing } in "$x^{2$".'],
    ['"\\frac" is not supported outside a formula', 'Put "\\frac" between $ signs.'],
    ['Invalid formula "$a&b$": Misplaced &', 'Invalid formula "$a&b$": Misplaced &'],
  ])('words %s for an editor', (serverMessage, expected) => {
    expect(getFormulaErrorMessage(serverMessage)).toBe(expected);
  });
});
