import { collapseWhitespace } from '../rich-text/rich-document.js';

const NUMBER_WIDTH = 6;
const ROMAN_UNITS = ['', 'i', 'ii', 'iii', 'iv', 'v', 'vi', 'vii', 'viii', 'ix'];
const ROMAN_PART_PATTERN = /\((?=[ivx])(x{0,3})(ix|iv|v?i{0,3})\)/g;

/**
 * Maps a label to a key whose byte order is the natural order: 2 before 10, 1.2 before 1.10 and
 * 3(v) before 3(ix). Labels that differ only in case, spacing or leading zeros get equal keys.
 */
export function toSortKey(label: string): string {
  return (
    collapseWhitespace(label.normalize('NFC').toLowerCase())
      .replaceAll(' (', '(')
      // The prefix keeps (i) between (h) and (j) in a list of lettered parts.
      .replace(
        ROMAN_PART_PATTERN,
        (_part, tens: string, units: string) =>
          `(i${tens.length * 10 + ROMAN_UNITS.indexOf(units)})`,
      )
      .replace(/\d+/g, (digits) => digits.replace(/^0+/, '').padStart(NUMBER_WIDTH, '0'))
  );
}
