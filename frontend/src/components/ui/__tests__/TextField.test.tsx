import { fireEvent, render, screen } from '@testing-library/react-native';

import { TextField } from '../TextField';

describe('TextField', () => {
  it('announces its error in place of its hint', () => {
    render(<TextField label="Name" hint="Others see this" error="Enter your name" />);
    expect(screen.getByRole('alert')).toHaveTextContent('Enter your name');
    expect(screen.queryByText('Others see this')).toBeNull();
  });

  it('hides a password until the user reveals it', () => {
    render(<TextField label="Password" isPassword />);
    expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', true);
    fireEvent.press(screen.getByRole('button', { name: 'Show password' }));
    expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
  });

  it('counts code points after trimming', () => {
    render(<TextField label="Doubt" value=" 𝜋r² " maxCharacterCount={2000} />);
    expect(screen.getByText('3 / 2,000')).toBeOnTheScreen();
  });
});
