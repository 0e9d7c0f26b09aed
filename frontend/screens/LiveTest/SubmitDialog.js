import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../components/AppText';
import ConfirmDialog from '../../components/ConfirmDialog';
import Divider from '../../components/Divider';
import Notice from '../../components/Notice';
import Row from '../../components/Row';
import { queueSubmit } from '../../stores/attemptRecord';
import { updateAttemptRecord, useAttemptRecord } from '../../stores/attemptStore';
import { spacing } from '../../theme/metrics';
import { getSyllabusLabel } from '../../utils/labels';
import { countStatuses } from './questionStatus';
import useIsDisconnected from './useIsDisconnected';

const COLUMN_COLORS = { answered: 'primaryForeground', skipped: 'danger', marked: 'warning' };
const COLUMNS = Object.keys(COLUMN_COLORS);

function SummaryRow({ label, questions, answers, weight }) {
  const { t } = useTranslation('liveTest');
  const statusCounts = countStatuses(questions, answers);
  const answered = statusCounts.answered + statusCounts.answeredMarked;
  const counts = {
    answered,
    skipped: questions.length - answered,
    marked: statusCounts.marked + statusCounts.answeredMarked,
  };
  return (
    <Row accessible gap={0} aria-label={t('submit.row', { label, ...counts })}>
      <AppText variant="caption" weight={weight} style={styles.subject}>
        {label}
      </AppText>
      {COLUMNS.map((column) => (
        <AppText
          key={column}
          weight={700}
          align="center"
          color={counts[column] > 0 ? COLUMN_COLORS[column] : 'foregroundTertiary'}
          isTabular
          style={styles.cell}
        >
          {counts[column]}
        </AppText>
      ))}
    </Row>
  );
}

export default function SubmitDialog({ testId, sections, onClose }) {
  const { t } = useTranslation('liveTest');
  const answers = useAttemptRecord(testId, (record) => record.answers) ?? {};
  const isDisconnected = useIsDisconnected();
  return (
    <ConfirmDialog
      isOpen
      title={t('submit.title')}
      message={t('submit.message')}
      confirmLabel={t('submit.confirm')}
      cancelLabel={t('submit.cancel')}
      onConfirm={() => updateAttemptRecord(testId, queueSubmit)}
      onCancel={onClose}
    >
      <View style={styles.table}>
        <Row gap={0} aria-hidden>
          <View style={styles.subject} />
          {COLUMNS.map((column) => (
            <AppText
              key={column}
              variant="small"
              color="foregroundTertiary"
              align="center"
              numberOfLines={1}
              adjustsFontSizeToFit
              style={styles.cell}
            >
              {t(`submit.columns.${column}`)}
            </AppText>
          ))}
        </Row>
        {sections.map(({ subject, questions }) => (
          <SummaryRow
            key={subject}
            label={getSyllabusLabel(subject)}
            questions={questions}
            answers={answers}
            weight={600}
          />
        ))}
        <Divider />
        <SummaryRow
          label={t('submit.total')}
          questions={sections.flatMap((section) => section.questions)}
          answers={answers}
          weight={800}
        />
      </View>
      {isDisconnected && <Notice tone="warning" icon="cloud-offline-outline" message={t('submit.offline')} />}
    </ConfirmDialog>
  );
}

const styles = StyleSheet.create({
  table: { gap: spacing.sm },
  subject: { flex: 1.7 },
  cell: { flex: 1 },
});
