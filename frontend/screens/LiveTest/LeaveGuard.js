import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import ConfirmDialog from '../../components/ConfirmDialog';
import { formatDate } from '../../utils/dates';

export default function LeaveGuard({ endAt }) {
  const { t } = useTranslation('liveTest');
  const navigation = useNavigation();
  const [leaveAction, setLeaveAction] = useState(null);
  const closeDialog = () => setLeaveAction(null);

  usePreventRemove(true, ({ data }) => setLeaveAction(data.action));

  // Android's Back on the dialog cancels it, so cancelling must be what keeps the student in the test.
  return (
    <ConfirmDialog
      isOpen={leaveAction !== null}
      isDestructive
      icon="exit-outline"
      title={t('leave.title')}
      message={t('leave.message', { time: formatDate(endAt, 'time') })}
      confirmLabel={t('leave.confirm')}
      cancelLabel={t('leave.cancel')}
      onConfirm={() => {
        closeDialog();
        navigation.dispatch(leaveAction);
      }}
      onCancel={closeDialog}
    />
  );
}
