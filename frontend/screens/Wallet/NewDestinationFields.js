import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import AppText from '../../components/AppText';
import Chip from '../../components/Chip';
import FormTextField from '../../components/FormTextField';
import Icon from '../../components/Icon';
import Row from '../../components/Row';
import SegmentedControl from '../../components/SegmentedControl';
import SwitchRow from '../../components/SwitchRow';
import { DESTINATION_ICONS } from './descriptions';
import { findBankName } from './withdrawalRules';

// Longer than any valid value, so that a pasted one with spaces is never cut short.
const MAX_IDENTIFIER_LENGTH = 30;
const MAX_HOLDER_NAME_LENGTH = 100;

function BankFields({ form, bankNames }) {
  const { t } = useTranslation('wallet');
  const [ifsc, repeatedAccountNumber] = useWatch({
    control: form.control,
    name: ['ifsc', 'repeatedAccountNumber'],
  });
  const bankName = findBankName(bankNames, ifsc);

  function getFieldProps(name, nextName) {
    return {
      control: form.control,
      name,
      label: t(`destination.fields.${name}`),
      maxLength: MAX_IDENTIFIER_LENGTH,
      autoCorrect: false,
      autoComplete: 'off',
      returnKeyType: nextName ? 'next' : 'done',
      submitBehavior: nextName ? 'submit' : 'blurAndSubmit',
      onSubmitEditing: () => nextName && form.setFocus(nextName),
    };
  }

  return (
    <>
      <FormTextField
        {...getFieldProps('accountNumber', 'repeatedAccountNumber')}
        keyboardType="number-pad"
        rules={{ deps: repeatedAccountNumber ? ['repeatedAccountNumber'] : [] }}
      />
      <FormTextField {...getFieldProps('repeatedAccountNumber', 'ifsc')} keyboardType="number-pad" />
      <FormTextField
        {...getFieldProps('ifsc', 'holderName')}
        autoCapitalize="characters"
        hint={bankName ?? t('destination.ifscHint')}
        trailing={bankName && <Icon name="business" size={18} color="primaryForeground" />}
      />
      <FormTextField
        {...getFieldProps('holderName')}
        autoCapitalize="words"
        autoComplete="name"
        maxLength={MAX_HOLDER_NAME_LENGTH}
        hint={t('destination.holderNameHint')}
      />
    </>
  );
}

function MobileWalletFields({ control, providerNames }) {
  const { t } = useTranslation('wallet');
  const { field, fieldState } = useController({ control, name: 'walletProvider' });
  return (
    <>
      <View>
        <AppText variant="caption" weight={600} color="foregroundSecondary">
          {t('destination.fields.walletProvider')}
        </AppText>
        <Row wraps style={{ rowGap: 0 }}>
          {Object.entries(providerNames).map(([provider, name]) => (
            <Chip
              key={provider}
              role="radio"
              label={name}
              isSelected={provider === field.value}
              onPress={() => field.onChange(provider)}
            />
          ))}
        </Row>
        {fieldState.error && (
          <AppText variant="caption" color="danger" role="alert">
            {fieldState.error.message}
          </AppText>
        )}
      </View>
      <FormTextField
        control={control}
        name="walletNumber"
        label={t('destination.fields.walletNumber')}
        prefix="+91"
        keyboardType="phone-pad"
        autoComplete="tel"
        maxLength={MAX_IDENTIFIER_LENGTH}
      />
    </>
  );
}

export default function NewDestinationFields({ form, options }) {
  const { t } = useTranslation('wallet');
  const { control } = form;
  const { field: destType } = useController({ control, name: 'destType' });
  const { field: shouldSave } = useController({ control, name: 'shouldSaveDestination' });
  return (
    <>
      <SegmentedControl
        options={Object.keys(DESTINATION_ICONS).map((value) => ({
          value,
          label: t(`destination.types.${value}`),
        }))}
        value={destType.value}
        onChange={destType.onChange}
      />
      {destType.value === 'bank' ? (
        <BankFields form={form} bankNames={options.bankNames} />
      ) : (
        <MobileWalletFields control={control} providerNames={options.walletProviderNames} />
      )}
      <SwitchRow title={t('destination.save')} value={shouldSave.value} onChange={shouldSave.onChange} />
    </>
  );
}
