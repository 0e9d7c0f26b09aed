import { useEffect, useState } from 'react';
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

const RESEND_DELAY_SEC = 30;

export default function CodeEntryScreen({ route }) {
  const { channel, address } = route.params;
  const { t, i18n } = useTranslation('auth');
  const [code, setCode] = useState('');
  const [resendDelaySec, setResendDelaySec] = useState(RESEND_DELAY_SEC);
  const verifyCode = useVerifyCode();
  const requestCode = useRequestCode();

  useEffect(() => {
    if (resendDelaySec === 0) return undefined;
    const timer = setTimeout(() => setResendDelaySec(resendDelaySec - 1), 1000);
    return () => clearTimeout(timer);
  }, [resendDelaySec]);

  function submitCode(enteredCode) {
    verifyCode.mutate({ [channel]: address, code: enteredCode });
  }

  function changeCode(enteredCode) {
    if (enteredCode === code || verifyCode.isPending) return;
    setCode(enteredCode);
    verifyCode.reset();
    if (enteredCode.length === CODE_LENGTH) submitCode(enteredCode);
  }

  function resendCode() {
    changeCode('');
    requestCode.mutate(
      { [channel]: address, language: i18n.language },
      {
        onSuccess: () => {
          setResendDelaySec(RESEND_DELAY_SEC);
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
        <AppText color="foregroundSecondary">{t('code.sentTo', { address: formatAddress(address) })}</AppText>
        <CodeInput
          label={t('code.label')}
          value={code}
          onChange={changeCode}
          isInvalid={verifyCode.error?.isTransient === false}
        />
        <ErrorNotice error={verifyCode.error ?? requestCode.error} />
        <ActionButton
          variant="text"
          isCompact
          label={resendDelaySec > 0 ? t('code.resendIn', { seconds: resendDelaySec }) : t('code.resend')}
          disabled={resendDelaySec > 0}
          isLoading={requestCode.isPending}
          onPress={resendCode}
        />
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.xxl, gap: spacing.lg },
});
