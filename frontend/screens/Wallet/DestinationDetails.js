import { useTranslation } from 'react-i18next';

import DetailRow from '../../components/DetailRow';
import { formatAddress } from '../../utils/addresses';
import { describeDestination } from './descriptions';

/** Groups from the end, so that the last group is the part that a masked number shows: "001 2345 6789". */
function groupDigits(accountNumber) {
  return accountNumber.replace(/(.)(?=(?:.{4})+$)/g, '$1 ');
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
