import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useWallet, useWalletHistory } from '../../api/wallet';
import EmptyPlaceholder from '../../components/EmptyPlaceholder';
import FilterChips from '../../components/FilterChips';
import IconButton from '../../components/IconButton';
import ListRow from '../../components/ListRow';
import PagedList from '../../components/PagedList';
import QueryContent from '../../components/QueryContent';
import RowGroup from '../../components/RowGroup';
import Screen from '../../components/Screen';
import ScrollBody from '../../components/ScrollBody';
import Skeleton from '../../components/Skeleton';
import BalanceCard from './BalanceCard';
import OpenWithdrawalCard from './OpenWithdrawalCard';
import TransactionRow from './TransactionRow';
import WithdrawalRow from './WithdrawalRow';

const CATEGORIES = [null, 'prizes', 'fees', 'withdrawals'];
const BALANCE_CARD_HEIGHT = 196;

export default function WalletScreen({ navigation }) {
  const { t } = useTranslation('wallet');
  const [category, setCategory] = useState(null);
  const walletQuery = useWallet();
  const historyQuery = useWalletHistory(category);
  // The balance and the list refresh together, so that they never disagree.
  const listQuery = {
    ...historyQuery,
    refetch(options) {
      walletQuery.refetch(options);
      return historyQuery.refetch(options);
    },
  };
  const openPaymentHistory = () => navigation.navigate('PaymentHistory');

  const actions = (
    <>
      <IconButton icon="card-outline" label={t('cardPayments.title')} onPress={openPaymentHistory} />
      <IconButton
        icon="document-text-outline"
        label={t('statements.title')}
        onPress={() => navigation.navigate('WalletStatements')}
      />
    </>
  );
  const skeleton = (
    <ScrollBody>
      <Skeleton heroHeight={BALANCE_CARD_HEIGHT} />
    </ScrollBody>
  );
  const empty = (
    <EmptyPlaceholder
      icon="trophy"
      tone="warning"
      title={t(`empty.${category ?? 'all'}`)}
      message={t('empty.message')}
      actionLabel={t('findTest')}
      onAction={() => navigation.popTo('Tabs', { screen: 'Tests' })}
    />
  );

  function renderHeader(wallet) {
    return (
      <>
        <BalanceCard wallet={wallet} onWithdraw={() => navigation.navigate('Withdraw')} />
        {wallet.openWithdrawals.map((withdrawal) => (
          <OpenWithdrawalCard
            key={withdrawal.id}
            withdrawal={withdrawal}
            onPress={() => navigation.navigate('WithdrawalDetail', { withdrawalId: withdrawal.id })}
          />
        ))}
        <FilterChips
          options={CATEGORIES.map((value) => ({ value, label: t(`categories.${value ?? 'all'}`) }))}
          value={category}
          onChange={setCategory}
        />
        {category === 'fees' && (
          <RowGroup>
            <ListRow
              icon="card"
              title={t('cardPayments.title')}
              subtitle={t('cardPayments.subtitle')}
              onPress={openPaymentHistory}
            />
          </RowGroup>
        )}
      </>
    );
  }

  function renderRow({ item, index }) {
    return category === 'withdrawals' ? (
      <WithdrawalRow withdrawal={item} items={historyQuery.data} index={index} />
    ) : (
      <TransactionRow transaction={item} items={historyQuery.data} index={index} />
    );
  }

  return (
    <Screen title={t('title')} actions={actions}>
      <QueryContent query={walletQuery} skeleton={skeleton}>
        {(wallet) => (
          <PagedList
            query={listQuery}
            header={renderHeader(wallet)}
            empty={empty}
            keyExtractor={(item) => String(item.id)}
            ItemSeparatorComponent={null}
            renderItem={renderRow}
          />
        )}
      </QueryContent>
    </Screen>
  );
}
