import type { ReactElement } from 'react';

import { ParagraphView } from './ParagraphView';
import type { RichCellBlock } from './richDocument';
import type { TextAppearance } from './textAppearance';
import { ZoomableImage } from './ZoomableImage';

type Props = { block: RichCellBlock; appearance: TextAppearance };

/** A block that may stand by itself or in a table cell. */
export function CellBlockView({ block, appearance }: Props): ReactElement {
  if (block.type === 'paragraph')
    return <ParagraphView paragraph={block} appearance={appearance} />;
  const { url, width, height, description } = block;
  return <ZoomableImage url={url} width={width} height={height} description={description} />;
}
