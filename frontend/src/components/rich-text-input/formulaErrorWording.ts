/** The commonest MathJax and parser errors, each with the wording that says how to fix it. */
const WORDING_RULES: [pattern: RegExp, replacement: string][] = [
  [
    /^Invalid formula (.+): Undefined control sequence (\S+)$/s,
    '$2 is not a known command. Check its spelling in $1.',
  ],
  [
    /^Invalid formula (.+): (?:Missing close brace|Extra open brace).*$/s,
    'Add the missing } in $1.',
  ],
  [/^Invalid formula (.+): Extra close brace.*$/s, 'Remove the extra } in $1.'],
  [/^Invalid formula (.+): Missing argument for (\S+)$/s, '$2 needs another { } part in $1.'],
  [
    /^Invalid formula (.+): Missing superscript or subscript argument$/s,
    'Add something after the ^ or _ in $1.',
  ],
  [/^Unmatched (\S+) in (".*")(.*)$/s, 'Close the formula that starts with $1 in $2$3.'],
  [/^(".+") is not supported outside a formula$/s, 'Put $1 between $$ signs.'],
];

/** Rewords a typesetting error for an editor. Any other message already quotes its formula. */
export function getFormulaErrorMessage(serverMessage: string): string {
  const rule = WORDING_RULES.find(([pattern]) => pattern.test(serverMessage));
  return rule ? serverMessage.replace(...rule) : serverMessage;
}
