import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { formatRupees } from '../../utils/numbers';
import { describeDestination, WITHDRAWAL_STATUS_TONES } from './descriptions';
import MonthGroupedRow from './MonthGroupedRow';

export default function WithdrawalRow({ withdrawal, ...groupProps }) {
  const { t } = useTranslation('wallet');
  const navigation = useNavigation();
  const { icon, title } = describeDestination(withdrawal);
  return (
    <MonthGroupedRow
      {...groupProps}
      icon={icon}
      tone={WITHDRAWAL_STATUS_TONES[withdrawal.status]}
      title={title}
      detail={`••••${withdrawal.lastDigits}`}
      amount={formatRupees(withdrawal.amountInr)}
      status={t(`withdrawal.statuses.${withdrawal.status}`)}
      onPress={() => navigation.navigate('WithdrawalDetail', { withdrawalId: withdrawal.id })}
    />
  );
}
