import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useSignOut, useUpdateProfile } from '../../api/account';
import ActionButton from '../../components/ActionButton';
import ErrorNotice from '../../components/ErrorNotice';
import IconButton from '../../components/IconButton';
import Screen from '../../components/Screen';
import { TabHeader } from '../../components/ScreenHeader';
import ScrollBody from '../../components/ScrollBody';
import { LANGUAGE_OPTIONS } from '../../locales/i18n';
import { setLanguage } from '../../stores/preferencesStore';
import ChipGroup from '../Profile/ChipGroup';
import ProfileFields from '../Profile/ProfileFields';

export default function OnboardingScreen() {
  const { t, i18n } = useTranslation('auth');
  const form = useForm({ defaultValues: { displayName: '', targetExam: null, interests: [] } });
  const updateProfile = useUpdateProfile();
  const signOut = useSignOut();
  const saveProfile = form.handleSubmit((values) =>
    updateProfile.mutate({ ...values, language: i18n.language }),
  );

  const header = (
    <TabHeader
      eyebrow={t('onboarding.eyebrow')}
      title={t('onboarding.title')}
      actions={
        <IconButton
          icon="log-out-outline"
          color="foregroundSecondary"
          label={t('profile:signOut.action')}
          onPress={() => signOut.mutate()}
        />
      }
    />
  );
  const footer = (
    <>
      <ErrorNotice error={updateProfile.error} />
      <ActionButton
        label={t('onboarding.finish')}
        trailingIcon="arrow-forward"
        isLoading={updateProfile.isPending}
        onPress={saveProfile}
      />
    </>
  );
  return (
    <Screen header={header} footer={footer} offlineMessage={t('offline.title')}>
      <ScrollBody>
        <ProfileFields form={form} />
        <ChipGroup
          label={t('profile:language')}
          role="radio"
          options={LANGUAGE_OPTIONS}
          selectedValues={[i18n.language]}
          onSelect={setLanguage}
        />
      </ScrollBody>
    </Screen>
  );
}
