import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useRequestCode } from '../../api/account';
import { useClientConfig } from '../../api/config';
import ActionButton from '../../components/ActionButton';
import ErrorNotice from '../../components/ErrorNotice';
import FormTextField from '../../components/FormTextField';
import SegmentedControl from '../../components/SegmentedControl';
import { spacing } from '../../theme/metrics';
import { normalizeAddress } from '../../utils/addresses';

const INPUT_PROPS = {
  phone: { prefix: '+91', keyboardType: 'phone-pad', autoComplete: 'tel', maxLength: 20 },
  email: {
    icon: 'mail-outline',
    keyboardType: 'email-address',
    autoComplete: 'email',
    autoCapitalize: 'none',
    autoCorrect: false,
  },
};

export default function AddressForm({ onCodeSent }) {
  const { t, i18n } = useTranslation('auth');
  const isSmsAvailable = useClientConfig().data?.isSmsAvailable ?? true;
  const [preferredChannel, setPreferredChannel] = useState('phone');
  const channel = isSmsAvailable ? preferredChannel : 'email';
  const { control, handleSubmit } = useForm({ defaultValues: { phone: '', email: '' } });
  const requestCode = useRequestCode();

  const submitAddress = handleSubmit((values) => {
    const address = normalizeAddress(channel, values[channel]);
    requestCode.mutate(
      { [channel]: address, language: i18n.language },
      { onSuccess: () => onCodeSent({ channel, address }) },
    );
  });

  return (
    <View style={styles.form}>
      {isSmsAvailable && (
        <SegmentedControl
          options={Object.keys(INPUT_PROPS).map((value) => ({ value, label: t(`${value}.tab`) }))}
          value={channel}
          onChange={(value) => {
            requestCode.reset();
            setPreferredChannel(value);
          }}
        />
      )}
      <FormTextField
        key={channel}
        control={control}
        name={channel}
        rules={{ validate: (text) => normalizeAddress(channel, text) !== null || t(`${channel}.invalid`) }}
        label={t(`${channel}.label`)}
        placeholder={t(`${channel}.label`)}
        isLabelHidden
        returnKeyType="send"
        onSubmitEditing={submitAddress}
        {...INPUT_PROPS[channel]}
      />
      <ErrorNotice error={requestCode.error} />
      <ActionButton
        label={requestCode.error?.isTransient ? t('actions.retry') : t('signIn.sendCode')}
        trailingIcon="arrow-forward"
        isLoading={requestCode.isPending}
        onPress={submitAddress}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.lg },
});
