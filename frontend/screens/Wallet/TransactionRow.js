import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { formatSignedRupees } from '../../utils/numbers';
import { describeTransaction } from './descriptions';
import MonthGroupedRow from './MonthGroupedRow';

export default function TransactionRow({ transaction, ...groupProps }) {
  useTranslation();
  const navigation = useNavigation();
  const { subject, ...appearance } = describeTransaction(transaction);
  return (
    <MonthGroupedRow
      {...groupProps}
      {...appearance}
      detail={subject}
      amount={formatSignedRupees(transaction.amountInr)}
      onPress={() => navigation.navigate('WalletTransaction', { transactionId: transaction.id })}
    />
  );
}
