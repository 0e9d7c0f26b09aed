import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import Row from '../../components/Row';
import Touchable from '../../components/Touchable';
import { isAnswered } from '../../stores/attemptRecord';
import { withOpacity } from '../../theme/colors';
import { radius, spacing } from '../../theme/metrics';
import { useThemedStyles } from '../../theme/useColors';
import { applyKeypadKey, BACKSPACE_KEY, DECIMAL_KEY, SIGN_KEY } from './numericEntry';

const KEY_ROWS = [
  ['1', '2', '3', BACKSPACE_KEY],
  ['4', '5', '6', SIGN_KEY],
  ['7', '8', '9', DECIMAL_KEY],
  ['0'],
];
const KEY_LABELS = {
  [BACKSPACE_KEY]: 'keypad.backspace',
  [SIGN_KEY]: 'keypad.sign',
  [DECIMAL_KEY]: 'keypad.decimal',
};

export default function NumericKeypad({ entry, onChange }) {
  const { t } = useTranslation('liveTest');
  const styles = useThemedStyles(createStyles);
  const hasAnswer = isAnswered({ numericValue: entry });

  function renderKey(key) {
    return (
      <Touchable
        key={key}
        aria-label={key in KEY_LABELS ? t(KEY_LABELS[key]) : key}
        onPress={() => onChange(applyKeypadKey(entry, key))}
        style={[styles.key, key in KEY_LABELS && styles.functionKey]}
      >
        {key === BACKSPACE_KEY ? (
          <Icon name="backspace-outline" size={22} />
        ) : (
          <AppText variant="heading" weight={600}>
            {key === SIGN_KEY ? '+/−' : key}
          </AppText>
        )}
      </Touchable>
    );
  }

  return (
    <View style={styles.keypad}>
      <Row
        accessible
        aria-live="polite"
        justify="space-between"
        style={[styles.display, hasAnswer && styles.answeredDisplay]}
      >
        <AppText variant="caption" color="foregroundSecondary" style={styles.label}>
          {t(entry && !hasAnswer ? 'keypad.incomplete' : 'keypad.label')}
        </AppText>
        <AppText variant="title" weight={700} isTabular>
          {entry?.replace(SIGN_KEY, '−')}
        </AppText>
      </Row>
      {KEY_ROWS.map((keys) => (
        <Row key={keys[0]}>{keys.map(renderKey)}</Row>
      ))}
    </View>
  );
}

const createStyles = (colors) => {
  const box = {
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.cardBackground,
  };
  return StyleSheet.create({
    keypad: { gap: spacing.sm },
    display: { ...box, minHeight: 58, paddingHorizontal: spacing.lg, marginBottom: spacing.xs },
    answeredDisplay: { borderColor: colors.primary, backgroundColor: withOpacity(colors.primary, 0.16) },
    label: { flexShrink: 1 },
    key: { ...box, flex: 1, minHeight: 48, alignItems: 'center', justifyContent: 'center' },
    functionKey: { backgroundColor: colors.insetBackground },
  });
};
