import { useTranslation } from 'react-i18next';

import DetailRow from '../../components/DetailRow';
import { formatAddress } from '../../utils/addresses';
import { describeDestination } from './descriptions';

/** "00123456789" -> "0012 3456 789", and "••••6789" -> "•••• 6789". */
function groupDigits(accountNumber) {
  return accountNumber.match(/.{1,4}/g).join(' ');
}

export default function DestinationDetails({ destination }) {
  const { t } = useTranslation('wallet');
  const { accountNumber, ifsc, holderName, walletNumber } = destination;
  const values = {
    name: describeDestination(destination).title,
    holderName,
    accountNumber: accountNumber && groupDigits(accountNumber),
    ifsc,
    walletNumber: walletNumber && formatAddress(walletNumber),
  };
  return Object.entries(values).map(
    ([field, value]) =>
      value && <DetailRow key={field} label={t(`destination.fields.${field}`)} value={value} />,
  );
}
