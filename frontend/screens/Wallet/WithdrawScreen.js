import { useTranslation } from 'react-i18next';

import { useWallet } from '../../api/wallet';
import { useWithdrawalOptions } from '../../api/withdrawals';
import EmptyPlaceholder from '../../components/EmptyPlaceholder';
import QueryContent from '../../components/QueryContent';
import Screen from '../../components/Screen';
import ScrollBody from '../../components/ScrollBody';
import Skeleton from '../../components/Skeleton';
import WithdrawalForm from './WithdrawalForm';

export default function WithdrawScreen({ route, navigation }) {
  const { t } = useTranslation('wallet');
  const walletQuery = useWallet();
  const optionsQuery = useWithdrawalOptions();
  const wallet = walletQuery.data;
  // A deep link passes the parameter as text.
  const isDeletingAccount = String(route.params?.isClosingAccount) === 'true';
  // A balance that meets the minimum needs no closing withdrawal.
  const isClosingAccount = isDeletingAccount && wallet?.balanceInr < wallet?.minWithdrawalInr;
  const pendingWithdrawal = wallet?.openWithdrawals.find(({ status }) => status === 'pending');
  const hasEnoughBalance = wallet?.balanceInr >= (isClosingAccount ? 1 : wallet?.minWithdrawalInr);
  const isAllowed = hasEnoughBalance && !pendingWithdrawal;
  const openWithdrawal = ({ id }) => navigation.replace('WithdrawalDetail', { withdrawalId: id });

  if (isAllowed && optionsQuery.data) {
    return (
      <WithdrawalForm
        wallet={wallet}
        options={optionsQuery.data}
        initialAmountInr={isDeletingAccount ? wallet.balanceInr : null}
        isClosingAccount={isClosingAccount}
        onRequested={openWithdrawal}
      />
    );
  }

  function renderBlocker() {
    return pendingWithdrawal ? (
      <EmptyPlaceholder
        icon="time"
        tone="warning"
        title={t('withdraw.pending.title', { amountInr: pendingWithdrawal.amountInr })}
        message={t('errors.withdrawal_already_pending')}
        actionLabel={t('transaction.links.WithdrawalDetail')}
        onAction={() => openWithdrawal(pendingWithdrawal)}
      />
    ) : (
      <EmptyPlaceholder
        icon="wallet"
        title={t('errors.withdrawal_below_minimum', { replace: wallet })}
        message={t('withdraw.belowMinimum', { replace: wallet })}
        actionLabel={t('findTest')}
        onAction={() => navigation.popTo('Tabs', { screen: 'Tests' })}
      />
    );
  }

  return (
    <Screen title={t('withdraw.title')}>
      <ScrollBody query={walletQuery}>
        <QueryContent
          query={isAllowed ? optionsQuery : walletQuery}
          skeleton={<Skeleton heroHeight={170} cardCount={2} />}
        >
          {renderBlocker}
        </QueryContent>
      </ScrollBody>
    </Screen>
  );
}
