import { render, screen } from '@testing-library/react-native';

import { OptionRow } from '../OptionRow';

describe('OptionRow', () => {
  it.each([
    ['radio', false],
    ['checkbox', true],
  ])('is a checked %s when selected and isMultiple is %p', (role, isMultiple) => {
    render(
      <OptionRow
        index={1}
        state="selected"
        isMultiple={isMultiple}
        accessibilityText="2 m/s"
        onPress={jest.fn()}
      >
        {null}
      </OptionRow>,
    );
    expect(screen.getByRole(role, { name: 'Option B: 2 m/s' })).toBeChecked();
  });

  it('reads out its note when read-only', () => {
    render(
      <OptionRow index={0} state="wrong" note="Your answer" accessibilityText="1 m/s">
        {null}
      </OptionRow>,
    );
    expect(screen.getByLabelText('Option A: 1 m/s. Your answer')).toBeOnTheScreen();
  });
});
