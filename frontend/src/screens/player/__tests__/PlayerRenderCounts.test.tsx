import * as paletteShapeModule from '@/components/attempt/PaletteShape';
import { RichText } from '@/components/rich-text/RichText';
import * as textModule from '@/components/ui/Text';
import { fakeDevice, setUpFakeDevice } from '@test/fakeDevice';
import { buildPaper } from '@test/fixtures/papers';
import { openPlayer, pressButton, pressOption } from '@test/playerDriver';

// Without its `memo`, so that the counts do not depend on it. Jest runs no React Compiler either.
jest.mock('@/components/rich-text/RichText', () => ({ RichText: jest.fn(() => null) }));

const renderRichText = jest.mocked(RichText);
const renderText = jest.spyOn(textModule, 'Text');
const renderShape = jest.spyOn(paletteShapeModule, 'PaletteShape');
const LEGEND_SHAPE_SIZE = 26;

setUpFakeDevice();

describe('in a 180-question paper with all its palette cells on screen', () => {
  beforeEach(async () => {
    await openPlayer(buildPaper([{ questionCount: 180 }], { durationMin: 180 }));
    await pressButton('Question palette');
    expect(renderShape.mock.calls.length).toBeGreaterThanOrEqual(180);
    [renderRichText, renderText, renderShape].forEach((render) => render.mockClear());
  });

  it('a timer tick renders only the timer', async () => {
    await fakeDevice.advanceTime(1000);

    expect(renderText.mock.calls.map(([props]) => props.children)).toEqual([
      expect.stringMatching(/^2:59:\d\d$/),
    ]);
    expect(renderRichText).not.toHaveBeenCalled();
  });

  it('an answer renders no text of the question or its options', async () => {
    await pressOption('B');

    expect(renderRichText).not.toHaveBeenCalled();
  });

  it("an answer renders only its own question's palette cell", async () => {
    await pressOption('B');

    const cells = renderShape.mock.calls.filter(([props]) => props.size !== LEGEND_SHAPE_SIZE);
    expect(cells.map(([props]) => props.value)).toEqual([1]);
  });
});
