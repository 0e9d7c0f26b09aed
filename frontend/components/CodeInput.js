import { StyleSheet, TextInput, View } from 'react-native';

import { radius, spacing } from '../theme/metrics';
import { useThemedStyles } from '../theme/useColors';
import AppText from './AppText';
import Row from './Row';

export const CODE_LENGTH = 6;

/** Six digit boxes under one transparent input, so that paste and one-time-code autofill work. */
export default function CodeInput({ label, value, onChange, isInvalid, InputComponent = TextInput }) {
  const styles = useThemedStyles(createStyles);
  return (
    <View>
      <Row aria-hidden>
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[styles.box, index === value.length && styles.activeBox, isInvalid && styles.invalidBox]}
          >
            <AppText variant="title" weight={700}>
              {value[index]}
            </AppText>
          </View>
        ))}
      </Row>
      <InputComponent
        aria-label={label}
        value={value}
        onChangeText={(text) => onChange(text.replace(/[^0-9]/g, '').slice(0, CODE_LENGTH))}
        keyboardType="number-pad"
        autoComplete="one-time-code"
        autoFocus
        caretHidden
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    box: {
      flex: 1,
      minHeight: 58,
      paddingVertical: spacing.xs,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radius.control,
      borderWidth: 1,
      borderColor: colors.outline,
      backgroundColor: colors.cardBackground,
    },
    activeBox: { borderColor: colors.primary },
    invalidBox: { borderColor: colors.danger },
    // iOS sends no touch to a view with an opacity of 0.01 or less.
    input: { opacity: 0.02, color: 'transparent' },
  });
