import { StyleSheet, Text, View } from 'react-native';

import { containsDevanagari } from '../../theme/typography';
import FormulaPart from './FormulaPart';
import { LINE_HEIGHT_EM } from './geometry';
import { splitIntoWords } from './splitIntoWords';
import TextRun from './TextRun';

// (ascender - descender) / 2 of each font: the distance from the centre of a line to its baseline.
const LATIN_BASELINE_OFFSET_EM = 0.364;
const DEVANAGARI_BASELINE_OFFSET_EM = 0.244;

/**
 * Plain text is one native text view. Text with formulas or scripts is a wrapping row of words, because
 * Android reserves no descent for a view inside `Text`, and nested `Text` cannot be raised or lowered.
 */
export default function Paragraph({ block, fontSize, color, availableWidth }) {
  const nodes = block.children;
  const blockText = nodes.map((node) => node.text).join('');
  const textProps = { blockText, fontSize, color };
  const isWordLayout = nodes.some((node) => node.type === 'formula' || node.script);
  const baselineOffset =
    fontSize * (containsDevanagari(blockText) ? DEVANAGARI_BASELINE_OFFSET_EM : LATIN_BASELINE_OFFSET_EM);

  function renderPiece(piece, index) {
    if (!piece.part) return <TextRun key={index} node={piece} {...textProps} />;
    return (
      <FormulaPart
        key={index}
        part={piece.part}
        label={piece.label}
        fontSize={fontSize}
        color={color}
        baselineOffset={baselineOffset}
        availableWidth={availableWidth}
      />
    );
  }

  function renderWord(word, index) {
    if (word.length === 1) return renderPiece(word[0], index);
    return (
      <View key={index} style={word.length === 0 ? styles.lineBreak : styles.words}>
        {word.map(renderPiece)}
      </View>
    );
  }

  if (isWordLayout) {
    // A screen reader reads the paragraph as one element, unless that would hide a link.
    const isOneElement = !nodes.some((node) => node.href);
    return (
      <View
        accessible={isOneElement}
        aria-label={isOneElement ? blockText : undefined}
        style={[styles.words, block.centered && styles.centered]}
      >
        {splitIntoWords(nodes).map(renderWord)}
      </View>
    );
  }
  if (nodes.length === 1) return renderPiece(nodes[0]);
  return (
    <Text allowFontScaling={false} style={{ fontSize, lineHeight: Math.round(fontSize * LINE_HEIGHT_EM) }}>
      {nodes.map(renderPiece)}
    </Text>
  );
}

const styles = StyleSheet.create({
  words: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', maxWidth: '100%' },
  centered: { justifyContent: 'center' },
  lineBreak: { width: '100%' },
});
