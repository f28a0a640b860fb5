import type { Snippet } from './snippets';

export interface TextSelection {
  start: number;
  end: number;
}

export interface SourceEdit {
  source: string;
  cursorIndex: number;
}

/** An escaped character, or a closed `$$…$$`, `$…$`, `\(…\)` or `\[…\]`. */
const CLOSED_MARKUP_PATTERN = /\\[^([]|\$\$.*?\$\$|\$(?:\\.|[^$\\])+\$|\\\(.*?\\\)|\\\[.*?\\\]/gs;
const FORMULA_OPENING_PATTERN = /\$|\\[([]/;
const MARKUP_PATTERN = /[$\\*|<]|!\[/;

function endsInsideFormula(prefix: string): boolean {
  return FORMULA_OPENING_PATTERN.test(prefix.replace(CLOSED_MARKUP_PATTERN, ''));
}

function joinAtCursor(head: string, tail: string): SourceEdit {
  return { source: head + tail, cursorIndex: head.length };
}

/** Returns whether `source` can render as something other than its own characters. */
export function hasMarkup(source: string): boolean {
  return MARKUP_PATTERN.test(source);
}

/** Inserts `snippet` at `selection`, between dollar signs unless that is inside a formula. */
export function insertSnippet(
  source: string,
  { start, end }: TextSelection,
  { before, after }: Pick<Snippet, 'before' | 'after'>,
): SourceEdit {
  const prefix = source.slice(0, start);
  const suffix = source.slice(end);
  const delimiter = endsInsideFormula(prefix) ? '' : '$';
  if (after === undefined) {
    // Inside a formula, the space keeps the next letter out of the command's name.
    return joinAtCursor(prefix + delimiter + before + (delimiter || ' '), suffix);
  }
  const selectedText = source.slice(start, end);
  return joinAtCursor(prefix + delimiter + before + selectedText, after + delimiter + suffix);
}

export function toImageMarkup(url: string): string {
  return `![](${url})`;
}

/** Inserts the image after the selection, which is kept because an upload ends at any time. */
export function insertImage(source: string, { end }: TextSelection, url: string): SourceEdit {
  const prefix = source.slice(0, end);
  if (endsInsideFormula(prefix)) return joinAtCursor(`${source} ${toImageMarkup(url)} `, '');
  return joinAtCursor(
    `${prefix}${/\S$/.test(prefix) ? ' ' : ''}${toImageMarkup(url)} `,
    source.slice(end),
  );
}
