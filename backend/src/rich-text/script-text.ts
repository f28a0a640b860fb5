const BASE_CHARACTERS = '0123456789+-−=()n';
const SCRIPTS = {
  sub: { characters: '₀₁₂₃₄₅₆₇₈₉₊₋₋₌₍₎ₙ', operator: '_' },
  sup: { characters: '⁰¹²³⁴⁵⁶⁷⁸⁹⁺⁻⁻⁼⁽⁾ⁿ', operator: '^' },
};

/** Parenthesizes `text` unless it is a single number, word or symbol. */
export function toOperand(text: string): string {
  const operand = text.trim();
  return /^(?:[\p{L}\p{M}\p{N}.√]+|.|\([^()]*\))$/u.test(operand) ? operand : `(${operand})`;
}

/** Writes a subscript or superscript with Unicode script characters where they all exist. */
export function toScriptText(text: string, script: 'sub' | 'sup'): string {
  const { characters, operator } = SCRIPTS[script];
  const converted = Array.from(
    text.replaceAll(' ', ''),
    (character) => characters[BASE_CHARACTERS.indexOf(character)],
  );
  return converted.includes(undefined) ? `${operator}${toOperand(text)}` : converted.join('');
}
