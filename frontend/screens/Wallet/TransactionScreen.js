import { useTranslation } from 'react-i18next';

import { useWalletTransaction } from '../../api/wallet';
import AppText from '../../components/AppText';
import ContentCard from '../../components/ContentCard';
import DetailRow from '../../components/DetailRow';
import ListRow from '../../components/ListRow';
import QueryContent from '../../components/QueryContent';
import RowGroup from '../../components/RowGroup';
import Screen from '../../components/Screen';
import ScrollBody from '../../components/ScrollBody';
import Skeleton from '../../components/Skeleton';
import { formatDate } from '../../utils/dates';
import { formatRupees, formatSignedRupees } from '../../utils/numbers';
import AmountHeader from './AmountHeader';
import { describeTransaction } from './descriptions';

function listLinks({ attemptId, testId, withdrawalId, refId }) {
  if (withdrawalId) return [{ screen: 'WithdrawalDetail', icon: 'business', params: { withdrawalId } }];
  return [
    attemptId
      ? { screen: 'ResultDetail', icon: 'stats-chart', params: { attemptId } }
      : { screen: 'PaymentReceipt', icon: 'receipt', params: { paymentId: refId } },
    { screen: 'TestDetail', icon: 'timer', params: { testId } },
  ];
}

export default function TransactionScreen({ route, navigation }) {
  const { t } = useTranslation('wallet');
  const transactionQuery = useWalletTransaction(route.params.transactionId);

  function renderTransaction(transaction) {
    const { icon, tone, title, subject, amountColor } = describeTransaction(transaction);
    return (
      <>
        <AmountHeader
          icon={icon}
          tone={tone}
          color={amountColor}
          amount={formatSignedRupees(transaction.amountInr)}
        >
          <AppText variant="strong" color="foregroundSecondary">
            {title}
          </AppText>
        </AmountHeader>
        <ContentCard>
          {subject ? (
            <DetailRow
              label={t(transaction.testId ? 'transaction.test' : 'transaction.destination')}
              value={subject}
            />
          ) : null}
          <DetailRow label={t('transaction.date')} value={formatDate(transaction.createdAt, 'dateTime')} />
          <DetailRow
            label={t('transaction.balanceAfter')}
            value={formatRupees(transaction.balanceAfterInr)}
          />
          <DetailRow label={t('transaction.number')} value={String(transaction.id)} />
        </ContentCard>
        <RowGroup>
          {listLinks(transaction).map((link) => (
            <ListRow
              key={link.screen}
              icon={link.icon}
              title={t(`transaction.links.${link.screen}`)}
              onPress={() => navigation.navigate(link.screen, link.params)}
            />
          ))}
        </RowGroup>
      </>
    );
  }

  return (
    <Screen title={t('transaction.title')}>
      <ScrollBody query={transactionQuery}>
        <QueryContent
          query={transactionQuery}
          skeleton={<Skeleton heroHeight={160} cardCount={1} lineCount={3} />}
        >
          {renderTransaction}
        </QueryContent>
      </ScrollBody>
    </Screen>
  );
}
