import { getGreeting } from '../greeting';

it.each([
  [3, 'Good evening'],
  [4, 'Good morning'],
  [12, 'Good afternoon'],
  [17, 'Good evening'],
])('greets hour %i with "%s"', (hour, expectedGreeting) => {
  expect(getGreeting(hour)).toBe(expectedGreeting);
});
