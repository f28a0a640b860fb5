import type { AbstractMmlTokenNode, MmlNode } from '@mathjax/src/js/core/MmlTree/MmlNode.js';

import { toOperand, toScriptText } from '../script-text.js';

// TeX's classes of operators (sin, ∫) and of relations (=, →).
const OPERATOR_CLASS = 1;
const RELATION_CLASS = 3;
const INVISIBLE_OPERATOR_PATTERN = /[\u2061-\u2064]/g;

const COMBINING_ACCENTS = new Map([
  ['→', '\u20D7'],
  ['\u20D7', '\u20D7'],
  ['^', '\u0302'],
  ['ˆ', '\u0302'],
  ['¯', '\u0304'],
  ['―', '\u0304'],
  ['˙', '\u0307'],
  ['¨', '\u0308'],
  ['~', '\u0303'],
]);

/** The mhchem font draws its bonds and arrows from the Private Use Area. */
const MHCHEM_SYMBOLS: [RegExp, string][] = [
  [/[\uE408-\uE40A]/g, '⇌'],
  [/[\uE410-\uE413]/g, '-'],
  [/[\uE428\uE42C]/g, '←'],
  [/[\uE429\uE42D]/g, '→'],
  [/[\uE42A\uE42E]/g, '↔'],
  [/\uE42B/g, '⇄'],
];

export function getTokenText(node: MmlNode): string {
  return (node as AbstractMmlTokenNode).getText();
}

function getOperatorLabel(node: MmlNode): string {
  const text = getTokenText(node);
  if (text === '\u2061') return ' ';
  if (text === ',') return ', ';
  return node.texClass === RELATION_CLASS ? ` ${text} ` : text;
}

function getSuperscriptLabel(script: string): string {
  const text = script.trim();
  if (text === '∘') return '°';
  return /^[′″‴]+$/.test(text) ? text : toScriptText(text, 'sup');
}

function getOverscriptLabel(base: string, script: string): string {
  const accent = COMBINING_ACCENTS.get(script.trim());
  return accent ? base + accent : base + getSuperscriptLabel(script);
}

/** Keeps ½ x from reading as 1/2x, and a cos x as acos x. */
function separateOperand(siblings: MmlNode[], label: string, index: number): string {
  const next = siblings[index + 1];
  if (!next) return label;
  if (siblings[index]?.isKind('mfrac') && !next.isKind('mo')) return `(${label})`;
  return next.texClass === OPERATOR_CLASS && /[\p{L}\p{N}]$/u.test(label) ? `${label} ` : label;
}

function getNodeLabel(node: MmlNode | null): string {
  if (!node || node.isKind('mphantom')) return '';
  if (node.isKind('mspace')) return ' ';
  if (node.isKind('mo')) return getOperatorLabel(node);
  if (node.isToken) return getTokenText(node);

  const labels = node.childNodes.map(getNodeLabel);
  const [first = '', second = '', third = ''] = labels;
  switch (node.kind) {
    case 'mfrac':
      return node.attributes.get('linethickness') === '0'
        ? `${first}; ${second}`
        : `${toOperand(first)}/${toOperand(second)}`;
    case 'msqrt':
      return `√${toOperand(first)}`;
    case 'mroot':
      return `${toScriptText(second, 'sup')}√${toOperand(first)}`;
    case 'msup':
      return first + getSuperscriptLabel(second);
    case 'mover':
      return getOverscriptLabel(first, second);
    case 'msub':
    case 'munder':
      return first + toScriptText(second, 'sub');
    case 'msubsup':
    case 'munderover':
      return first + toScriptText(second, 'sub') + getSuperscriptLabel(third);
    case 'mtable':
      return labels.join('; ');
    case 'mtr':
      return labels.join(' ');
    default:
      return labels.map((label, index) => separateOperand(node.childNodes, label, index)).join('');
  }
}

/** Writes a formula as one line of Unicode text, for screen readers, excerpts and search. */
export function getFormulaLabel(root: MmlNode): string {
  return MHCHEM_SYMBOLS.reduce(
    (label, [pattern, symbol]) => label.replace(pattern, symbol),
    getNodeLabel(root),
  )
    .replace(INVISIBLE_OPERATOR_PATTERN, '')
    .replace(/\s+/g, ' ')
    .trim();
}
