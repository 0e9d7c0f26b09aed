import { StyleSheet, View } from 'react-native';

import { withOpacity } from '../../theme/colors';
import { useThemedStyles } from '../../theme/useColors';
import {
  calculateColumnWidths,
  CELL_PADDING_EM,
  locateCells,
  sumNumbers,
  TABLE_FONT_RATIO,
} from './geometry';
import HorizontalScroller from './HorizontalScroller';

const BORDER_WIDTH = 1;
const MIN_FONT_SIZE = 12;

/** `renderBlocks(blocks, fontSize, availableWidth)` draws the content of a cell. */
export default function Table({ block, fontSize, availableWidth, renderBlocks }) {
  const styles = useThemedStyles(createStyles);
  const cellFontSize = Math.max(fontSize * TABLE_FONT_RATIO, MIN_FONT_SIZE);
  const padding = cellFontSize * CELL_PADDING_EM;
  const columnWidths = calculateColumnWidths(block, (availableWidth - BORDER_WIDTH) / cellFontSize);

  function renderCell({ cell, span, columnIndex }) {
    const width = sumNumbers(columnWidths.slice(columnIndex, columnIndex + span)) * cellFontSize;
    return (
      <View key={columnIndex} role="cell" style={[styles.cell, { width, paddingHorizontal: padding }]}>
        {renderBlocks(cell.children, cellFontSize, width - 2 * padding - BORDER_WIDTH)}
      </View>
    );
  }

  const table = (
    <View role="table" style={styles.table}>
      {block.children.map((row, index) => (
        <View key={index} role="row" style={styles.row}>
          {locateCells(row).map(renderCell)}
        </View>
      ))}
    </View>
  );
  if (Math.floor(sumNumbers(columnWidths) * cellFontSize) <= availableWidth) return table;
  return <HorizontalScroller width={availableWidth}>{table}</HorizontalScroller>;
}

function createStyles(colors) {
  const borderColor = withOpacity(colors.foregroundTertiary, 0.4);
  return StyleSheet.create({
    table: {
      alignSelf: 'flex-start',
      borderColor,
      borderLeftWidth: BORDER_WIDTH,
      borderTopWidth: BORDER_WIDTH,
    },
    row: { flexDirection: 'row' },
    cell: {
      borderColor,
      borderRightWidth: BORDER_WIDTH,
      borderBottomWidth: BORDER_WIDTH,
      justifyContent: 'center',
      paddingVertical: 5,
    },
  });
}
