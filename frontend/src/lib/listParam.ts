/** The router gives an array for a parameter that a link repeats. */
export type ListParam = string | string[];

/** Splits a comma-separated route parameter. */
export function parseListParam(param: ListParam | undefined): string[] | undefined {
  return param === undefined ? undefined : [param].flat().flatMap((part) => part.split(','));
}
