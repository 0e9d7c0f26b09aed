import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useRequestCode, useVerifyCode } from '../../api/account';
import ActionButton from '../../components/ActionButton';
import AppText from '../../components/AppText';
import CodeInput, { CODE_LENGTH } from '../../components/CodeInput';
import ErrorNotice from '../../components/ErrorNotice';
import IconTile from '../../components/IconTile';
import Screen from '../../components/Screen';
import ScrollBody from '../../components/ScrollBody';
import { showToast } from '../../stores/toastStore';
import { spacing } from '../../theme/metrics';
import { formatAddress } from '../../utils/addresses';
import ResendButton from './ResendButton';

const NO_BREAK_SPACE = '\u00A0';

export default function CodeEntryScreen({ route }) {
  const { channel, address } = route.params;
  const { t, i18n } = useTranslation('auth');
  const [code, setCode] = useState('');
  const [resendCount, setResendCount] = useState(0);
  const verifyCode = useVerifyCode();
  const requestCode = useRequestCode();
  const displayedAddress = formatAddress(address).replaceAll(' ', NO_BREAK_SPACE);

  function submitCode(enteredCode) {
    verifyCode.mutate(
      { [channel]: address, code: enteredCode },
      {
        onError(error) {
          // A code that did not reach the server stays, for Retry.
          if (!error.isTransient) setCode('');
        },
      },
    );
  }

  function changeCode(enteredCode) {
    if (enteredCode === code || verifyCode.isPending) return;
    setCode(enteredCode);
    verifyCode.reset();
    if (enteredCode.length === CODE_LENGTH) submitCode(enteredCode);
  }

  function resendCode() {
    setCode('');
    verifyCode.reset();
    requestCode.mutate(
      { [channel]: address, language: i18n.language },
      {
        onSuccess: () => {
          setResendCount((count) => count + 1);
          showToast(t('code.resent'));
        },
      },
    );
  }

  const footer = (
    <ActionButton
      label={verifyCode.error?.isTransient ? t('actions.retry') : t('code.verify')}
      disabled={code.length < CODE_LENGTH}
      isLoading={verifyCode.isPending}
      onPress={() => submitCode(code)}
    />
  );
  return (
    <Screen title="" footer={footer} offlineMessage={t('offline.title')}>
      <ScrollBody contentStyle={styles.content}>
        <IconTile icon={channel === 'email' ? 'mail' : 'chatbubble-ellipses'} size={56} />
        <AppText variant="title" role="heading">
          {t('code.title')}
        </AppText>
        <AppText color="foregroundSecondary">{t('code.sentTo', { address: displayedAddress })}</AppText>
        <CodeInput
          label={t('code.label')}
          value={code}
          onChange={changeCode}
          isInvalid={verifyCode.error?.isTransient === false}
        />
        <ErrorNotice error={verifyCode.error ?? requestCode.error} />
        <ResendButton key={resendCount} isLoading={requestCode.isPending} onPress={resendCode} />
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.xxl, gap: spacing.lg },
});
