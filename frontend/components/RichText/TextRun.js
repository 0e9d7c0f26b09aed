import { Platform, StyleSheet, Text } from 'react-native';

import { getFontFamily } from '../../theme/typography';
import { useColors } from '../../theme/useColors';
import useOpenLink from '../useOpenLink';
import { LINE_HEIGHT_EM } from './geometry';

const SCRIPT_FONT_RATIO = 0.72;
const SCRIPT_OFFSETS_EM = { sub: 0.32, super: -0.28 };

function getFontStyle({ bold, italic, code }, blockText) {
  if (code) return styles.code;
  // The bundled fonts have no italic face and iOS does not synthesise one, so italics use the system font.
  if (italic) return { fontStyle: 'italic', fontWeight: bold ? '700' : '400' };
  return { fontFamily: getFontFamily(blockText, bold ? 700 : 400) };
}

function LinkText({ href, style, children }) {
  const openLink = useOpenLink();
  const colors = useColors();
  return (
    <Text
      role="link"
      allowFontScaling={false}
      style={[style, styles.underline, { color: colors.primaryForeground }]}
      onPress={() => openLink(href)}
    >
      {children}
    </Text>
  );
}

/** `blockText` selects one font for the whole block. `fontSize` already includes the system's text size. */
export default function TextRun({ node, blockText, fontSize, color }) {
  const style = [
    styles.text,
    getFontStyle(node, blockText),
    { color, fontSize, lineHeight: Math.round(fontSize * LINE_HEIGHT_EM) },
    node.script && { fontSize: fontSize * SCRIPT_FONT_RATIO, top: fontSize * SCRIPT_OFFSETS_EM[node.script] },
    node.underline && styles.underline,
  ];
  if (node.href) {
    return (
      <LinkText href={node.href} style={style}>
        {node.text}
      </LinkText>
    );
  }
  return (
    <Text allowFontScaling={false} style={style}>
      {node.text}
    </Text>
  );
}

const styles = StyleSheet.create({
  text: { includeFontPadding: false, maxWidth: '100%' },
  code: { fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' }) },
  underline: { textDecorationLine: 'underline' },
});
