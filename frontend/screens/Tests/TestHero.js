import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import ActionButton from '../../components/ActionButton';
import AppText from '../../components/AppText';
import ContentCard from '../../components/ContentCard';
import Row from '../../components/Row';
import Touchable from '../../components/Touchable';
import { spacing } from '../../theme/metrics';
import { formatDate, formatDuration } from '../../utils/dates';
import { getTestTitle } from '../../utils/labels';
import { getMarkingLabels } from '../LiveTest/markingLabels';
import { formatFee } from './formatters';
import TestCountdown from './TestCountdown';
import { isRegistered } from './testState';
import TestTag from './TestTag';
import useTestAction from './useTestAction';

/** The student's next test, with its countdown and the way into it. */
export default function TestHero({ test, onOpen }) {
  const { t } = useTranslation('tests');
  const { phase, action, runAction } = useTestAction(test, onOpen);
  const hasOwnAction = isRegistered(test) && phase !== 'upcoming' && action !== null;
  const openLabel = isRegistered(test)
    ? t('actions.viewDetails')
    : t('actions.register', { fee: formatFee(test.feeInr) });
  const marks = getMarkingLabels(test.marking);
  const facts = [
    t('questionCount', { count: test.questionCount }),
    formatDuration(test.durationMin),
    `${marks.correct} / ${marks.wrong}`,
  ];
  return (
    <ContentCard variant="hero">
      <Touchable onPress={onOpen} style={styles.summary}>
        <Row justify="space-between" wraps>
          <TestTag test={test} phase={phase} />
          <AppText variant="caption" color="heroForeground">
            {t('registeredCount', { count: test.registeredCount })}
          </AppText>
        </Row>
        <View style={styles.text}>
          <AppText variant="heading">{getTestTitle(test)}</AppText>
          {phase === 'upcoming' && (
            <AppText variant="caption" color="heroForeground">
              {test.exam} · {formatDate(test.startAt, 'weekdayDateTime')}
            </AppText>
          )}
          <AppText variant="caption" color="heroForeground">
            {facts.join(' · ')}
          </AppText>
        </View>
      </Touchable>
      <Row align="flex-end" wraps>
        <View style={styles.countdown}>
          <TestCountdown test={test} labelColor="heroForeground" />
        </View>
        <ActionButton
          isCompact
          label={hasOwnAction ? t(`actions.${action}`) : openLabel}
          onPress={hasOwnAction ? runAction : onOpen}
          style={styles.button}
        />
      </Row>
    </ContentCard>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.md },
  text: { gap: 2 },
  // The countdown takes the spare width of a shared line, and a button that wraps fills its own.
  countdown: { flexGrow: 100 },
  button: { flexGrow: 1 },
});
