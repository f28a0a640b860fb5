import type { RichInline, RichTextInline } from '../rich-text.schemas.js';
import { INLINE_PLACEHOLDER_START, PLACEHOLDER_END } from './extract-formulas.js';

type TextStyle = Omit<RichTextInline, 'type' | 'text'>;

export interface InlineContext {
  /** The inlines of each extracted formula, by placeholder index. */
  formulaInlines: readonly RichInline[][];
  /** Receives the errors found while parsing. */
  errors: string[];
}

const STYLES: Record<string, TextStyle> = {
  '**': { isBold: true },
  b: { isBold: true },
  textbf: { isBold: true },
  '*': { isItalic: true },
  i: { isItalic: true },
  textit: { isItalic: true },
  emph: { isItalic: true },
  sub: { script: 'sub' },
  textsubscript: { script: 'sub' },
  sup: { script: 'sup' },
  textsuperscript: { script: 'sup' },
  text: {},
  textrm: {},
};

const COMMAND_TEXTS = new Map([
  ['newline', '\n'],
  ['quad', '\u2003'],
  ['qquad', '\u2003\u2003'],
  ['ldots', '…'],
  ['dots', '…'],
  ['textbackslash', '\\'],
  ['textdegree', '°'],
  ['rupee', '₹'],
  ['noindent', ''],
]);

const MARKUP_PATTERN = new RegExp(
  [
    String.raw`${INLINE_PLACEHOLDER_START}(?<formulaIndex>\d+)${PLACEHOLDER_END}`,
    // A word boundary outside the asterisks keeps 2*3*4 and π*2p literal.
    String.raw`(?<=^|[\s(["'“‘])(?<stars>\*\*|\*(?!\*))(?<starred>\S(?:.{0,1000}?\S)??)\k<stars>(?=$|[\s.,;:!?)\]"'”’<])`,
    String.raw`<(?<tag>b|i|sub|sup)>(?<tagged>[^]*?)</\k<tag>>`,
    String.raw`\\(?<styleCommand>text(?:bf|it|rm|subscript|superscript)?|emph)\{(?<argument>(?:[^{}]|\{[^{}]*\})*)\}`,
    String.raw`(?<lineBreak><br ?/?>|\\\\)\n?`,
    String.raw`\\(?<escaped>[$%&_#{}*|])`,
    String.raw`\\(?<command>[a-zA-Z]{2,})(?:\{[^{}\s${PLACEHOLDER_END}]*\})?`,
  ].join('|'),
  'g',
);

function parseCommand(source: string, command: string, context: InlineContext): string {
  const text = COMMAND_TEXTS.get(command);
  if (text !== undefined) return text + source.slice(command.length + 1).replace(/[{}]/g, '');
  context.errors.push(`"${source}" is not supported outside a formula`);
  return source;
}

function parseMarkup(
  match: RegExpExecArray,
  style: TextStyle,
  context: InlineContext,
): RichInline[] {
  const groups = match.groups ?? {};
  if (groups.formulaIndex) return context.formulaInlines[Number(groups.formulaIndex)] ?? [];

  const styleName = groups.stars ?? groups.tag ?? groups.styleCommand;
  if (styleName) {
    const content = groups.starred ?? groups.tagged ?? groups.argument ?? '';
    return parseInlines(content, context, { ...style, ...STYLES[styleName] });
  }
  const text = groups.command
    ? parseCommand(match[0], groups.command, context)
    : (groups.escaped ?? '\n');
  return [{ type: 'text', text, ...style }];
}

function hasSameStyle(left: TextStyle, right: TextStyle): boolean {
  return (
    left.isBold === right.isBold && left.isItalic === right.isItalic && left.script === right.script
  );
}

function mergeAdjacentTexts(inlines: RichInline[]): RichInline[] {
  const merged: RichInline[] = [];
  for (const inline of inlines) {
    const previous = merged.at(-1);
    if (inline.type === 'text' && previous?.type === 'text' && hasSameStyle(previous, inline)) {
      merged[merged.length - 1] = { ...previous, text: previous.text + inline.text };
    } else if (inline.type !== 'text' || inline.text !== '') {
      merged.push(inline);
    }
  }
  return merged;
}

/** Parses the text of one paragraph. Whatever is not listed markup stays literal. */
export function parseInlines(
  text: string,
  context: InlineContext,
  style: TextStyle = {},
): RichInline[] {
  const inlines: RichInline[] = [];
  let parsedLength = 0;
  for (const match of text.matchAll(MARKUP_PATTERN)) {
    inlines.push({ type: 'text', text: text.slice(parsedLength, match.index), ...style });
    inlines.push(...parseMarkup(match, style, context));
    parsedLength = match.index + match[0].length;
  }
  inlines.push({ type: 'text', text: text.slice(parsedLength), ...style });
  return mergeAdjacentTexts(inlines);
}
