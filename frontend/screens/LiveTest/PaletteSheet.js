import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import ActionButton from '../../components/ActionButton';
import AppText from '../../components/AppText';
import FilterChips from '../../components/FilterChips';
import Row from '../../components/Row';
import SegmentedControl from '../../components/SegmentedControl';
import Sheet from '../../components/Sheet';
import Touchable from '../../components/Touchable';
import { useAttemptRecord } from '../../stores/attemptStore';
import { radius, spacing } from '../../theme/metrics';
import { useThemedStyles } from '../../theme/useColors';
import { getSyllabusLabel } from '../../utils/labels';
import PaletteTile, { isRoundStatus } from './PaletteTile';
import { AnnouncementNotice } from './PlayerNotices';
import { countStatuses, getQuestionStatus, QUESTION_STATUSES } from './questionStatus';

const MIN_SEGMENT_WIDTH = 110;
const MIN_CELL_SIZE = 54;
const CELL_INSET = 5;

export default function PaletteSheet({ testId, sections, currentQuestion, onSelect, onSubmit, onClose }) {
  const { t } = useTranslation('liveTest');
  const styles = useThemedStyles(createStyles);
  const navigation = useNavigation();
  const { answers = {}, announcements = [] } = useAttemptRecord(testId) ?? {};
  const [subject, setSubject] = useState(currentQuestion.subject);
  const { width, fontScale } = useWindowDimensions();
  const gridWidth = width - 2 * (spacing.xl - CELL_INSET);
  const cellWidth = Math.floor(gridWidth / Math.floor(gridWidth / MIN_CELL_SIZE));
  const counts = countStatuses(
    sections.flatMap((section) => section.questions),
    answers,
  );
  const SubjectPicker =
    gridWidth / sections.length < MIN_SEGMENT_WIDTH * fontScale ? FilterChips : SegmentedControl;

  function renderCell(question) {
    const status = getQuestionStatus(answers[question.id]);
    const isCurrent = question.id === currentQuestion.id;
    return (
      <Touchable
        key={question.id}
        aria-label={t('palette.question', { number: question.index + 1, status: t(`status.${status}`) })}
        onPress={() => onSelect(question)}
        style={[
          styles.cell,
          { width: cellWidth },
          isCurrent && styles.currentCell,
          isRoundStatus(status) && styles.roundCell,
        ]}
      >
        <PaletteTile status={status} label={question.index + 1} />
      </Touchable>
    );
  }

  function leaveTest() {
    onClose();
    navigation.goBack();
  }

  return (
    <Sheet isOpen title={t('palette.title')} onClose={onClose}>
      <View style={styles.legend}>
        {QUESTION_STATUSES.map((status) => (
          <Row key={status} accessible style={styles.legendItem}>
            <PaletteTile isSmall status={status} label={counts[status]} />
            <AppText variant="caption" color="foregroundSecondary" style={styles.legendLabel}>
              {t(`status.${status}`)}
            </AppText>
          </Row>
        ))}
      </View>
      {sections.length > 1 && (
        <SubjectPicker
          options={sections.map((section) => ({
            value: section.subject,
            label: getSyllabusLabel(section.subject),
          }))}
          value={subject}
          onChange={setSubject}
        />
      )}
      <View style={styles.grid}>
        {sections.find((section) => section.subject === subject).questions.map(renderCell)}
      </View>
      {announcements.map((announcement) => (
        <AnnouncementNotice key={announcement.number} announcement={announcement} />
      ))}
      <Row>
        <ActionButton variant="secondary" label={t('palette.leave')} onPress={leaveTest} />
        <ActionButton
          variant="secondary"
          label={t('palette.submit')}
          onPress={onSubmit}
          style={styles.submit}
        />
      </Row>
    </Sheet>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    legend: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.sm },
    legendItem: { width: '50%' },
    legendLabel: { flex: 1 },
    grid: { margin: -CELL_INSET, flexDirection: 'row', flexWrap: 'wrap' },
    cell: { padding: CELL_INSET - 2, borderRadius: radius.card, borderWidth: 2, borderColor: 'transparent' },
    currentCell: { borderColor: colors.foreground },
    roundCell: { borderRadius: radius.pill },
    submit: { flex: 1 },
  });
