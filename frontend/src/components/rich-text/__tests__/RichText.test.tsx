import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { Dimensions, StyleSheet } from 'react-native';
import { Path } from 'react-native-svg';

import { FAKE_API_URL } from '@test/fakeApi';
import {
  buildFormula,
  buildParagraph,
  buildSegment,
  buildTable,
  buildText,
} from '@test/fixtures/richBlocks';
import { renderWithProviders } from '@test/renderWithProviders';

import { ImageSourceContext } from '../ImageSourceContext';
import { getSpokenText, listImageUrls, type RichDocument } from '../richDocument';
import { RichText } from '../RichText';

const glyphs = { x: 'm0 0l9 0 0 9z' };
const image = {
  type: 'image',
  url: '/uploads/1',
  width: 400,
  height: 200,
  description: 'Circuit',
} as const;
const initialWindow = Dimensions.get('window');

function renderBlocks(...blocks: RichDocument['blocks']): void {
  renderWithProviders(<RichText document={{ blocks }} glyphs={glyphs} color="#123456" />);
}

function setFontScale(fontScale: number): void {
  act(() => Dimensions.set({ window: { ...initialWindow, fontScale } }));
}

function getSegmentWidth(): number {
  return Number(StyleSheet.flatten(screen.getByTestId('formula-segment').props.style).width);
}

function createLayoutEvent(width: number): object {
  return { nativeEvent: { layout: { width } } };
}

beforeEach(() => setFontScale(1));

describe('paragraphs', () => {
  it('shows text without formulas as one text', () => {
    renderBlocks(
      buildParagraph(
        buildText('Which is '),
        buildText('not', { isBold: true }),
        buildText(' true?'),
      ),
    );

    expect(screen.getByText('Which is not true?')).toBeOnTheScreen();
  });

  it('gives a paragraph with formulas one label', () => {
    renderBlocks(buildParagraph(buildText('Find '), buildFormula('x²'), buildText(' now.')));

    expect(screen.getByLabelText('Find x² now.')).toHaveProp('accessible', true);
  });

  it('draws a segment as one path in the colour of the text', () => {
    renderBlocks(buildParagraph(buildFormula('xx', [buildSegment({ placements: '0 0 x,9 0 x' })])));

    expect(screen.UNSAFE_getAllByType(Path).map(({ props }) => props.fill)).toEqual(['#123456']);
  });

  it('shows Devanagari in a formula as native text', () => {
    const nativeTexts = [{ text: 'वेग', centerX: 200, baselineY: 0, size: 225 }];
    renderBlocks(buildParagraph(buildFormula('वेग', [buildSegment({ nativeTexts })])));

    expect(screen.getByText('वेग')).toBeOnTheScreen();
  });

  it('scales a formula with the font scale of the device', () => {
    renderBlocks(buildParagraph(buildFormula('x')));
    const normalWidth = getSegmentWidth();

    setFontScale(2);

    expect(getSegmentWidth()).toBeCloseTo(2 * normalWidth);
  });
});

describe('a formula wider than its line', () => {
  function renderInLine(lineShare: number): number {
    renderBlocks(buildParagraph(buildFormula('wide', [buildSegment({ width: 5000 })])));
    const lineWidth = getSegmentWidth() * lineShare;
    fireEvent(screen.getByLabelText('wide'), 'layout', createLayoutEvent(lineWidth));
    return lineWidth;
  }

  it('shrinks when it nearly fits', () => {
    const lineWidth = renderInLine(0.9);

    expect(getSegmentWidth()).toBeCloseTo(lineWidth);
  });

  it('scrolls with a visible cue when it is much wider', () => {
    const lineWidth = renderInLine(0.5);

    fireEvent(screen.getByTestId('horizontal-scroller'), 'layout', createLayoutEvent(lineWidth));
    fireEvent(screen.getByTestId('horizontal-scroller'), 'contentSizeChange', 2 * lineWidth, 30);

    expect(screen.getByText('Swipe')).toBeOnTheScreen();
  });
});

describe('tables', () => {
  const table = buildTable([[buildText('List I')], [buildText('Force')]]);

  it('sets the header in bold', () => {
    renderBlocks(table);

    expect(screen.getByText('List I')).toHaveStyle({ fontWeight: '700' });
    expect(screen.getByText('Force')).toHaveStyle({ fontWeight: '400' });
  });

  it('shows no scroll cue when the table fits', () => {
    renderBlocks(table);

    fireEvent(screen.getByTestId('horizontal-scroller'), 'layout', createLayoutEvent(300));
    fireEvent(screen.getByTestId('horizontal-scroller'), 'contentSizeChange', 300, 60);

    expect(screen.queryByText('Swipe')).not.toBeOnTheScreen();
  });
});

describe('images', () => {
  it('loads an image from the server', () => {
    renderBlocks(image);

    expect(screen.getByTestId('figure-image').props.source).toMatchObject([
      { uri: `${FAKE_API_URL}/uploads/1` },
    ]);
  });

  it('prefers a downloaded file', () => {
    renderWithProviders(
      <ImageSourceContext value={() => 'file:///figure.webp'}>
        <RichText document={{ blocks: [image] }} glyphs={{}} />
      </ImageSourceContext>,
    );

    expect(screen.getByTestId('figure-image').props.source).toMatchObject([
      { uri: 'file:///figure.webp' },
    ]);
  });

  it('loads a failed image again on Retry', async () => {
    renderBlocks(image);
    fireEvent(screen.getByTestId('figure-image'), 'error', { nativeEvent: { error: 'offline' } });

    await userEvent.press(screen.getByText('Retry'));

    expect(screen.getByRole('button', { name: 'Circuit. Zoom in', busy: true })).toBeOnTheScreen();
  });

  it('opens a viewer on a tap', async () => {
    renderBlocks(image);

    await userEvent.press(screen.getByRole('button', { name: 'Circuit. Zoom in' }));

    expect(screen.getByRole('button', { name: 'Zoom out' })).toBeOnTheScreen();
  });

  it('lists the images inside a table', () => {
    const table = { ...buildTable([]), rows: [[{ blocks: [image] }]] };

    expect(listImageUrls({ blocks: [table] })).toEqual(['/uploads/1']);
  });

  it('speaks an image by its description', () => {
    expect(getSpokenText({ blocks: [buildParagraph(buildText('See')), image] })).toBe(
      'See Circuit',
    );
  });
});
