import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import ActionButton from '../../components/ActionButton';
import IconButton from '../../components/IconButton';
import Row from '../../components/Row';
import { countAnswered } from '../../stores/attemptRecord';
import { useAttemptRecord } from '../../stores/attemptStore';
import { BUTTON_HEIGHT, radius } from '../../theme/metrics';
import { useThemedStyles } from '../../theme/useColors';

export default function PlayerFooter({ test, questionIndex, onMove, onOpenPalette, onSubmit }) {
  const { t } = useTranslation('liveTest');
  const styles = useThemedStyles(createStyles);
  const answeredCount = useAttemptRecord(test.id, countAnswered);
  const isLast = questionIndex === test.questionCount - 1;
  return (
    <Row>
      <IconButton
        icon="chevron-back"
        size={20}
        label={t('player.previous')}
        disabled={questionIndex === 0}
        onPress={() => onMove(-1)}
        style={styles.previous}
      />
      <ActionButton
        variant="secondary"
        icon="grid-outline"
        label={`${answeredCount}/${test.questionCount}`}
        aria-label={t('player.openPalette', { answeredCount, questionCount: test.questionCount })}
        onPress={onOpenPalette}
      />
      <ActionButton
        label={t(isLast ? 'player.finish' : 'player.next')}
        trailingIcon={isLast ? undefined : 'chevron-forward'}
        onPress={isLast ? onSubmit : () => onMove(1)}
        style={styles.next}
      />
    </Row>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    previous: {
      width: BUTTON_HEIGHT,
      height: BUTTON_HEIGHT,
      borderRadius: radius.button,
      borderWidth: 1,
      borderColor: colors.outline,
    },
    next: { flex: 1 },
  });
