import { Children } from 'react';
import { StyleSheet, Text } from 'react-native';

import { containsDevanagari, getFontFamily, MAX_FONT_SCALE, TEXT_VARIANTS } from '../theme/typography';
import { useColors } from '../theme/useColors';

// Vowel signs reach above and below the Latin line box.
const DEVANAGARI_LINE_HEIGHT_RATIO = 1.5;

/** `color` is a palette token. `isTabular` gives digits one width, for timers and money. */
export default function AppText({
  variant = 'body',
  color = 'foreground',
  weight,
  align,
  isTabular,
  style,
  children,
  ...textProps
}) {
  const colors = useColors();
  const { fontSize, lineHeight, weight: defaultWeight } = TEXT_VARIANTS[variant];
  const text = Children.toArray(children)
    .filter((child) => typeof child === 'string')
    .join('');
  const isDevanagari = containsDevanagari(text);
  const textStyle = {
    color: colors[color],
    fontFamily: getFontFamily(text, weight ?? defaultWeight),
    fontSize,
    lineHeight: isDevanagari
      ? Math.max(lineHeight, Math.ceil(fontSize * DEVANAGARI_LINE_HEIGHT_RATIO))
      : lineHeight,
    textAlign: align,
  };
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        textStyle,
        variant === 'label' && !isDevanagari && styles.latinLabel,
        isTabular && styles.tabular,
        style,
      ]}
      {...textProps}
    >
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  latinLabel: { letterSpacing: 0.5, textTransform: 'uppercase' },
  tabular: { fontVariant: ['tabular-nums'] },
});
