import { parseListParam } from '../listParam';

it('splits a comma-separated parameter', () => {
  expect(parseListParam('a,b')).toEqual(['a', 'b']);
});

it('concatenates the values of a repeated parameter', () => {
  expect(parseListParam(['a,b', 'c'])).toEqual(['a', 'b', 'c']);
});
