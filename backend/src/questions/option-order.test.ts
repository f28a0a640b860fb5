import { describe, expect, it } from 'vitest';

import { mayReorderOptions } from './option-order.js';

const OPTIONS = ['10 m', '20 m', 'It increases', 'It decreases'];

describe('mayReorderOptions', () => {
  it.each([
    ['a swap', ['20 m', '10 m', 'It increases', 'It decreases']],
    ['a copy of another option', ['20 m', '20 m', 'It increases', 'It decreases']],
    ['a swap with new units', ['20 metres', '10 metres', 'It increases', 'It decreases']],
    ['a swap in other words', ['10 m', '20 m', 'It falls', 'It rises']],
    ['a reworded rotation', ['20 m.', 'It increases.', 'It decreases.', '10 m.']],
  ])('detects %s', (_name, newOptions) => {
    expect(mayReorderOptions(OPTIONS, newOptions)).toBe(true);
  });

  it.each([
    ['unchanged options', OPTIONS],
    ['a rewrite of one option', ['10 m', '20 m', 'Goes up', 'It decreases']],
    ['a correction of every option', ['$10$ m', '20 metres', 'Increases', 'Speed decreases']],
  ])('accepts %s', (_name, newOptions) => {
    expect(mayReorderOptions(OPTIONS, newOptions)).toBe(false);
  });
});
