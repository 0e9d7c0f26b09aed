import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useRequestWithdrawalCode } from '../../api/withdrawals';
import ActionButton from '../../components/ActionButton';
import AppText from '../../components/AppText';
import CodeInput, { CODE_LENGTH } from '../../components/CodeInput';
import DetailRow from '../../components/DetailRow';
import Divider from '../../components/Divider';
import ErrorNotice from '../../components/ErrorNotice';
import Notice from '../../components/Notice';
import Sheet from '../../components/Sheet';
import { showToast } from '../../stores/toastStore';
import { formatRupees } from '../../utils/numbers';
import { formatAddress } from '../../utils/addresses';
import DestinationDetails from './DestinationDetails';

/** Shows the draft, sends it, and asks for a one-time code when the server requires one. */
export default function ReviewSheet({ draft, balanceInr, requestWithdrawal, onClose }) {
  const { t } = useTranslation('wallet');
  const requestCode = useRequestWithdrawalCode();
  const [codeAddress, setCodeAddress] = useState(null);
  const [code, setCode] = useState('');
  const { amountInr } = draft.body;
  const isCodeRequired = requestWithdrawal.error?.code === 'confirmation_required';
  const error = requestCode.error ?? (isCodeRequired ? null : requestWithdrawal.error);

  function sendCode() {
    setCode('');
    requestWithdrawal.reset();
    requestCode.mutate(undefined, {
      onSuccess({ address }) {
        if (codeAddress) showToast(t('auth:code.resent'));
        setCodeAddress(address);
      },
    });
  }

  function submitRequest() {
    requestCode.reset();
    requestWithdrawal.mutate(
      { ...draft.body, confirmationCode: codeAddress ? code : undefined },
      { onError: (failure) => failure.code === 'confirmation_required' && sendCode() },
    );
  }

  const codeStep = codeAddress && (
    <>
      <AppText color="foregroundSecondary">
        {t('auth:code.sentTo', { address: formatAddress(codeAddress) })}
      </AppText>
      <CodeInput
        label={t('auth:code.label')}
        value={code}
        onChange={setCode}
        isInvalid={error?.code === 'incorrect_code'}
        InputComponent={BottomSheetTextInput}
      />
    </>
  );
  const reviewStep = (
    <>
      <AppText variant="display" isTabular numberOfLines={1} adjustsFontSizeToFit>
        {formatRupees(amountInr)}
      </AppText>
      <DestinationDetails destination={draft.destination} />
      <Divider />
      <DetailRow label={t('review.remaining')} value={formatRupees(Math.max(0, balanceInr - amountInr))} />
      {!error && <Notice message={t('review.note')} />}
    </>
  );

  return (
    <Sheet isOpen title={t(codeStep ? 'review.codeTitle' : 'review.title')} onClose={onClose}>
      {codeStep ?? reviewStep}
      <ErrorNotice error={error} />
      <ActionButton
        label={error?.isTransient ? t('actions.retry') : t('review.confirm', { amountInr })}
        disabled={Boolean(codeStep) && code.length < CODE_LENGTH}
        isLoading={requestWithdrawal.isPending || requestCode.isPending}
        onPress={submitRequest}
      />
      <ActionButton
        variant="text"
        isCompact
        label={t(codeStep ? 'auth:code.resend' : 'actions.edit')}
        disabled={requestWithdrawal.isPending || requestCode.isPending}
        onPress={codeStep ? sendCode : onClose}
      />
    </Sheet>
  );
}
