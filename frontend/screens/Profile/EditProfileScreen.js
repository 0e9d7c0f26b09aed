import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useUpdateProfile } from '../../api/account';
import ActionButton from '../../components/ActionButton';
import DiscardGuard from '../../components/DiscardGuard';
import ErrorNotice from '../../components/ErrorNotice';
import Screen from '../../components/Screen';
import ScrollBody from '../../components/ScrollBody';
import { useProfile } from '../../stores/authStore';
import ProfileFields from './ProfileFields';

export default function EditProfileScreen({ navigation }) {
  const { t } = useTranslation('profile');
  const { displayName, targetExam, interests } = useProfile();
  const form = useForm({ defaultValues: { displayName, targetExam, interests } });
  const updateProfile = useUpdateProfile();
  const saveProfile = form.handleSubmit((values) => updateProfile.mutate(values));

  // Leaves after the render that lifts the discard guard.
  useEffect(() => {
    if (updateProfile.isSuccess) navigation.goBack();
  }, [updateProfile.isSuccess, navigation]);

  const footer = (
    <>
      <ErrorNotice error={updateProfile.error} />
      <ActionButton label={t('actions.save')} isLoading={updateProfile.isPending} onPress={saveProfile} />
    </>
  );
  return (
    <Screen title={t('edit')} footer={footer}>
      <ScrollBody>
        <ProfileFields form={form} />
      </ScrollBody>
      <DiscardGuard hasUnsavedChanges={form.formState.isDirty && !updateProfile.isSuccess} />
    </Screen>
  );
}
