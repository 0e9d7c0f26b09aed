import { memo, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing } from '../../theme/metrics';
import { MAX_FONT_SCALE, TEXT_VARIANTS } from '../../theme/typography';
import { useColors } from '../../theme/useColors';
import Figure from './Figure';
import { listPieceWidths, MARKER_WIDTHS_EM } from './geometry';
import Paragraph from './Paragraph';
import Table from './Table';
import TextRun from './TextRun';

const BLOCK_GAP_EM = 0.5;
const NARROW_FORMULA_WIDTH_EM = 6;

/** Plain text and narrow formulas skip the layout measurement, and so render once. */
function dependsOnWidth(node) {
  if (node.type === 'formula') return Math.max(...listPieceWidths(node)) > NARROW_FORMULA_WIDTH_EM;
  return node.type === 'table' || node.type === 'figure' || Boolean(node.children?.some(dependsOnWidth));
}

function Item({ block, fontSize, color, availableWidth }) {
  const { marker, children } = block;
  const minWidth = fontSize * MARKER_WIDTHS_EM[marker.length];
  const blockText = children.map((node) => node.text).join('') + marker;
  return (
    <View style={styles.item}>
      <View style={[styles.marker, { minWidth }]}>
        <TextRun node={{ text: marker }} blockText={blockText} fontSize={fontSize} color={color} />
      </View>
      <View style={styles.itemContent}>
        <Paragraph
          block={block}
          fontSize={fontSize}
          color={color}
          availableWidth={availableWidth - minWidth}
        />
      </View>
    </View>
  );
}

/**
 * Draws a node tree from the server (docs/rich-text.md) across the width of its parent.
 * `color` is a palette token or a colour. `onFigurePress` receives `{ uri, width, height, alt }`.
 */
function RichText({ value, fontSize = TEXT_VARIANTS.body.fontSize, color = 'foreground', onFigurePress }) {
  const colors = useColors();
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const [measuredWidth, setMeasuredWidth] = useState(0);
  const blocks = value ?? [];
  const scaledFontSize = fontSize * Math.min(fontScale, MAX_FONT_SCALE);

  function renderBlocks(nodes, blockFontSize, availableWidth) {
    const blockProps = { fontSize: blockFontSize, color: colors[color] ?? color, availableWidth };
    return nodes.map((block, index) => {
      if (block.type === 'table')
        return <Table key={index} block={block} {...blockProps} renderBlocks={renderBlocks} />;
      if (block.type === 'figure')
        return <Figure key={index} block={block} availableWidth={availableWidth} onPress={onFigurePress} />;
      const TextBlock = block.type === 'item' ? Item : Paragraph;
      return <TextBlock key={index} block={block} {...blockProps} />;
    });
  }

  // The key remounts the view, because a handler that is added later receives no initial layout event.
  const isMeasured = blocks.some(dependsOnWidth);
  return (
    <View
      key={String(isMeasured)}
      testID="rich-text"
      style={[styles.root, { gap: scaledFontSize * BLOCK_GAP_EM }]}
      onLayout={isMeasured ? (event) => setMeasuredWidth(event.nativeEvent.layout.width) : undefined}
    >
      {renderBlocks(blocks, scaledFontSize, (isMeasured && measuredWidth) || windowWidth - 4 * spacing.lg)}
    </View>
  );
}

export default memo(RichText);

const styles = StyleSheet.create({
  root: { maxWidth: '100%', alignSelf: 'stretch' },
  item: { flexDirection: 'row' },
  marker: { paddingRight: spacing.xs },
  itemContent: { flex: 1 },
});
