export interface SourceCell {
  text: string;
  columnSpan: number;
}

export interface SourceTable {
  /** The table as typed. */
  source: string;
  hasHeader: boolean;
  rows: SourceCell[][];
}

const BRACED_ARGUMENT = String.raw`\{(?:[^{}]|\{[^{}]*\})*\}`;
const TABULAR_PATTERN = new RegExp(
  String.raw`(\\begin\{tabular\}(?:\[[tbc]\])?\s*${BRACED_ARGUMENT}(?:(?!\\begin\{tabular\})[^])*?\\end\{tabular\})`,
);
const TABULAR_OPENING_PATTERN = new RegExp(String.raw`^\\begin\{tabular\}[^{]*${BRACED_ARGUMENT}`);
const TABULAR_RULE_PATTERN = /\\(?:hline|toprule|midrule|bottomrule|cline\s*\{[^{}]*\})/g;
const MULTICOLUMN_PATTERN = new RegExp(
  String.raw`^\\multicolumn\s*\{\s*([1-9]\d*)\s*\}\s*${BRACED_ARGUMENT}\s*\{([^]*)\}$`,
);
const MULTIROW_PATTERN = /^\\multirow\s*(?:\[[tbc]\])?\{[^{}]*\}\s*(?:\{[^{}]*\}|\*)\s*\{([^]*)\}$/;

function parseTabularCell(source: string): SourceCell {
  const text = source.replace(/\s+/g, ' ').trim();
  const [, columnSpan = '1', content = text] = MULTICOLUMN_PATTERN.exec(text) ?? [];
  // The rows that a \multirow covers have an empty cell, so its content stays in the first row.
  const cellText = content.replace(MULTIROW_PATTERN, '$1').replace(/^\{([^{}]*)\}$/, '$1');
  return { text: cellText, columnSpan: Number(columnSpan) };
}

function parseTabular(source: string): SourceTable {
  const rows = source
    .replace(TABULAR_OPENING_PATTERN, '')
    .replace('\\end{tabular}', '')
    .replace(TABULAR_RULE_PATTERN, '')
    .split(/\\\\(?:\[[\d.]+[a-z]{2}\])?/)
    .filter((row) => row.trim() !== '')
    .map((row) => row.split(/(?<!\\)&/).map(parseTabularCell));
  return { source, hasHeader: false, rows };
}

function parsePipeRow(line: string): SourceCell[] {
  return line
    .trim()
    .replace(/^\||(?<!\\)\|$/g, '')
    .split(/(?<!\\)\|/)
    .map((text) => ({ text: text.trim(), columnSpan: 1 }));
}

function isDelimiterRow(line = ''): boolean {
  return line.includes('|') && parsePipeRow(line).every(({ text }) => /^:?-+:?$/.test(text));
}

/** A pipe table needs its delimiter row, so that a line such as `|x| = 2` stays text. */
function splitPipeTables(text: string): (string | SourceTable)[] {
  const lines = text.split('\n');
  const parts: (string | SourceTable)[] = [];
  let textStart = 0;
  for (let index = 0; index < lines.length; index += 1) {
    if (!lines[index]?.includes('|') || !isDelimiterRow(lines[index + 1])) continue;
    let end = index + 2;
    while (lines[end]?.includes('|')) end += 1;
    const tableLines = lines.slice(index, end);
    const rows = tableLines.filter((_, rowIndex) => rowIndex !== 1).map(parsePipeRow);
    parts.push(lines.slice(textStart, index).join('\n'));
    parts.push({ source: tableLines.join('\n'), hasHeader: true, rows });
    textStart = end;
    index = end - 1;
  }
  return [...parts, lines.slice(textStart).join('\n')];
}

/** Splits `text` into its tables (pipe tables and `tabular`) and the text between them. */
export function splitTables(text: string): (string | SourceTable)[] {
  return text
    .split(TABULAR_PATTERN)
    .flatMap((part, index) => (index % 2 === 1 ? [parseTabular(part)] : splitPipeTables(part)));
}
