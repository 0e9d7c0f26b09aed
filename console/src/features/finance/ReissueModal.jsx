import { SegmentedControl, Text, TextInput } from '@mantine/core';
import { useForm } from '@mantine/form';

import { normalizeAddress } from '../../../../frontend/utils/addresses';
import { isAccountNumber, isHolderName, isIfsc } from '../../../../frontend/utils/bankAccounts';
import { formatRupees } from '../../../../frontend/utils/numbers';
import ConfirmModal from '../../components/ConfirmModal';
import { ErrorNotice } from '../../components/Notice';
import { buildSelectOptions } from '../../utils/labels';
import { useReissueWithdrawal } from './api';
import { DESTINATION_LABELS } from './withdrawalColumns';

const TYPE_OPTIONS = buildSelectOptions(DESTINATION_LABELS);
const FIELDS_BY_TYPE = {
  bank: [
    {
      name: 'accountNumber',
      label: 'Account number',
      isValid: isAccountNumber,
      error: 'Use 9 to 18 digits.',
    },
    { name: 'ifsc', label: 'IFSC', isValid: isIfsc, error: 'Use 4 letters, 0, then 6 letters or digits.' },
    { name: 'holderName', label: 'Account holder', isValid: isHolderName, error: 'Enter the holder’s name.' },
  ],
  mobile_wallet: [
    {
      name: 'walletNumber',
      label: 'Mobile number',
      isValid: (text) => normalizeAddress('phone', text) !== null,
      error: 'Enter a 10-digit Indian mobile number.',
    },
  ],
};

/** Requests a returned payout of a deleted account again, to a destination that its owner has confirmed. */
export default function ReissueModal({ withdrawal, onReissued, onClose }) {
  const reissue = useReissueWithdrawal(withdrawal.id);
  const form = useForm({
    initialValues: {
      destType: withdrawal.destType,
      accountNumber: '',
      ifsc: '',
      holderName: withdrawal.holderName ?? '',
      walletNumber: '',
    },
    validate: (values) =>
      Object.fromEntries(
        FIELDS_BY_TYPE[values.destType].map(({ name, isValid, error }) => [
          name,
          isValid(values[name]) ? null : error,
        ]),
      ),
  });
  const { destType } = form.values;
  const fields = FIELDS_BY_TYPE[destType];

  function submitReissue() {
    if (form.validate().hasErrors) return;
    const destination = Object.fromEntries(fields.map(({ name }) => [name, form.values[name]]));
    reissue.mutate({ destType, ...destination }, { onSuccess: onReissued });
  }

  return (
    <ConfirmModal
      opened
      title={`Pay ${withdrawal.reference} again`}
      confirmLabel="Create request"
      isLoading={reissue.isPending}
      onConfirm={submitReissue}
      onClose={onClose}
    >
      <Text size="sm">
        <b>{formatRupees(withdrawal.balanceInr)}</b> becomes a new pending request, which another reviewer
        approves. First confirm that the person who gave you this account is the former student.
      </Text>
      <SegmentedControl
        aria-label="Destination type"
        data={TYPE_OPTIONS}
        {...form.getInputProps('destType')}
      />
      {fields.map(({ name, label }) => (
        <TextInput key={name} label={label} maxLength={100} {...form.getInputProps(name)} />
      ))}
      <ErrorNotice error={reissue.error} />
    </ConfirmModal>
  );
}
