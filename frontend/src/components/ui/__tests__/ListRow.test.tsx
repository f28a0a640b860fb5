import { act, render, screen } from '@testing-library/react-native';
import Trophy from 'lucide-react-native/icons/trophy';
import { Dimensions } from 'react-native';

import { IconDisc } from '../IconDisc';
import { ListRow } from '../ListRow';

const initialWindow = Dimensions.get('window');

function renderRow(fontScale: number): void {
  Dimensions.set({ window: { ...initialWindow, width: 320, fontScale } });
  render(<ListRow icon={Trophy} title="Leaderboard" value="5th among friends" />);
}

describe('ListRow on a narrow phone', () => {
  afterEach(() => act(() => Dimensions.set({ window: initialWindow })));

  it('shows its icon at the default font scale', () => {
    renderRow(1);
    expect(screen.UNSAFE_queryByType(IconDisc)).not.toBeNull();
  });

  it('omits its icon at a font scale of 2', () => {
    renderRow(2);
    expect(screen.UNSAFE_queryByType(IconDisc)).toBeNull();
  });

  it('keeps its value at a font scale of 2', () => {
    renderRow(2);
    expect(screen.getByText('5th among friends')).toBeOnTheScreen();
  });
});
