import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing, useTheme } from '@/theme';

import { CellBlockView } from './CellBlockView';
import { HorizontalScroller } from './HorizontalScroller';
import type { RichTable } from './richDocument';
import { CELL_PADDING, getColumnWidths, positionCells, sum } from './tableLayout';
import type { TextAppearance } from './textAppearance';

const TEXT_SCALE = 0.88;
const BORDER_WIDTH = 1;

type Props = { table: RichTable; appearance: TextAppearance };

export function TableView({ table, appearance }: Props): ReactElement {
  const { colors } = useTheme();
  const [availableWidth, setAvailableWidth] = useState(0);
  const fontSize = appearance.fontSize * TEXT_SCALE;
  const lineHeight = appearance.lineHeight * TEXT_SCALE;
  const columnWidths = getColumnWidths(table, fontSize, availableWidth - 2 * BORDER_WIDTH);
  const borderStyle = { borderColor: colors.divider };

  return (
    <View onLayout={(event) => setAvailableWidth(event.nativeEvent.layout.width)}>
      <HorizontalScroller>
        <View role="table" style={[styles.table, borderStyle]}>
          {table.rows.map((row, rowIndex) => {
            const isHeader = table.hasHeader && rowIndex === 0;
            const cellAppearance = { ...appearance, fontSize, lineHeight, isBold: isHeader };
            const rowStyle = [
              styles.row,
              borderStyle,
              rowIndex > 0 && styles.laterRow,
              isHeader && { backgroundColor: colors.card },
            ];
            return (
              <View key={rowIndex} role="row" style={rowStyle}>
                {positionCells(row).map(({ cell, columnIndex, columnSpan }) => (
                  <View
                    key={columnIndex}
                    role={isHeader ? 'columnheader' : 'cell'}
                    style={[
                      styles.cell,
                      borderStyle,
                      columnIndex > 0 && styles.laterCell,
                      { width: sum(columnWidths.slice(columnIndex, columnIndex + columnSpan)) },
                    ]}
                  >
                    {cell.blocks.map((block, index) => (
                      <CellBlockView key={index} block={block} appearance={cellAppearance} />
                    ))}
                  </View>
                ))}
              </View>
            );
          })}
        </View>
      </HorizontalScroller>
    </View>
  );
}

const styles = StyleSheet.create({
  table: { borderWidth: BORDER_WIDTH, borderRadius: radii.tile, overflow: 'hidden' },
  row: { flexDirection: 'row' },
  laterRow: { borderTopWidth: BORDER_WIDTH },
  cell: {
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: CELL_PADDING,
    paddingVertical: 6,
  },
  laterCell: { borderLeftWidth: BORDER_WIDTH },
});
