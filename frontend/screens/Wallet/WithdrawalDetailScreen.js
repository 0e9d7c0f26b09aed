import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useCancelWithdrawal, useWithdrawal } from '../../api/withdrawals';
import ActionButton from '../../components/ActionButton';
import ConfirmDialog from '../../components/ConfirmDialog';
import ContentCard from '../../components/ContentCard';
import DetailRow from '../../components/DetailRow';
import Divider from '../../components/Divider';
import ErrorNotice from '../../components/ErrorNotice';
import Notice from '../../components/Notice';
import QueryContent from '../../components/QueryContent';
import Screen from '../../components/Screen';
import ScrollBody from '../../components/ScrollBody';
import Skeleton from '../../components/Skeleton';
import StatusTag from '../../components/StatusTag';
import { formatRupees } from '../../utils/numbers';
import AmountHeader from './AmountHeader';
import { DESTINATION_ICONS, WITHDRAWAL_STATUS_TONES } from './descriptions';
import DestinationDetails from './DestinationDetails';
import WithdrawalTimeline from './WithdrawalTimeline';

function WithdrawalSummary({ withdrawal }) {
  const { t } = useTranslation('wallet');
  const { status, amountInr, destType, bankReference } = withdrawal;
  const tone = WITHDRAWAL_STATUS_TONES[status];
  return (
    <>
      <AmountHeader icon={DESTINATION_ICONS[destType]} tone={tone} amount={formatRupees(amountInr)}>
        <StatusTag tone={tone} label={t(`withdrawal.statuses.${status}`)} />
      </AmountHeader>
      {withdrawal.reversedAt && <Notice icon="wallet" message={t('withdrawal.reversed', { amountInr })} />}
      <WithdrawalTimeline withdrawal={withdrawal} />
      <ContentCard>
        <DestinationDetails destination={withdrawal} />
        <Divider />
        <DetailRow label={t('withdrawal.reference')} value={withdrawal.reference} />
        {bankReference && <DetailRow label={t('withdrawal.bankReference')} value={bankReference} />}
      </ContentCard>
    </>
  );
}

export default function WithdrawalDetailScreen({ route, navigation }) {
  const { withdrawalId } = route.params;
  const { t } = useTranslation('wallet');
  const withdrawalQuery = useWithdrawal(withdrawalId);
  const cancelWithdrawal = useCancelWithdrawal(withdrawalId);
  const [isConfirming, setIsConfirming] = useState(false);
  const { status, amountInr = 0, isClosingAccount } = withdrawalQuery.data ?? {};
  const isCancellationRefused =
    status !== 'pending' && cancelWithdrawal.error?.code === 'withdrawal_status_changed';

  function closeDialog() {
    setIsConfirming(false);
    cancelWithdrawal.reset();
  }

  function renderFooter() {
    if (status === 'pending') {
      return (
        <ActionButton variant="secondary" label={t('cancel.action')} onPress={() => setIsConfirming(true)} />
      );
    }
    if (status === 'paid' && isClosingAccount) {
      return (
        <ActionButton
          label={t('withdrawal.continueDeletion')}
          onPress={() => navigation.popTo('DeleteAccount')}
        />
      );
    }
    if (status !== 'rejected' && status !== 'returned') return null;
    return (
      <ActionButton
        label={t('withdrawal.requestAgain')}
        onPress={() => navigation.navigate('Withdraw', { isClosingAccount })}
      />
    );
  }

  return (
    <Screen title={t('withdrawal.title')} footer={renderFooter()}>
      <ScrollBody query={withdrawalQuery}>
        {isCancellationRefused && <ErrorNotice error={cancelWithdrawal.error} />}
        <QueryContent
          query={withdrawalQuery}
          skeleton={<Skeleton heroHeight={160} cardCount={2} lineCount={2} />}
        >
          {(withdrawal) => <WithdrawalSummary withdrawal={withdrawal} />}
        </QueryContent>
      </ScrollBody>
      <ConfirmDialog
        isOpen={isConfirming && status === 'pending'}
        isDestructive
        title={t('cancel.title')}
        message={t('cancel.message', { amountInr })}
        confirmLabel={t('cancel.confirm')}
        cancelLabel={t('cancel.keep')}
        isLoading={cancelWithdrawal.isPending}
        error={cancelWithdrawal.error}
        onConfirm={() => cancelWithdrawal.mutate(undefined, { onSuccess: closeDialog })}
        onCancel={closeDialog}
      />
    </Screen>
  );
}
