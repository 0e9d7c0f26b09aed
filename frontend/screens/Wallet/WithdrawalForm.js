import { randomUUID } from 'expo-crypto';
import { useEffect, useEffectEvent, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { useRequestWithdrawal } from '../../api/withdrawals';
import ActionButton from '../../components/ActionButton';
import DiscardGuard from '../../components/DiscardGuard';
import Notice from '../../components/Notice';
import Screen from '../../components/Screen';
import ScrollBody from '../../components/ScrollBody';
import { playSuccessHaptic } from '../../services/haptics';
import AmountField from './AmountField';
import DestinationPicker from './DestinationPicker';
import ReviewSheet from './ReviewSheet';
import { buildDefaultValues, buildWithdrawalDraft, resolveWithdrawalForm } from './withdrawalRules';

export default function WithdrawalForm({ wallet, options, initialAmountInr, isClosingAccount, onRequested }) {
  const { t } = useTranslation('wallet');
  const form = useForm({
    mode: 'onTouched',
    defaultValues: buildDefaultValues(options.savedDestinations, initialAmountInr),
    resolver: resolveWithdrawalForm,
    context: { wallet, isClosingAccount, t },
  });
  const requestWithdrawal = useRequestWithdrawal({ isClosingAccount });
  const [draft, setDraft] = useState(null);
  const withdrawal = requestWithdrawal.data;

  // Navigating from an effect lets the discard guard switch off first.
  const finishRequest = useEffectEvent(() => {
    playSuccessHaptic();
    onRequested(withdrawal);
  });
  useEffect(() => {
    if (withdrawal) finishRequest();
  }, [withdrawal]);

  function openReview(values) {
    const { body, destination } = buildWithdrawalDraft(values, { wallet, options, isClosingAccount });
    Keyboard.dismiss();
    requestWithdrawal.reset();
    // Every retry from one review repeats this key, so it holds the amount once.
    setDraft({ body: { ...body, idempotencyKey: randomUUID() }, destination });
  }

  const footer = <ActionButton label={t('withdraw.review')} onPress={form.handleSubmit(openReview)} />;
  return (
    <Screen title={t('withdraw.title')} footer={footer}>
      <DiscardGuard hasUnsavedChanges={form.formState.isDirty && !withdrawal} />
      <ScrollBody>
        {isClosingAccount ? (
          <Notice tone="warning" message={t('withdraw.closing', { replace: wallet })} />
        ) : (
          <AmountField form={form} wallet={wallet} />
        )}
        <DestinationPicker form={form} options={options} />
      </ScrollBody>
      {draft && !withdrawal && (
        <ReviewSheet
          draft={draft}
          balanceInr={wallet.balanceInr}
          requestWithdrawal={requestWithdrawal}
          onClose={() => setDraft(null)}
        />
      )}
    </Screen>
  );
}
