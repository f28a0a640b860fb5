import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { SearchField } from '../SearchField';

describe('SearchField', () => {
  beforeEach(() => jest.useFakeTimers());

  it('searches once, with the trimmed text, after typing pauses', () => {
    const onSearch = jest.fn();
    render(<SearchField placeholder="Search" onSearch={onSearch} />);
    fireEvent.changeText(screen.getByPlaceholderText('Search'), 'op');
    fireEvent.changeText(screen.getByPlaceholderText('Search'), 'optics ');
    act(() => jest.runOnlyPendingTimers());
    expect(onSearch.mock.calls).toEqual([['optics']]);
  });

  it('reports a cleared field without waiting', () => {
    const onSearch = jest.fn();
    render(<SearchField placeholder="Search" initialText="optics" onSearch={onSearch} />);
    fireEvent.press(screen.getByRole('button', { name: 'Clear search' }));
    expect(onSearch.mock.calls).toEqual([['']]);
  });
});
