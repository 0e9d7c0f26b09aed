import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useReportAbuse } from '../../api/contributions';
import ActionButton from '../../components/ActionButton';
import AppText from '../../components/AppText';
import ErrorNotice from '../../components/ErrorNotice';
import Sheet from '../../components/Sheet';
import TextField from '../../components/TextField';
import { showToast } from '../../stores/toastStore';
import ChipGroup from '../Profile/ChipGroup';

const REASONS = ['spam', 'harassment', 'inappropriate', 'cheating', 'misleading', 'other'];
const MAX_DETAILS_LENGTH = 500;

function ReportForm({ target, onClose }) {
  const { t } = useTranslation('community');
  const [reason, setReason] = useState(null);
  const [details, setDetails] = useState('');
  const report = useReportAbuse();

  function confirmReport() {
    showToast(t('report.sent'));
    onClose();
  }

  function sendReport() {
    report.mutate(
      { targetType: target.type, targetId: target.id, reason, details },
      { onSuccess: confirmReport },
    );
  }

  return (
    <>
      <AppText color="foregroundSecondary">
        {t(target.type === 'message' ? 'report.messagePrivacy' : 'report.privacy')}
      </AppText>
      <ChipGroup
        label={t('report.reason')}
        role="radio"
        options={REASONS.map((value) => ({ value, label: t(`report.reasons.${value}`) }))}
        selectedValues={[reason]}
        onSelect={setReason}
      />
      <TextField
        label={t('report.details')}
        InputComponent={BottomSheetTextInput}
        maxLength={MAX_DETAILS_LENGTH}
        value={details}
        onChangeText={setDetails}
      />
      <ErrorNotice error={report.error} />
      <ActionButton
        label={t('report.send')}
        disabled={!reason}
        isLoading={report.isPending}
        onPress={sendReport}
      />
    </>
  );
}

/** `target` is `{ type, id }` of a post, comment, question, answer, message or profile, or null when closed. */
export default function ReportSheet({ target, onClose }) {
  const { t } = useTranslation('community');
  if (!target) return null;
  return (
    <Sheet isOpen title={t(`report.titles.${target.type}`)} onClose={onClose}>
      <ReportForm target={target} onClose={onClose} />
    </Sheet>
  );
}
