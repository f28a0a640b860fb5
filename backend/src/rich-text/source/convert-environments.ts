const LAYOUT_ENVIRONMENT_PATTERN = /\\(?:begin|end)\{(?:center|flushleft)\}/g;
const LIST_COMMAND_PATTERN =
  /\\(?<boundary>begin|end)\{(?<list>itemize|enumerate)\}(?!\[)|\\item(?![a-zA-Z])\s*(?:\[(?<label>[^\]]*)\]\s*)?/g;

interface OpenList {
  isNumbered: boolean;
  itemCount: number;
}

/** Follows LaTeX, which numbers 1, 2 at the top level and (a), (b) in a nested enumeration. */
function getNextItemLabel(openLists: OpenList[]): string {
  const list = openLists.at(-1);
  if (!list?.isNumbered) return '•';
  list.itemCount += 1;
  const isNested = openLists.filter(({ isNumbered }) => isNumbered).length > 1;
  return isNested ? `(${(list.itemCount + 9).toString(36)})` : `${list.itemCount}.`;
}

/** Rewrites LaTeX's `center`, `flushleft`, `itemize` and `enumerate` as paragraphs. */
export function convertEnvironments(source: string): string {
  const text = source.replace(LAYOUT_ENVIRONMENT_PATTERN, '\n\n');
  const openLists: OpenList[] = [];
  return text.replace(
    LIST_COMMAND_PATTERN,
    (_command, boundary?: string, list?: string, label?: string): string => {
      if (boundary === 'begin') openLists.push({ isNumbered: list === 'enumerate', itemCount: 0 });
      if (boundary === 'end') openLists.pop();
      return boundary ? '\n\n' : `\n\n${label ?? getNextItemLabel(openLists)} `;
    },
  );
}
